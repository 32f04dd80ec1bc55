export interface PickedFile {
  name: string;
  /** In bytes, known before anything is read. */
  size: number;
  read(): Promise<Uint8Array>;
  /** Lets go of the app's copy. The user's own file stays. */
  discard(): void;
}

export interface Files {
  /** Hands a ZIP to the user: the share sheet on a phone, a download on the web. */
  shareZip(name: string, bytes: Uint8Array<ArrayBuffer>): Promise<void>;
  /** Null when the user closes the picker. */
  pick(): Promise<PickedFile | null>;
  /** Removes every exported or picked file that the app still holds. */
  clear(): Promise<void>;
}
