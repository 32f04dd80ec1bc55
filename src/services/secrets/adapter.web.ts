import type { SecretName, Secrets } from './types';

const keyOf = (name: SecretName) => `hodie/${name}`;

// A browser has no keychain. This is unencrypted, and as private as the rest of the site's data.
export const secrets: Secrets = {
  get: async (name) => localStorage.getItem(keyOf(name)),
  set: async (name, value) => localStorage.setItem(keyOf(name), value),
  remove: async (name) => localStorage.removeItem(keyOf(name)),
};
