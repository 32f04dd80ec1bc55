export interface TimeZone {
  /** The device has moved to another zone, and `Date` has not followed. */
  isStale(): boolean;
  /** Starts the app's JavaScript afresh. Whatever is only in memory is lost. */
  reload(): Promise<void>;
}
