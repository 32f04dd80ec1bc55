import type { Erasable } from '../services/erasable';
import type { Core } from './core';
import { stopAll, type Stop } from './watching';

/** Long enough for start-up or a tick to have painted, and for a run of changes to cost one update. */
export const MIRROR_DELAY_MS = 1000;

interface Mirror {
  target: Erasable;
  /** What it depends on besides the day, the profile, the habits and their checks. */
  alsoFollows: { subscribe(listener: () => void): Stop }[];
  /** Must ask `isWanted` before each write, since everything may be deleted while it waits. */
  update(isWanted: () => boolean): Promise<void>;
  /** Shown when updates begin to fail. Leaving the app or returning to it tries again. */
  failure: string;
}

/** Keeps something outside the app in step with the records: soon after a change, and before leaving. */
export function watchMirror(core: Core, { target, alsoFollows, update, failure }: Mirror): Stop {
  const { services, records, calendar, notices, activity } = core;
  let watching = true;
  let failing = false;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let lastUpdate = Promise.resolve();

  function unschedule() {
    clearTimeout(timer);
    timer = undefined;
  }

  async function updateOnce() {
    try {
      if (watching) await update(() => watching);
      failing = false;
    } catch (error) {
      activity.logCrash(error);
      if (!failing) notices.show(failure, 'problem');
      failing = true;
    }
  }

  function flush() {
    if (timer === undefined && !failing) return;
    unschedule();
    lastUpdate = lastUpdate.then(updateOnce);
  }

  function request() {
    timer ??= setTimeout(flush, MIRROR_DELAY_MS);
  }

  const sources = [calendar, records.profile, records.habits, records.checks, ...alsoFollows];
  const stop = stopAll(
    // A failed read is itself announced as a change, which must not set off an endless round.
    ...sources.map((source) => source.subscribe(() => failing || request())),
    services.lifecycle.onReturn(request),
    services.lifecycle.onLeave(flush),
    target.onErase(() => stop()),
    unschedule,
    () => (watching = false),
  );
  request();
  return stop;
}
