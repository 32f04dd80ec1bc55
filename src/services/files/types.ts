// SLOT
export interface Files {
  /** Removes every exported or picked file that the app still holds. */
  clear(): Promise<void>;
}
