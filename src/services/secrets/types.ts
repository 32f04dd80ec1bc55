/** `deletionToken` is the token of an account whose deletion the server has yet to confirm. */
export type SecretName = 'sessionToken' | 'deletionToken';

/** Kept apart from the user's data, so that no export or backup carries them to another device. */
export interface Secrets {
  get(name: SecretName): Promise<string | null>;
  set(name: SecretName, value: string): Promise<void>;
  remove(name: SecretName): Promise<void>;
}
