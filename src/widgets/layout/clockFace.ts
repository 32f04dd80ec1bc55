import { formatPercentUsed, formatTimeLeft } from '../../rules/clock';
import { formatCount, formatDay, formatNumber } from '../../rules/format';
import { linkTo } from '../../rules/links';
import type { WidgetDay } from '../../rules/widgetSnapshot';
import { column, spacer, text, tiles, type Face, type Room } from './parts';

const COLUMNS = 10;

// "16,436" is about this many times as wide as its font's size.
const FIGURE_EMS = 3.4;

function yearTiles({ lifespanYears, yearsLived }: WidgetDay['clock'], room: Room) {
  const count = Math.max(lifespanYears, yearsLived + 1);
  const rows = Math.ceil(count / COLUMNS);
  const step = Math.floor(Math.min(room.height / rows, room.width / 2 / COLUMNS));
  return tiles({ count, lived: yearsLived, columns: COLUMNS, step });
}

const tenthTiles = ({ percent }: WidgetDay['clock'], room: Room) =>
  tiles({
    count: COLUMNS,
    lived: Math.min(COLUMNS - 1, Math.floor((percent / 100) * COLUMNS)),
    columns: COLUMNS,
    step: Math.min(room.height / 8, room.width / COLUMNS),
  });

export function clockFace({ day, clock }: WidgetDay, room: Room): Face {
  const bonus = clock.bonusDays > 0;
  const days = bonus ? clock.bonusDays : clock.daysLeft;
  const unit = days === 1 ? 'day' : 'days';
  const lived = `${bonus ? formatCount(clock.yearsLived, 'year') : formatPercentUsed(clock)} lived`;
  const width = room.wide ? room.width / 2 : room.width;
  const size = Math.floor(Math.min(40, width / FIGURE_EMS, room.height * 0.3));

  const figures = column(
    0,
    room.wide
      ? text(formatDay(day, 'weekday'), 'sansBold', 12, { ink: 'accent' })
      : tenthTiles(clock, room),
    spacer,
    text(formatNumber(days), 'serifBold', size),
    text(bonus ? `bonus ${unit}` : `${unit} left`, 'sansBold', 13),
    text(lived, 'sans', 12, { ink: 'muted' }),
  );
  return {
    link: linkTo('clock'),
    label: `${formatTimeLeft(clock)}, ${lived}`,
    parts: room.wide ? [figures, yearTiles(clock, room)] : [figures],
  };
}
