import type { WidgetSnapshot } from '../rules/widgetSnapshot';
import { createErasable, type Erasable } from './erasable';

export interface Widgets extends Erasable {
  /** Whether there is a home screen to put one on. */
  available: boolean;
  /** Without a snapshot nothing is kept, and the widget shows its invitation. */
  show(snapshot: WidgetSnapshot | null): Promise<void>;
  /** For deleting everything: see `onErase`. */
  clear(): Promise<void>;
}

/** The service around one platform's way of publishing a snapshot. */
export function createWidgets(publish: Widgets['show']) {
  const { inTurn, erase, onErase } = createErasable(() => publish(null));
  const widgets: Widgets = {
    available: true,
    show: (snapshot) => inTurn(() => publish(snapshot)),
    clear: erase,
    onErase,
  };
  return { widgets, inTurn };
}
