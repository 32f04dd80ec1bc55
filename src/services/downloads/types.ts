import type { PackFile } from '../../../contract/content/pack';

/** Files on the device, by plain name. */
export interface Folder {
  /** A file is there whole or not at all, even if the app is killed. */
  write(name: string, content: string | Uint8Array<ArrayBuffer>): Promise<void>;
  readText(name: string): Promise<string | null>;
  /** An address for a player or an image. It holds only while the app runs. */
  uriOf(name: string): Promise<string | null>;
  keepOnly(names: readonly string[]): Promise<void>;
}

/** One check for new content. Once `clear` has been called, it stores nothing more. */
export interface Delivery {
  /** Null when the server has no pack, or still the one with this ETag. */
  fetchPack(etag: string | null): Promise<{ text: string; etag: string | null } | null>;
  /** Rejects unless the file is the one that the pack describes. */
  fetchFile(path: string, expected: PackFile): Promise<Uint8Array<ArrayBuffer>>;
  write: Folder['write'];
}

export interface Downloads extends Omit<Folder, 'write'> {
  begin(): Delivery;
  /** Removes everything that was downloaded, and stops what is on its way. */
  clear(): Promise<void>;
}
