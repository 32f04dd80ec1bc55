import type { Reminders } from './types';

// A browser cannot schedule a notification for a page that is closed.
export const reminders: Reminders = {
  permission: async () => 'unavailable',
  requestPermission: async () => 'unavailable',
  cancelAll: async () => {},
};
