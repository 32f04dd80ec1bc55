import { createStore } from 'zustand/vanilla';
import type { WidgetSnapshot } from '../../src/rules/widgetSnapshot';
import { createWidgets } from '../../src/services/widgets';

export function createFakeWidgets() {
  const state = createStore(() => ({ snapshot: null as WidgetSnapshot | null, updates: 0 }));
  const { widgets } = createWidgets(async (snapshot) =>
    state.setState(({ updates }) => ({ snapshot, updates: updates + 1 })),
  );
  return { ...widgets, state };
}
