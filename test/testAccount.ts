import { createAccount } from '../src/stores/account';
import { openTestCore } from './testCore';

/** Lets everything run that waits on no timer. Needs Jest's fake timers. */
export const settle = () => jest.advanceTimersByTimeAsync(0);

const succeeds = (answer) => jest.fn(async () => answer);

/**
 * `openTestCore` with an account, a keychain in memory and a server that accepts everything.
 * `build(core, account)` returns further stores, and all are watched.
 */
export async function openTestAccount(
  build = () => ({}),
  { keychain = new Map(), api, services, ...options } = {},
) {
  let tellNetwork;
  let stores;
  const app = await openTestCore(
    (core) => {
      const account = createAccount(core);
      return (stores = { account, ...build(core, account) });
    },
    {
      ...options,
      services: {
        api: {
          requestCode: succeeds(),
          verify: succeeds({ token: 'the-token' }),
          signOut: succeeds(),
          chat: succeeds({ reply: 'Go on.', remaining: 9 }),
          sendFeedback: succeeds(),
          deleteAccount: succeeds(),
          ...api,
        },
        secrets: {
          get: async (name) => keychain.get(name) ?? null,
          set: async (name, value) => void keychain.set(name, value),
          remove: async (name) => void keychain.delete(name),
        },
        network: {
          isOnline: async () => true,
          onChange(listener) {
            tellNetwork = listener;
            return () => {};
          },
        },
        storeReview: { request: succeeds() },
        reminders: { cancelAll: succeeds() },
        widgets: { clear: succeeds() },
        files: { clear: succeeds() },
        downloads: { clear: succeeds() },
        ...services,
      },
    },
  );
  await app.account.loadForStart();
  const stops = Object.values(stores).map((store) => store.watch());
  await settle();
  return {
    ...app,
    keychain,
    api: app.services.api,
    stop: () => stops.forEach((stop) => stop()),
    signIn: () => app.account.signIn('reader@example.org', '123456'),
    setOnline: (online) => tellNetwork(online),
  };
}
