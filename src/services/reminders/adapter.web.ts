import { Refusal } from '../../rules/errors';
import type { Reminders } from './types';

const refuse = () => Promise.reject(new Refusal('Reminders need the phone app.'));
const neverFires = () => () => {};

// A browser cannot schedule a notification for a page that is closed.
export const reminders: Reminders = {
  permission: async () => 'unavailable',
  requestPermission: async () => 'unavailable',
  openSettings: refuse,
  scheduled: async () => [],
  schedule: refuse,
  cancel: async () => {},
  cancelAll: async () => {},
  onErase: neverFires,
  onResponse: neverFires,
};
