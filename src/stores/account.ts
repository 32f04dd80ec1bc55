import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';
import { instantSchema } from '../rules/time';
import type { Api } from '../services/api';
import { ApiError, failedWith } from '../services/apiError';
import { createAccountDeletion } from './accountDeletion';
import { createConnection } from './connection';
import type { Core } from './core';
import { ONLY } from './storage/database';
import { stopAll } from './watching';

export interface AccountState {
  /** `lapsed`: the server no longer takes the token. */
  status: 'signedIn' | 'signedOut' | 'lapsed';
  /** Of the last sign-in. It outlasts the session, as the account does. */
  email: string | null;
}

export const selectSignedIn = (state: AccountState) => state.status === 'signedIn';

const accountSchema = z.object({ email: z.string(), updatedAt: instantSchema });

export function createAccount(core: Core) {
  const { activity } = core;
  const { secrets } = core.services;
  const record = core.database.single('account', accountSchema);
  const store = createStore<AccountState>(() => ({ status: 'signedOut', email: null }));
  const connection = createConnection(core);
  const deletion = createAccountDeletion(core, connection);
  let token: string | null = null;

  async function endSession(status: 'signedOut' | 'lapsed') {
    await secrets.remove('sessionToken');
    token = null;
    store.setState({ status });
    activity.log('signed_out');
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    connection,
    deletion,

    async requestCode(email: string) {
      // Done later, the deletion would take the new sign-in with it.
      await deletion.finish();
      await connection.call((api) => api.requestCode({ email }));
    },

    async signIn(email: string, code: string) {
      const answer = await connection.call((api) => api.verify({ email, code }));
      await secrets.set('sessionToken', answer.token);
      await record.put({ email });
      token = answer.token;
      store.setState({ status: 'signedIn', email });
      activity.log('signed_in');
    },

    /** Works offline too: a token that the server wasn't told about lapses by itself. */
    async signOut() {
      const ended = token;
      if (!ended) return;
      await endSession('signedOut');
      connection
        .call((api) => api.signOut(ended))
        .catch((error: unknown) => error instanceof ApiError || activity.report(error));
    },

    /** Makes a call with the token. A 401 ends the session and nothing else. */
    async call<Answer>(request: (api: Api, token: string) => Promise<Answer>) {
      const used = token;
      if (!used) throw new ApiError('unauthorized');
      try {
        return await connection.call((api) => request(api, used));
      } catch (error) {
        if (failedWith(error, 'unauthorized') && token === used) await endSession('lapsed');
        throw error;
      }
    },

    /** Sets the token aside, where `deletion` finds it at the next start. */
    async deleteLater() {
      if (token) await secrets.set('deletionToken', token);
    },

    async loadForStart() {
      const email = record.getState().get(ONLY)?.email;
      if (!email) return;
      // A keychain that can't be read must not keep anyone from their journal.
      await secrets.get('sessionToken').then((found) => (token = found), activity.report);
      store.setState({ email, status: token ? 'signedIn' : 'signedOut' });
    },

    watch() {
      // iOS keeps the keychain when the app is removed, so this may be an earlier install's token.
      if (!store.getState().email) secrets.remove('sessionToken').catch(activity.logCrash);
      return stopAll(connection.watch(), deletion.watch());
    },
  };
}

export type Account = ReturnType<typeof createAccount>;
