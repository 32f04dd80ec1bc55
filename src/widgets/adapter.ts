import { createWidgets, type Widgets } from '../services/widgets';

// A browser has no home screen. The phones' adapters lie beside this file.
export const widgets: Widgets = { ...createWidgets(async () => {}).widgets, available: false };

export function registerWidgets() {}
