export type LockAvailability = 'ready' | 'noPasscode' | 'unavailable';

/** The phone's own biometrics and passcode. */
export interface DeviceLock {
  availability(): Promise<LockAvailability>;
  /** Shows the phone's prompt. False when it is cancelled or fails. */
  confirmOwner(reason: string): Promise<boolean>;
  /** Hides the app's picture in the app switcher, or shows it again. */
  hidePreview(hidden: boolean): Promise<void>;
}
