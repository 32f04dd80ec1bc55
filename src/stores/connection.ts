import { createStore } from 'zustand/vanilla';
import { Refusal } from '../rules/errors';
import type { Api } from '../services/api';
import { ApiError, failedWith } from '../services/apiError';
import type { Core } from './core';
import { stopAll } from './watching';

/** The one way to the server, and what the last call showed about reaching it. */
export function createConnection({ services: { api, network, lifecycle }, activity }: Core) {
  const store = createStore(() => ({ online: true, reachable: true }));

  function setReachable(reachable: boolean) {
    if (reachable === store.getState().reachable) return;
    store.setState({ reachable });
    if (!reachable) activity.log('server_unreachable');
  }

  async function call<Answer>(request: (api: Api) => Promise<Answer>) {
    if (!api) throw new Refusal("This build of Hodie isn't set up with a server.");
    try {
      const answer = await request(api);
      setReachable(true);
      return answer;
    } catch (error) {
      if (failedWith(error, 'unreachable', 'unavailable')) setReachable(false);
      throw error;
    }
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    call,

    check: () =>
      call((server) => server.checkHealth()).catch((error: unknown) =>
        error instanceof ApiError ? setReachable(false) : activity.report(error),
      ),

    watch() {
      const setOnline = (online: boolean) => store.setState({ online });
      const read = () => void network.isOnline().then(setOnline, activity.logCrash);
      read();
      // A suspended app hears of no changes.
      return stopAll(network.onChange(setOnline), lifecycle.onReturn(read));
    },
  };
}

export type Connection = ReturnType<typeof createConnection>;
