import fc from 'fast-check';
import { ENTRY_TYPES, MOODS } from '../src/rules/records/entry';
import { THEMES, WIDGET_MODES } from '../src/rules/records/profile';
import { keyOf } from '../src/rules/transfer/lists';

const AWKWARD = [
  ...`=+-@'"\t\r\n ,;|[]\\\0\ufeff\u2028\u00a0＝`,
  ...['\r\n', ', ', ', "', '\ud83d', '\udc00', 'e\u0301', '👩‍🔬', '["a"]', '"a"', 'null', 'body'],
];

const oneOf = fc.constantFrom;
const unit = fc.oneof(
  { arbitrary: oneOf(...AWKWARD), weight: 4 },
  { arbitrary: fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }), weight: 1 },
);
const text = fc.string({ unit, maxLength: 6 });
const filled = fc.string({ unit, minLength: 1, maxLength: 6 });
const name = filled.map((value) => value.trim() || 'x');
const id = fc.oneof(fc.uuid(), filled);
const instant = fc
  .date({ min: new Date('1900-01-01'), max: new Date('2200-01-01'), noInvalidDate: true })
  .map((date) => date.toISOString());
const day = instant.map((moment) => moment.slice(0, 10));
const clockTime = instant.map((moment) => moment.slice(11, 16));
const flag = fc.boolean();
const between = (min, max) => fc.integer({ min, max });
const maybe = (value) => fc.option(value, { freq: 3 });
const weekdays = (minLength) => fc.array(between(0, 6), { minLength, maxLength: 7 });
const shape = (fields) => fc.record(fields, { noNullPrototype: true });
const listOf = (fields, maxLength = 4) =>
  fc.uniqueArray(shape({ ...fields, updatedAt: instant }), { selector: keyOf, maxLength });

/** Any records that the app could store, leaning on the text that CSV and spreadsheets get wrong. */
export const anyRecords = shape({
  profile: listOf(
    {
      id,
      birthDate: day,
      lifespanYears: between(40, 120),
      reminderTime: maybe(clockTime),
      theme: oneOf(...THEMES),
      soundsOn: flag,
      hapticsOn: flag,
      widgetMode: oneOf(...WIDGET_MODES),
      showClock: flag,
      readerFontSize: between(12, 32),
      createdAt: instant,
    },
    1,
  ),
  entries: listOf(
    {
      id,
      type: oneOf(...ENTRY_TYPES),
      promptId: maybe(id),
      promptText: maybe(text),
      exerciseId: maybe(id),
      title: maybe(text),
      body: text,
      mood: maybe(oneOf(...MOODS)),
      tags: fc.array(text, { maxLength: 3 }),
      day,
      createdAt: instant,
      deletedAt: fc.oneof(oneOf(null), oneOf(null), maybe(instant)),
    },
    10,
  ),
  habits: listOf({
    id,
    name,
    icon: text,
    days: weekdays(1),
    pastSchedules: fc.array(shape({ until: day, days: weekdays(0) }), { maxLength: 2 }),
    startDay: day,
    reminderTime: maybe(clockTime),
    archived: flag,
    createdAt: instant,
  }),
  checks: listOf({ habitId: id, date: day, done: flag, rest: flag }),
  goals: listOf({
    id,
    title: name,
    why: maybe(text),
    targetDate: maybe(day),
    status: oneOf('active', 'achieved', 'dropped'),
    achievedAt: maybe(instant),
    achievedDay: maybe(day),
    createdAt: instant,
  }),
  tasks: listOf({
    id,
    goalId: maybe(id),
    title: name,
    dueDate: maybe(day),
    done: flag,
    doneAt: maybe(instant),
    createdAt: instant,
  }),
  practice: listOf({
    id,
    kind: oneOf('breath', 'exercise', 'moment'),
    refId: id,
    title: text,
    entryId: maybe(id),
    seconds: fc.maxSafeNat(),
    day,
    completedAt: instant,
  }),
  savedQuotes: listOf({
    id,
    quoteId: maybe(id),
    text: filled,
    author: maybe(text),
    source: maybe(text),
    passage: maybe(shape({ bookId: fc.uuid(), reference: filled })),
    day,
    savedAt: instant,
  }),
  patterns: listOf({
    id: fc.uuid(),
    premium: flag,
    name: filled,
    goal: oneOf('stress', 'focus', 'sleep'),
    inhale: between(1, 12),
    hold1: between(0, 12),
    exhale: between(1, 12),
    hold2: between(0, 12),
    cycles: between(1, 99),
  }),
  positions: listOf({ bookId: id, chapterId: id, offset: fc.nat() }),
  chat: listOf({
    id,
    role: oneOf('user', 'assistant'),
    text,
    status: oneOf('sent', 'pending', 'failed'),
    createdAt: instant,
  }),
});
