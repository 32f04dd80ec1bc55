import { linkTo } from '../../rules/links';
import type { WidgetDay } from '../../rules/widgetSnapshot';
import { column, row, spacer, text, TICK_SIZE, type Face, type Room } from './parts';

const HEADING_HEIGHT = 29;
const LINE_HEIGHT = 17;
const GAP = 6;
const NONE_DUE = 'No habits are due today';

type Habits = WidgetDay['habits'];

const line = ({ name, done }: Habits[number]) =>
  row(
    GAP,
    { kind: 'tick', done, size: TICK_SIZE, ink: done ? 'accent' : 'outline' },
    text(name, 'sans', 13, { ink: done ? 'muted' : 'text' }),
  );

/** When not all fit, those still open come first. */
function linesFor(habits: Habits, places: number) {
  if (habits.length <= places) return habits.map(line);
  const shown = [...habits].sort((a, b) => Number(a.done) - Number(b.done)).slice(0, places - 1);
  const rest = `and ${habits.length - shown.length} more`;
  return [...shown.map(line), text(rest, 'sans', 13, { ink: 'muted' })];
}

function list(habits: Habits, { height, wide }: Room) {
  const rows = Math.max(2, Math.floor((height - HEADING_HEIGHT + GAP) / (LINE_HEIGHT + GAP)));
  const lines = linesFor(habits, wide ? rows * 2 : rows);
  const half = Math.ceil(lines.length / 2);
  const columns = lines.length > rows ? [lines.slice(0, half), lines.slice(half)] : [lines];
  return row(12, ...columns.map((parts) => column(GAP, ...parts)));
}

export function habitsFace({ habits }: WidgetDay, room: Room): Face {
  const some = habits.length > 0;
  const count = `${habits.filter(({ done }) => done).length} of ${habits.length}`;
  const spoken = habits.map(({ name, done }) => `${name}: ${done ? 'done' : 'open'}`);
  const heading = row(
    0,
    text('Today', 'serifBold', 16),
    spacer,
    some && text(count, 'sansBold', 12, { ink: 'accent' }),
  );
  const body = some ? list(habits, room) : text(NONE_DUE, 'serif', 15, { ink: 'muted', lines: 3 });
  return {
    link: linkTo('habits'),
    label: some ? [`${count} done today`, ...spoken].join('. ') : NONE_DUE,
    parts: [column(8, heading, !some && spacer, body)],
  };
}
