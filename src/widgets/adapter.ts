// SLOT
import type { Widgets } from '../services/widgets';

export const widgets: Widgets = { clear: async () => {} };
export function registerWidgets() {}
