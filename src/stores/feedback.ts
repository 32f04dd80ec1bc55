// SLOT
import type { Core } from './core';
import type { Account } from './account';

export const createFeedback = (_core: Core, _account: Account) => ({ watch: () => () => {} });

export type Feedback = ReturnType<typeof createFeedback>;
