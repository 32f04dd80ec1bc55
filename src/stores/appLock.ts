import { z } from 'zod/v3';
import { createStore } from 'zustand/vanilla';
import { Refusal } from '../rules/errors';
import { instantSchema } from '../rules/time';
import type { LockAvailability } from '../services/deviceLock/types';
import type { Core } from './core';
import { ONLY } from './storage/database';
import { stopAll } from './watching';

interface LockState {
  on: boolean;
  /** The owner has been confirmed since the app was last in the background. */
  confirmed: boolean;
  /** The app is not in front: it may be in the app switcher, or under a system panel. */
  away: boolean;
  availability: LockAvailability | null;
}

export const selectLocked = ({ on, confirmed }: LockState) => on && !confirmed;

export const selectCovered = (state: LockState) => selectLocked(state) || (state.on && state.away);

const settingSchema = z.object({ on: z.boolean(), updatedAt: instantSchema });

export function createAppLock({ services: { deviceLock, lifecycle }, database, activity }: Core) {
  const setting = database.single('appLock', settingSchema);
  const store = createStore<LockState>(() => ({
    on: false,
    confirmed: false,
    away: false,
    availability: null,
  }));
  setting.subscribe((view) => store.setState({ on: view.get(ONLY)?.on ?? false }));
  // The prompt itself makes the app leave and return, which must not bring up another.
  let prompting = false;
  let promptOnReturn = false;

  async function canPrompt() {
    const availability = await deviceLock.availability();
    store.setState({ availability });
    return availability === 'ready';
  }

  /** A phone without a passcode can confirm nobody, so there it lets the user in. */
  async function confirm(reason: string) {
    if (prompting) return false;
    prompting = true;
    try {
      const confirmed = !(await canPrompt()) || (await deviceLock.confirmOwner(reason));
      if (confirmed) store.setState({ confirmed });
      return confirmed;
    } finally {
      prompting = false;
    }
  }

  const unlock = () => confirm('Unlock Hodie');

  function arrive(mayPrompt: boolean) {
    promptOnReturn = false;
    store.setState({ away: false });
    if (mayPrompt && selectLocked(store.getState())) unlock().catch(activity.report);
    else canPrompt().catch(activity.logCrash);
  }

  const hidePreview = (hidden: boolean) => deviceLock.hidePreview(hidden).catch(activity.report);

  return {
    getState: store.getState,
    subscribe: store.subscribe,
    unlock,

    async turn(on: boolean) {
      if (on && !(await canPrompt())) throw new Refusal('Set a passcode on this phone first.');
      if (await confirm(`Turn ${on ? 'on' : 'off'} the app lock`)) await setting.put({ on });
    },

    watch() {
      const whileOn = (hidden: boolean) => store.getState().on && hidePreview(hidden);
      whileOn(true);
      arrive(true);
      return stopAll(
        store.subscribe((now, was) => now.on !== was.on && hidePreview(now.on)),
        () => whileOn(false),
        lifecycle.onLeave(() => prompting || store.setState({ away: true })),
        lifecycle.onReturn(() => arrive(promptOnReturn)),
        lifecycle.onBackground(() => {
          promptOnReturn = !prompting;
          store.setState({ confirmed: false });
        }),
      );
    },
  };
}

export type AppLock = ReturnType<typeof createAppLock>;
