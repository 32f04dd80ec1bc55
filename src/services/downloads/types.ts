// SLOT
export interface Downloads {
  /** Removes everything that was downloaded. */
  clear(): Promise<void>;
}
