/** Makes sure that one copy of the app at a time writes to storage. */
export interface WriterLock {
  /** False when another copy holds it. */
  tryAcquire(): Promise<boolean>;
  /** Asks the holder to finish its writes and let go. */
  takeOver(): Promise<void>;
  onRequested(listener: () => void): () => void;
  release(): void;
}
