import type { TimeZone } from './types';

// A browser's `Date` follows the device.
export const timeZone: TimeZone = { isStale: () => false, reload: async () => location.reload() };
