import { openTestAccount, settle } from '../../test/testAccount';
import { ApiError } from '../services/apiError';

const open = (options) => openTestAccount(undefined, options);

async function signedIn() {
  const app = await open();
  await app.signIn();
  return app;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the token is never among the data, so a restored backup starts signed out', async () => {
  const { values, keychain } = await signedIn();
  expect([...values.values()].join()).not.toContain('the-token');
  expect((await open({ values, keychain })).account.getState().status).toBe('signedIn');
  expect((await open({ values })).account.getState().status).toBe('signedOut');
});

test('a token that the keychain kept through a reinstall is removed unused', async () => {
  const { keychain } = await signedIn();
  const reinstalled = await open({ keychain, values: new Map() });
  expect(reinstalled.account.getState()).toEqual({ status: 'signedOut', email: null });
  expect(keychain.size).toBe(0);
});

test('a keychain that cannot be read is reported, and the app still starts', async () => {
  const { values, keychain } = await signedIn();
  keychain.get = () => Promise.reject(new Error('Keychain locked'));
  const app = await open({ values, keychain });
  expect(app.notices.getState().notice.text).toContain('Keychain locked');
  expect(keychain.has('sessionToken')).toBe(true);
});

test.each(['unauthorized', 'unreachable'])('signing out works quietly when %s', async (code) => {
  const app = await signedIn();
  app.api.signOut.mockRejectedValue(new ApiError(code));
  await app.account.signOut();
  await settle();
  expect(app.keychain.size).toBe(0);
  expect(app.notices.getState().notice).toBeNull();
});

test("a late 401 for an old token doesn't end the new session", async () => {
  const app = await signedIn();
  let refuse;
  const late = app.account.call(() => new Promise((_, reject) => (refuse = reject)));
  app.api.verify.mockResolvedValue({ token: 'a-newer-token' });
  await app.signIn();
  refuse(new ApiError('unauthorized'));
  await expect(late).rejects.toThrow();
  expect(app.account.getState().status).toBe('signedIn');
});
