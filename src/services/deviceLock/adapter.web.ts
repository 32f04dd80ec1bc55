import type { DeviceLock } from './types';

// A page can't ask for the device's passcode, or hide itself from the tab switcher.
export const deviceLock: DeviceLock = {
  availability: async () => 'unavailable',
  confirmOwner: async () => false,
  hidePreview: async () => {},
};
