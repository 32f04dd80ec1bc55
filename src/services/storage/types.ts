/** Text under keys. Each call is atomic, and rejects when it did not happen. */
export interface KeyValueStorage {
  keys(): Promise<readonly string[]>;
  get(key: string): Promise<string | null>;
  set(key: string, value: string): Promise<void>;
  remove(key: string): Promise<void>;
}
