import type { Reminder, ReminderMessage } from '../../rules/reminders';
import type { Erasable } from '../erasable';

export type ReminderPermission = 'granted' | 'denied' | 'undetermined' | 'unavailable';

/** A tap gives the reminder's link, and "Done" gives its check. */
export type ReminderResponse = Partial<Pick<ReminderMessage, 'link' | 'check'>>;

export interface Reminders extends Erasable {
  permission(): Promise<ReminderPermission>;
  requestPermission(): Promise<ReminderPermission>;
  /** Opens the place in the system's settings where notifications are allowed. */
  openSettings(): Promise<void>;
  /** The ids of the reminders that are still to come. */
  scheduled(): Promise<string[]>;
  /** Replaces any reminder with the same id. */
  schedule(
    id: string,
    time: string,
    days: Reminder['days'],
    message: ReminderMessage,
  ): Promise<void>;
  cancel(id: string): Promise<void>;
  /** For deleting everything: see `onErase`. It also dismisses the reminders that were delivered. */
  cancelAll(): Promise<void>;
  /** Hears each response once, beginning with the one that started the app. */
  onResponse(listener: (response: ReminderResponse) => void): () => void;
}
