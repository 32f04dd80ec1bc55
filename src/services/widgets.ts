// SLOT
export interface Widgets {
  clear(): Promise<void>;
}
