import type { Day } from '../../rules/days';
import { linkTo } from '../../rules/links';
import type { WidgetSnapshot } from '../../rules/widgetSnapshot';
import { clockFace } from './clockFace';
import { habitsFace } from './habitsFace';
import { column, spacer, text, tiles, type Face } from './parts';
import { quoteFace } from './quoteFace';

export interface WidgetSize {
  width: number;
  height: number;
}

export const WIDGET_PADDING = 15;

/** iOS doesn't tell a widget its size. These are a small iPhone's, and a layout stretches from there. */
export const WIDGET_SIZES = {
  small: { width: 148, height: 148 },
  medium: { width: 321, height: 148 },
};

const MEDIUM_FROM_WIDTH = 240;

const INVITATION: Face = {
  link: linkTo('today'),
  label: 'Hodie. Take five minutes for today.',
  parts: [
    column(
      0,
      tiles({ count: 9, lived: 4, columns: 3, step: 9 }),
      spacer,
      text('Hodie', 'serifBold', 18),
      text('Take five minutes for today.', 'sans', 12, { ink: 'muted', lines: 2 }),
    ),
  ],
};

/** What a widget shows on a day. With no snapshot, or one that has run out, it is an invitation. */
export function widgetFace(snapshot: WidgetSnapshot | null, day: Day, size: WidgetSize): Face {
  // After a flight west, the day may lie just before the snapshot's first.
  const shown = snapshot?.days.find((each) => each.day >= day);
  if (!snapshot || !shown) return INVITATION;
  const room = {
    width: size.width - 2 * WIDGET_PADDING,
    height: size.height - 2 * WIDGET_PADDING,
    wide: size.width >= MEDIUM_FROM_WIDTH,
  };
  switch (snapshot.mode) {
    case 'clock':
      return clockFace(shown, room);
    case 'quote':
      return shown.quote ? quoteFace(shown.quote, room) : INVITATION;
    case 'habits':
      return habitsFace(shown, room);
  }
}
