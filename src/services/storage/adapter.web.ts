import { createStore, del, get, keys, promisifyRequest } from 'idb-keyval';
import type { KeyValueStorage } from './types';

const store = createStore('keyval-store', 'keyval');

// AsyncStorage would use localStorage here, which is full at 5 MB.
export const storage: KeyValueStorage = {
  keys: () => keys<string>(store),
  get: async (key) => (await get<string>(key, store)) ?? null,
  remove: (key) => del(key, store),
  set: (key, value) =>
    store('readwrite', (values) => {
      values.put(value, key);
      // Left to commit by itself, a write is undone when the page closes first.
      values.transaction.commit();
      return promisifyRequest(values.transaction);
    }),
};
