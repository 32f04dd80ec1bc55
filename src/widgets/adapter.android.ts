import { createElement } from 'react';
import { registerWidgetTaskHandler, requestWidgetUpdate } from 'react-native-android-widget';
import { dayOf } from '../rules/days';
import { widgetSnapshotSchema, type WidgetSnapshot } from '../rules/widgetSnapshot';
import { storage } from '../services/storage/adapter';
import { createWidgets } from '../services/widgets';
import { KEY_PREFIX } from '../stores/storage/chunks';
import { AndroidWidget } from './AndroidWidget';
import { WIDGET_NAME } from './identity';
import { widgetFace, type WidgetSize } from './layout';

// Beside the database, so that the headless task need not open it. The prefix has it erased with it.
const SNAPSHOT_KEY = `${KEY_PREFIX}widgetSnapshot`;

function pictures(snapshot: WidgetSnapshot | null, size: WidgetSize) {
  const face = widgetFace(snapshot, dayOf(new Date()), size);
  return {
    light: createElement(AndroidWidget, { face, scheme: 'light' }),
    dark: createElement(AndroidWidget, { face, scheme: 'dark' }),
  };
}

/** A snapshot in another version's shape counts as none, until the app next opens. */
async function readSnapshot() {
  const stored: unknown = JSON.parse((await storage.get(SNAPSHOT_KEY)) ?? 'null');
  return widgetSnapshotSchema.safeParse(stored).data ?? null;
}

const { widgets, inTurn } = createWidgets(async (snapshot) => {
  if (snapshot) await storage.set(SNAPSHOT_KEY, JSON.stringify(snapshot));
  else await storage.remove(SNAPSHOT_KEY);
  await requestWidgetUpdate({
    widgetName: WIDGET_NAME,
    renderWidget: (size) => pictures(snapshot, size),
  });
});

export { widgets };

/** Android runs this task when a widget is added or resized, and each half hour, app open or not. */
export function registerWidgets() {
  registerWidgetTaskHandler(({ widgetInfo, renderWidget }) =>
    inTurn(async () => renderWidget(pictures(await readSnapshot(), widgetInfo))),
  );
}
