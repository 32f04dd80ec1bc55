import { createStore } from 'zustand/vanilla';
import type { Services } from '../services';
import { openStores, watchStores, type Stores } from '.';
import { NewerFormatError } from './storage/database';
import type { Stop } from './watching';

export type Launch =
  | { stage: 'opening' | 'elsewhere' | 'takingOver' | 'newerFormat' }
  | { stage: 'unreadable'; cause: unknown }
  | { stage: 'ready'; stores: Stores };

/** Opens and closes the stores: at start-up, after a failure, and when another tab takes over. */
export function createLauncher(services: Services) {
  const { writerLock } = services;
  const store = createStore<Launch>(() => ({ stage: 'opening' }));
  const become = (launch: Launch) => store.setState(launch, true);
  let stopWatching: Stop | undefined;
  let lastStep = Promise.resolve();

  function inTurn(step: () => Promise<void>) {
    lastStep = lastStep
      .then(step)
      .catch((cause: unknown) =>
        become(
          cause instanceof NewerFormatError
            ? { stage: 'newerFormat' }
            : { stage: 'unreadable', cause },
        ),
      );
  }

  async function open() {
    if (!(await writerLock.tryAcquire())) return become({ stage: 'elsewhere' });
    const stores = await openStores(services);
    stopWatching = watchStores(stores);
    become({ stage: 'ready', stores });
  }

  async function close(stage: 'opening' | 'elsewhere') {
    const launch = store.getState();
    become({ stage });
    if (launch.stage !== 'ready') return;
    // The screens go first, and an open editor saves as it goes.
    await new Promise((resolve) => setTimeout(resolve));
    stopWatching?.();
    await launch.stores.database.finish();
  }

  return {
    getState: store.getState,
    subscribe: store.subscribe,

    restart: () => inTurn(() => close('opening').then(open)),

    takeOver() {
      become({ stage: 'takingOver' });
      inTurn(() => writerLock.takeOver().then(open));
    },

    start(): Stop {
      inTurn(open);
      const stopListening = writerLock.onRequested(() =>
        inTurn(() => close('elsewhere').then(writerLock.release)),
      );
      return () => {
        stopListening();
        inTurn(() => close('opening'));
      };
    },
  };
}

export type Launcher = ReturnType<typeof createLauncher>;
