import type { ReminderPermission } from '../src/services/reminders/types';

/** How the stand-ins start out. A browser test sets this before the page loads. */
export interface DevSetup {
  paid?: boolean;
  storeUnreachable?: boolean;
  permission?: ReminderPermission;
  serverUrl?: string;
  /** What the phone's lock answers. */
  deviceLock?: 'accepts' | 'refuses' | 'absent';
  readsFail?: boolean;
}

export const setup = (globalThis as { hodieSetup?: DevSetup }).hodieSetup ?? {};
