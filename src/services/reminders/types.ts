export type ReminderPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

export interface Reminders {
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  cancelAll(): Promise<void>;
}
