// SLOT
import type { Core } from './core';

export const createJournal = (_core: Core) => ({ watch: () => () => {} });

export type Journal = ReturnType<typeof createJournal>;
