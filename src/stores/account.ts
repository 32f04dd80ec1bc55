// SLOT
import type { Core } from './core';

export const createAccount = (_core: Core) => ({
  watch: () => () => {},
  loadForStart: async () => {},
});

export type Account = ReturnType<typeof createAccount>;
