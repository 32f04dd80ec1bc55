import { ApiError } from '../services/apiError';
import type { Connection } from './connection';
import type { Core } from './core';
import { stopAll } from './watching';

const FIRST_PAUSE_MS = 5000;
const LONGEST_PAUSE_MS = 5 * 60_000;

/**
 * Something that must reach the server in the end. It is tried at start-up, on return to the app,
 * when the connection comes back, and after ever longer pauses while `attempt` rejects.
 */
export function createErrand(
  { services, activity }: Core,
  connection: Connection,
  attempt: () => Promise<void>,
) {
  let watching = false;
  let pauseMs = FIRST_PAUSE_MS;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastTry = Promise.resolve();

  async function tryOnce() {
    clearTimeout(timer);
    if (!watching || !connection.getState().online) return;
    try {
      await attempt();
      pauseMs = FIRST_PAUSE_MS;
    } catch (error) {
      if (!(error instanceof ApiError)) activity.logCrash(error);
      if (watching) timer = setTimeout(run, pauseMs);
      pauseMs = Math.min(pauseMs * 2, LONGEST_PAUSE_MS);
    }
  }

  /** Tries take turns, so nothing is sent twice at once. */
  function run() {
    return (lastTry = lastTry.then(tryOnce));
  }

  function watch() {
    watching = true;
    void run();
    return stopAll(
      services.lifecycle.onReturn(run),
      connection.subscribe((now, was) => {
        if ((now.online && !was.online) || (now.reachable && !was.reachable)) void run();
      }),
      () => {
        watching = false;
        clearTimeout(timer);
      },
    );
  }

  return { run, watch };
}
