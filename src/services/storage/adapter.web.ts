import { del, get, keys, set } from 'idb-keyval';
import type { KeyValueStorage } from './types';

// AsyncStorage would use localStorage here, which is full at 5 MB.
export const storage: KeyValueStorage = {
  keys: () => keys<string>(),
  get: async (key) => (await get<string>(key)) ?? null,
  set: (key, value) => set(key, value),
  remove: (key) => del(key),
};
