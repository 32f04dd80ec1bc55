import { z } from 'zod/v3';
import { instantSchema } from '../rules/time';
import { selectCovered, type AppLock } from './appLock';
import type { Chat } from './chat';
import type { Core } from './core';
import { ONLY } from './storage/database';
import { stopAll, type Stop } from './watching';

/** Long enough for the reminder or the widget that brought the app back to have been heard. */
export const RELOAD_DELAY_MS = 800;

const keptSchema = z.object({ link: z.string(), updatedAt: instantSchema });

interface Place {
  /** The link that brings back what is on show. Null where it would not bring back everything. */
  link(): string | null;
  subscribe(listener: () => void): Stop;
}

/** Reloads the app after a change of time zone, at the first moment when that loses nothing. */
export function createZoneChange(core: Core, chat: Chat, appLock: AppLock) {
  const { services, database, activity } = core;
  const kept = database.single('keptOverReload', keptSchema);
  const forget = () => void kept.remove([ONLY]).catch(activity.report);

  function watch(place: Place): Stop {
    let timer: ReturnType<typeof setTimeout> | undefined;

    function callOff() {
      clearTimeout(timer);
      timer = undefined;
    }

    async function reload() {
      const own = timer;
      // Full storage makes this a long wait, in which the user may move on.
      const stillWanted = () => database.settled().then(() => timer === own);
      const link = (await stillWanted()) && place.link();
      if (!link || chat.getState().awaitedId || selectCovered(appLock.getState())) return;
      await kept.put({ link });
      chat.draft.flush();
      if (!(await stillWanted())) return forget();
      await services.timeZone.reload().catch((error: unknown) => {
        forget();
        throw error;
      });
    }

    function look() {
      callOff();
      if (services.timeZone.isStale())
        timer = setTimeout(() => reload().catch(activity.logCrash), RELOAD_DELAY_MS);
    }

    // On Android the widget's task may have started this JavaScript long before the app opened.
    look();
    return stopAll(
      services.lifecycle.onReturn(look),
      services.lifecycle.onLeave(callOff),
      place.subscribe(look),
      appLock.subscribe((now, was) => selectCovered(was) && !selectCovered(now) && look()),
      chat.subscribe((now, was) => now.awaitedId !== was.awaitedId && look()),
      callOff,
    );
  }

  /** Gives the link to where the user was before a reload, once. */
  function resume() {
    const found = kept.getState().get(ONLY);
    if (!found) return null;
    forget();
    return found.link;
  }

  return { watch, resume };
}
