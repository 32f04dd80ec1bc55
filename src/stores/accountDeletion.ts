import { createStore } from 'zustand/vanilla';
import { failedWith } from '../services/apiError';
import type { Connection } from './connection';
import type { Core } from './core';
import { deletionReports } from './deletionReport';
import { createErrand } from './errand';

/** Finishes deleting an account after the device was wiped. It needs no profile, and writes no record. */
export function createAccountDeletion(core: Core, connection: Connection) {
  const { secrets } = core.services;
  const store = createStore(() => ({ waiting: false }));

  /** Rejects while the server has not answered. */
  async function finish() {
    const token = await secrets.get('deletionToken');
    if (!token) return;
    store.setState({ waiting: true });
    try {
      await connection.call((api) => api.deleteAccount(token));
      deletionReports.setState(({ report }) => ({
        report: report?.leftovers.length ? { ...report, account: 'settled' } : null,
      }));
      core.notices.show('Your account is now deleted');
    } catch (error) {
      if (!failedWith(error, 'unauthorized')) throw error;
      deletionReports.setState(({ report }) => ({
        report: { account: 'stays', leftovers: report?.leftovers ?? [] },
      }));
    }
    await secrets.remove('deletionToken');
    store.setState({ waiting: false });
  }

  const errand = createErrand(core, connection, finish);

  function watch() {
    secrets
      .get('deletionToken')
      .then((token) => store.setState({ waiting: token !== null }), core.activity.logCrash);
    return errand.watch();
  }

  return { getState: store.getState, subscribe: store.subscribe, finish, watch };
}
