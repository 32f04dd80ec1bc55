// SLOT
import type { Core } from './core';

export const createAppLock = (_core: Core) => ({ watch: () => () => {} });

export type AppLock = ReturnType<typeof createAppLock>;
