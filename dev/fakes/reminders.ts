import { createStore } from 'zustand/vanilla';
import type { ReminderPermission, Reminders } from '../../src/services/reminders/types';
import type { DevSetup } from '../setup';

export function createFakeReminders({ permission = 'undetermined' }: DevSetup = {}) {
  const state = createStore(() => ({ permission, answer: 'granted' as ReminderPermission }));
  const reminders: Reminders = {
    permission: async () => state.getState().permission,
    async requestPermission() {
      if (state.getState().permission === 'undetermined')
        state.setState(({ answer }) => ({ permission: answer }));
      return state.getState().permission;
    },
    cancelAll: async () => {},
  };
  return { ...reminders, state };
}
