// SLOT
import type { DevSetup } from '../setup';

export const createFakeDeviceLock = (_setup: DevSetup = {}) => ({});
