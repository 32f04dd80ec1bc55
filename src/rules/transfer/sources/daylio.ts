import { Refusal } from '../../errors';
import { newEntry, MOODS, type Entry, type Mood } from '../../records/entry';
import { asKeyword, clockTime, day } from '../cells';
import { createIdSeries } from '../derivedId';
import { noteOn, type Incoming, type Source, type UnknownMood } from '../incoming';
import { NOUNS } from '../lists';
import { findTable, mapRows } from '../table';

const COLUMNS = [
  'full_date',
  'time',
  'mood',
  'activities',
  'scales',
  'note_title',
  'note',
] as const;
const USUAL_MOODS = ['awful', 'bad', 'meh', 'good', 'rad'];

// Only the markup that Daylio's editor writes, so that "a <3 b" stays as it was typed.
const MARKUP: [RegExp, string][] = [
  [/\r\n?|<br ?\/?>|<\/(?:p|div|li|h\d)>/gi, '\n'],
  [/([^\n])<[uo]l>/gi, '$1\n'],
  [/<li>/gi, '- '],
  [/<\/?(?:[bipsu]|em|strong|strike|div|span|font|[uo]l|h\d)(?: [\w-]+="[^"]*")*>/gi, ''],
  [/&nbsp;/g, ' '],
  [/&lt;/g, '<'],
  [/&gt;/g, '>'],
  [/&quot;/g, '"'],
  [/&(?:apos|#0?39|#x27);/g, "'"],
  [/&amp;/g, '&'],
];

const plainText = (note: string) =>
  MARKUP.reduce((text, [markup, plain]) => text.replace(markup, plain), note).trim();

const label = (cell: string) => cell.normalize().trim();

export const readDaylio: Source = async (files, reading) => {
  const [table, second] = files.flatMap((file) => {
    const found = findTable(file, COLUMNS);
    return found && (found.columns.has('full_date') || found.columns.size > 3) ? found : [];
  });
  if (!table) return null;
  if (second) {
    throw new Refusal(
      `${table.file.path} and ${second.file.path} both come from Daylio. Import one at a time.`,
    );
  }

  const rows = await mapRows(table, reading, (row) => ({
    time: row.read('time', clockTime),
    moodName: label(row.text('mood')),
    scales: row.text('scales').trim(),
    fields: {
      day: row.read('full_date', day),
      title: plainText(row.text('note_title')) || null,
      body: plainText(row.text('note')),
      tags: [...new Set(row.text('activities').split('|').map(label))].filter(Boolean),
    },
  }));

  const nextId = createIdSeries('daylio');
  const unknown = new Map<string, UnknownMood>();
  // Oldest first, so that a later entry in the same minute leaves the earlier one its id.
  const entries = rows.reverse().map(({ time, moodName, fields }) => {
    const id = nextId(fields.day, time);
    const word = asKeyword(moodName);
    const mood = MOODS[USUAL_MOODS.indexOf(word)] ?? null;
    if (word && !mood && !unknown.has(word)) unknown.set(word, { name: moodName, entryIds: [] });
    unknown.get(word)?.entryIds.push(id);
    return newEntry({ id, mood, ...fields }, new Date(`${fields.day}T${time}:00`));
  });

  const absent = (['mood', 'note'] as const).filter((name) => !table.columns.has(name));
  return {
    source: 'Daylio',
    lists: { entries },
    unknownMoods: [...unknown.values()].sort((a, b) => b.entryIds.length - a.entryIds.length),
    notes: [
      ...absent.map((name) => `${table.file.path} has no ${name} column.`),
      ...noteOn(
        rows.filter(({ scales }) => scales).length,
        NOUNS.entries,
        (scaled) => `The scales on ${scaled} can't come along.`,
      ),
      "Photos and voice memos can't come along, as Daylio leaves them out of this file.",
    ],
  };
};

export type MoodAnswers = ReadonlyMap<string, Mood | null>;

/** Gives entries the mood that the user chose for their word. One left unplaced becomes a tag. */
export function placeMoods(incoming: Incoming, answers: MoodAnswers): Incoming {
  const { lists, unknownMoods = [] } = incoming;
  const names = new Map(
    unknownMoods.flatMap(({ name, entryIds }) => entryIds.map((id) => [id, name] as const)),
  );
  function place(entry: Entry): Entry {
    const name = names.get(entry.id);
    if (name === undefined) return entry;
    const mood = answers.get(name);
    return mood ? { ...entry, mood } : { ...entry, tags: [...new Set([...entry.tags, name])] };
  }
  return { ...incoming, lists: { ...lists, entries: lists.entries?.map(place) } };
}
