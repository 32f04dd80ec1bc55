import { createStore } from 'zustand/vanilla';
import type { KeyValueStorage } from '../../src/services/storage/types';
import type { DevSetup } from '../setup';

export const createMemoryStorage = (values = new Map<string, string>()): KeyValueStorage => ({
  keys: async () => [...values.keys()],
  get: async (key) => values.get(key) ?? null,
  set: async (key, value) => void values.set(key, value),
  remove: async (key) => void values.delete(key),
});

/** Storage that can be made full or unreadable. */
export function withFaults(inner: KeyValueStorage, { readsFail = false }: DevSetup = {}) {
  const state = createStore(() => ({ full: false, readsFail }));
  const storage: KeyValueStorage = {
    ...inner,
    get: (key) =>
      state.getState().readsFail ? Promise.reject(new Error('Disk read error')) : inner.get(key),
    set: (key, value) =>
      state.getState().full ? Promise.reject(new Error('The disk is full')) : inner.set(key, value),
  };
  return { ...storage, state };
}
