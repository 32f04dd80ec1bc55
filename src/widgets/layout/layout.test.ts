import { habit } from '../../../test/planRecords';
import { FIRST_DAY, snapshotIn, valuesOf } from '../../../test/widgetCases';
import quotes from '../../data/quotes.json';
import { WIDGET_PADDING, WIDGET_SIZES, widgetFace } from '.';
import { LEADING } from './parts';

const { small, medium } = WIDGET_SIZES;
const MANY = ['Walk', ...'BCDEFGHIJ'].map((name, at) => habit(name, `2025-01-1${at}`));

const faceOf = (mode, size, sources) => widgetFace(snapshotIn(mode, sources), FIRST_DAY, size);
const words = (...args) => valuesOf('text', faceOf(...args));

test('past the lifespan the clock counts bonus days', () => {
  const profile = { birthDate: '1945-06-03' };
  expect(words('clock', small, { profile })).toEqual(['12', 'bonus days', '80 years lived']);
  expect(faceOf('clock', small, { profile }).label).toContain('Bonus days: 12');
});

test("habits that don't fit are counted, and the open ones are shown first", () => {
  const sources = { habits: MANY };
  expect(words('habits', small, sources)).toEqual(['Today', '1 of 10', ...'BCD', 'and 7 more']);
  expect(words('habits', medium, sources).at(-1)).toBe('and 3 more');
});

test('a day without habits says so', () => {
  expect(words('habits', small, { habits: [] })).toEqual(['Today', 'No habits are due today']);
});

test('every bundled quote has room for its author on the medium widget', () => {
  const tooLong = quotes.filter(
    (quote) => !words('quote', medium, { quoteFor: () => quote }).includes(quote.author),
  );
  expect(tooLong).toEqual([]);
});

function heightOf({ kind, parts, gap, size, lines, rows }) {
  if (kind === 'row') return Math.max(...parts.map(heightOf));
  if (kind === 'column') return parts.reduce((sum, part) => sum + gap + heightOf(part), -gap);
  if (kind === 'tiles') return rows.length * (size + gap) - gap;
  return kind === 'text' ? lines * size * LEADING : (size ?? 0);
}

test.each([small, medium, { width: 110, height: 110 }, { width: 500, height: 110 }])(
  'nothing is taller than a widget of $width by $height',
  (size) => {
    const sources = { habits: MANY, profile: { lifespanYears: 120 }, quoteFor: () => quotes[3] };
    const faces = ['clock', 'quote', 'habits'].map((mode) => faceOf(mode, size, sources));
    for (const { parts } of [...faces, widgetFace(null, FIRST_DAY, size)])
      expect(heightOf({ kind: 'row', parts })).toBeLessThanOrEqual(
        size.height - 2 * WIDGET_PADDING,
      );
  },
);
