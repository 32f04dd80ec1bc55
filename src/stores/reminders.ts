// SLOT
import type { Core } from './core';
import type { Habits } from './habits';

export const createReminderSync = (_core: Core, _habits: Habits) => ({
  watch: () => () => {},
  requestPermission: () => _core.services.reminders.requestPermission(),
});

export type ReminderSync = ReturnType<typeof createReminderSync>;
