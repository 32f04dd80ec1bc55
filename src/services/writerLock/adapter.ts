import type { WriterLock } from './types';

// A phone runs one copy of the app, so there is nobody to share with.
export const writerLock: WriterLock = {
  tryAcquire: async () => true,
  takeOver: async () => {},
  onRequested: () => () => {},
  release: () => {},
};
