import type { WriterLock } from './types';

const NAME = 'hodie-writer';
const requests = new BroadcastChannel(NAME);
let letGo: (() => void) | undefined;

const acquire = (options: LockOptions) =>
  new Promise<boolean>((resolve, reject) => {
    navigator.locks
      .request(NAME, options, (lock) => {
        resolve(lock !== null);
        return lock && new Promise<void>((release) => (letGo = release));
      })
      .catch(reject);
  });

export const writerLock: WriterLock = {
  tryAcquire: async () => letGo !== undefined || acquire({ ifAvailable: true }),
  async takeOver() {
    const acquired = acquire({});
    requests.postMessage('let go');
    await acquired;
  },
  onRequested(listener) {
    requests.addEventListener('message', listener);
    return () => requests.removeEventListener('message', listener);
  },
  release() {
    letGo?.();
    letGo = undefined;
  },
};
