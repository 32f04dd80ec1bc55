// SLOT
import type { Core } from './core';

export const createGoals = (_core: Core) => ({});

export type Goals = ReturnType<typeof createGoals>;
