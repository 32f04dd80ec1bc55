// SLOT
import type { Core } from './core';
import type { Account } from './account';
import type { Subscription } from './subscription';

export const createChat = (_core: Core, _account: Account, _subscription: Subscription) => ({
  watch: () => () => {},
});

export type Chat = ReturnType<typeof createChat>;
