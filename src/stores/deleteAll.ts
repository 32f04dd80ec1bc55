import { messageOf } from '../rules/errors';
import { failedWith } from '../services/apiError';
import { selectSignedIn, type Account } from './account';
import type { Core } from './core';
import { deletionReports, type DeletionReport } from './deletionReport';

/**
 * Clears each part of the device, whatever becomes of the others. It restarts the app at once, since
 * reminders and widgets would otherwise be set up again from the records in memory.
 */
export async function wipeDevice(
  { database, services }: Core,
  account: DeletionReport['account'],
  restart: () => void,
) {
  const steps: Record<string, () => Promise<void> | undefined> = {
    'Your records': () => database.erase(),
    'Your sign-in': () => services.secrets.remove('sessionToken'),
    Reminders: () => services.reminders.cancelAll(),
    Widgets: () => services.widgets.clear(),
    'Exported files': () => services.files.clear(),
    Downloads: () => services.downloads?.clear(),
  };
  const leftovers: DeletionReport['leftovers'] = [];
  await Promise.all(
    Object.entries(steps).map(async ([what, step]) => {
      try {
        await step();
      } catch (error) {
        leftovers.push({ what, cause: messageOf(error) });
      }
    }),
  );
  restart();
  // After the old screens have gone: iOS can't show a sheet while its twin is still closing.
  setTimeout(() => deletionReports.setState({ report: { account, leftovers } }));
}

async function deleteAccount(account: Account): Promise<DeletionReport['account'] | 'needsSignIn'> {
  if (!selectSignedIn(account.getState())) return 'settled';
  try {
    await account.call((api, token) => api.deleteAccount(token));
    return 'settled';
  } catch (error) {
    if (failedWith(error, 'unauthorized')) return 'needsSignIn';
    return account.deleteLater().then(
      () => 'waiting',
      () => 'stays',
    );
  }
}

/** After a 401 nothing is deleted and the session has lapsed, so that the user can sign in first. */
export async function deleteAll(stores: Core & { account: Account }, restart: () => void) {
  const account = await deleteAccount(stores.account);
  if (account !== 'needsSignIn') await wipeDevice(stores, account, restart);
}
