import { addDays, dayOf, type Day } from '../rules/days';
import { momentOn } from '../rules/reminders';
import type { WidgetSnapshot } from '../rules/widgetSnapshot';
import { WIDGET_FONTS } from './identity';
import { WIDGET_PADDING, WIDGET_SIZES, widgetFace } from './layout';
import { TILE_LOOKS, widgetColors } from './layout/parts';

const STYLE = {
  light: widgetColors('light'),
  dark: widgetColors('dark'),
  fonts: WIDGET_FONTS,
  tiles: TILE_LOOKS,
  padding: WIDGET_PADDING,
};

// Kept in a property list, which can hold neither null nor undefined.
const entryFor = (snapshot: WidgetSnapshot | null, day: Day) => ({
  small: widgetFace(snapshot, day, WIDGET_SIZES.small),
  medium: widgetFace(snapshot, day, WIDGET_SIZES.medium),
  style: STYLE,
});

export type IosEntry = ReturnType<typeof entryFor>;

/** An entry for each midnight. The one after the last day is the invitation, so no day goes stale. */
export function iosTimeline(snapshot: WidgetSnapshot | null) {
  const days = snapshot?.days.map(({ day }) => day) ?? [];
  const last = days.at(-1);
  return [...days, last ? addDays(last, 1) : dayOf(new Date())].map((day) => ({
    date: momentOn(day, '00:00'),
    props: entryFor(snapshot, day),
  }));
}
