import { openTestAccount, settle } from '../../test/testAccount';
import { ApiError } from '../services/apiError';
import { deleteAll } from './deleteAll';
import { deletionReports } from './deletionReport';

const open = (options) => openTestAccount(undefined, options);
const refusing = (code) => ({ deleteAccount: jest.fn().mockRejectedValue(new ApiError(code)) });
const report = () => deletionReports.getState().report;

async function deleteSignedIn(options, beforeDeleting) {
  const app = await open(options);
  await app.signIn();
  beforeDeleting?.(app);
  await deleteAll(app, app.stop);
  await settle();
  return app;
}

async function restartAfterOfflineDeletion(api) {
  const { values, keychain } = await deleteSignedIn({ api: refusing('unreachable') });
  expect([...values.keys(), ...keychain.keys()]).toEqual(['deletionToken']);
  expect(report().account).toBe('waiting');
  return open({ values, keychain, api });
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a step that fails is named, and stops no other', async () => {
  const cancelAll = () => {
    throw new Error('No such service');
  };
  const app = await deleteSignedIn({ services: { reminders: { cancelAll } } });
  expect(report().leftovers).toEqual([{ what: 'Reminders', cause: 'No such service' }]);
  expect([...app.values, ...app.keychain]).toEqual([]);
  for (const name of ['widgets', 'files', 'downloads'])
    expect(app.services[name].clear).toHaveBeenCalledTimes(1);
});

test('an unconfirmed deletion is retried without a profile until it is confirmed', async () => {
  const app = await restartAfterOfflineDeletion(refusing('unavailable'));
  await jest.advanceTimersByTimeAsync(15_000);
  expect(app.api.deleteAccount.mock.calls).toEqual(Array(3).fill(['the-token']));

  app.api.deleteAccount.mockResolvedValue();
  await jest.advanceTimersByTimeAsync(3_600_000);
  expect(app.api.deleteAccount).toHaveBeenCalledTimes(4);
  expect([...app.values, ...app.keychain]).toEqual([]);
  expect(app.notices.getState().notice.text).toBe('Your account is now deleted');
});

test('no code is asked for until the deletion is confirmed', async () => {
  const app = await restartAfterOfflineDeletion(refusing('internal'));
  await expect(app.account.requestCode('reader@example.org')).rejects.toThrow();
  expect(app.api.requestCode).not.toHaveBeenCalled();
  app.api.deleteAccount.mockResolvedValue();
  await app.account.requestCode('reader@example.org');
  expect(app.keychain.size).toBe(0);
});

test('a token that died while waiting is given up, and the user is told', async () => {
  const app = await restartAfterOfflineDeletion(refusing('unauthorized'));
  expect(report().account).toBe('stays');
  expect(app.keychain.size).toBe(0);
});

test('when the token cannot be set aside, the device is wiped and the user is told', async () => {
  const app = await deleteSignedIn({ api: refusing('unreachable') }, ({ services }) => {
    services.secrets.set = () => Promise.reject(new Error('Keychain locked'));
  });
  expect(report().account).toBe('stays');
  expect(app.values.size).toBe(0);
});
