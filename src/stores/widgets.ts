// SLOT
import type { Core } from './core';
import type { Quotes } from './quotes';
import type { Content } from './content';
import type { Subscription } from './subscription';

export const createWidgetSync = (
  _core: Core,
  _quotes: Quotes,
  _content: Content,
  _subscription: Subscription,
) => ({ watch: () => () => {} });

export type WidgetSync = ReturnType<typeof createWidgetSync>;
