// SLOT
export type DeviceLock = object;
