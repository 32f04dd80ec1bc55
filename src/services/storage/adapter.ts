import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from './types';

// iOS keeps shorter values in one shared file, and deletes a shrinking value's own file before it
// has written that one. Padded, every value keeps its own file, which is replaced atomically.
const OWN_FILE_LENGTH = 1025;

export const storage: KeyValueStorage = {
  keys: () => AsyncStorage.getAllKeys(),
  get: async (key) => (await AsyncStorage.getItem(key))?.trimEnd() ?? null,
  set: (key, value) => AsyncStorage.setItem(key, value.padEnd(OWN_FILE_LENGTH)),
  remove: (key) => AsyncStorage.removeItem(key),
};
