import { createWidget, type Widget } from 'expo-widgets';
import { createWidgets } from '../services/widgets';
import { WIDGET_NAME } from './identity';
import { iosTimeline, type IosEntry } from './iosTimeline';
import { IosWidget } from './IosWidget';

let widget: Widget<Partial<IosEntry>> | undefined;

/** Hands the widget's code to its extension, through the app group. */
export const registerWidgets = () => (widget ??= createWidget(WIDGET_NAME, IosWidget));

export const { widgets } = createWidgets(async (snapshot) =>
  registerWidgets().updateTimeline(iosTimeline(snapshot)),
);
