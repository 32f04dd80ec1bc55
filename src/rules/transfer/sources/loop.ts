import { isWithin } from '../../../../contract/length';
import { dayOf, type Day } from '../../days';
import { Refusal } from '../../errors';
import { HABIT_NAME_LIMIT, newHabit } from '../../records/habit';
import { preview } from '../../text';
import { asKeyword, decimal, flag, optional, wholeNumber, type CellReader } from '../cells';
import { createIdSeries } from '../derivedId';
import { noteOn, type Source } from '../incoming';
import { NOUNS } from '../lists';
import { shareOut, stretch } from '../pace';
import { findTable, mapRows, type Row } from '../table';
import { isAmount, judge, readMarks, type Mark } from './loopMarks';

const COLUMNS = [
  ...(['Position', 'Name', 'Type', 'Question', 'Description', 'Archived?'] as const),
  ...(['FrequencyNumerator', 'FrequencyDenominator', 'NumRepetitions', 'Interval'] as const),
  ...(['Target Type', 'Target Value'] as const),
];

// A folder's name loses letters, so only its number tells whose it is.
const MARKS_PATH = /^(\d+)(?: [^/\\]*)?[/\\]checkmarks\.csv$/i;

const habitName: CellReader<string> = {
  expects: 'a name',
  read: (cell) => cell.normalize().trim() || undefined,
};

const readOriginal = ({ read, text }: Row<(typeof COLUMNS)[number]>) => ({
  position: read('Position', wholeNumber),
  name: read('Name', habitName),
  archived: read('Archived?', optional(flag)) ?? false,
  numerical: asKeyword(text('Type')) === 'numerical',
  described: !!(text('Question') + text('Description')).trim(),
  daily:
    parseInt(text('FrequencyNumerator') || text('NumRepetitions') || '1', 10) >=
    parseInt(text('FrequencyDenominator') || text('Interval') || '1', 10),
  target: {
    amount: read('Target Value', optional(decimal)),
    atMost: /most/.test(asKeyword(text('Target Type'))),
  },
});

type Original = ReturnType<typeof readOriginal> & { id: string; marks: Mark[] };

const fits = isWithin(HABIT_NAME_LIMIT);

// Older than anything that was done to that day in Hodie, on any device.
const stampOf = (day: Day) => new Date(day).toISOString();

function convert({ id, position, name, archived, numerical, target, marks }: Original, now: Date) {
  const measured = numerical || marks.some(isAmount);
  const checks = marks
    .map((mark) => ({
      habitId: id,
      date: mark.date,
      ...judge(mark, measured ? target : null),
      updatedAt: stampOf(mark.date),
    }))
    .filter(({ done, rest }) => done || rest);
  const startDay = marks.reduce(
    (first, { date, value }) => (value >= 0 && date < first ? date : first),
    dayOf(now),
  );
  const habit = newHabit(
    {
      id,
      name: fits(name) ? name : preview(name, HABIT_NAME_LIMIT - 1),
      archived,
      startDay,
      updatedAt: stampOf(startDay),
    },
    // Habits are listed as they were made, so this keeps Loop's order.
    new Date(now.getTime() + position),
  );
  return { habit, checks };
}

function notesOn(originals: Original[], absent: number) {
  const marks = originals.flatMap((original) => original.marks);
  const onHabits = (test: (original: Original) => boolean, say: (habits: string) => string) =>
    noteOn(originals.filter(test).length, NOUNS.habits, say);
  return [
    onHabits(
      ({ daily }) => !daily,
      (habits) =>
        `Loop has frequencies, not weekdays. ${habits} will be daily, with the days that weren't due as rest.`,
    ),
    onHabits(
      ({ archived }) => archived,
      (habits) => `${habits} will stay archived.`,
    ),
    noteOn(
      marks.filter(isAmount).length,
      ['measured amount'],
      (amounts) => `${amounts} can't come along. A day that met its target counts as done.`,
    ),
    onHabits(
      (original) => original.target.amount === null && original.marks.some(isAmount),
      (habits) => `The file gives no target for ${habits}, so any amount counts as done.`,
    ),
    noteOn(
      marks.filter(({ noted }) => noted).length,
      ['day'],
      (days) => `Your notes on ${days} can't come along.`,
    ),
    onHabits(
      ({ described }) => described,
      (habits) => `The questions and descriptions of ${habits} can't come along.`,
    ),
    onHabits(
      ({ name }) => !fits(name),
      (habits) => `${habits} will have the name shortened to ${HABIT_NAME_LIMIT} characters.`,
    ),
    noteOn(
      absent,
      NOUNS.habits,
      (habits) => `${habits} with no folder in the ZIP will be left out.`,
    ),
  ].flat();
}

export const readLoop: Source = async (files, reading) => {
  const list = files.find(({ name }) => name === 'habits.csv');
  const table = list && findTable(list, COLUMNS);
  if (!table?.columns.has('Position')) return null;

  const root = table.file.path.length - table.file.name.length;
  const folders = new Map(
    files.map((file) => [Number(MARKS_PATH.exec(file.path.slice(root))?.[1]), file] as const),
  );
  const nextId = createIdSeries('loop');
  const listed = await mapRows(
    table,
    { ...reading, pace: stretch(reading.pace, 0, 0) },
    readOriginal,
  );
  const present = listed.flatMap((original) => {
    // By name, since positions change when habits are reordered in Loop.
    const [id, file] = [nextId(original.name), folders.get(original.position)];
    return file ? { ...original, id, file } : [];
  });
  if (present.length === 0 && listed.length > 0) {
    throw new Refusal(`${table.file.path} only names your habits. Choose Loop's whole ZIP.`);
  }

  const originals: Original[] = [];
  for (const [{ file, ...original }, pace] of shareOut(present, reading.pace)) {
    originals.push({ ...original, marks: await readMarks(file, { ...reading, pace }) });
  }
  const converted = originals.map((original) => convert(original, reading.now));
  return {
    source: 'Loop',
    lists: {
      habits: converted.map(({ habit }) => habit),
      checks: converted.flatMap(({ checks }) => checks),
    },
    notes: notesOn(originals, listed.length - present.length),
  };
};
