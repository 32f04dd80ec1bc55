import {
  cancelAllScheduledNotificationsAsync,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications';
import type { Reminders } from './types';

export const reminders: Reminders = {
  permission: async () => (await getPermissionsAsync()).status,
  requestPermission: async () => (await requestPermissionsAsync()).status,
  cancelAll: cancelAllScheduledNotificationsAsync,
};
