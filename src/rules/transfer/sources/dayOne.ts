import { z } from 'zod/v3';
import { daySchema } from '../../days';
import { formatCount } from '../../format';
import { newEntry, type Entry } from '../../records/entry';
import { remembered } from '../../remembered';
import { derivedId } from '../derivedId';
import { noteOn, validated, type Source } from '../incoming';
import { readJson } from '../json';
import { NOUNS } from '../lists';
import { mapPaced, shareOut } from '../pace';

const moment = z
  .string()
  .transform((text) => text.replace(' ', 'T'))
  .pipe(z.string().datetime({ offset: true }))
  .pipe(z.coerce.date());
const attachments = z.array(z.unknown()).nullish();

const journalSchema = z.object({ entries: z.array(z.unknown()) });

const originalSchema = z.object({
  uuid: z.string().nullish(),
  creationDate: moment,
  timeZone: z.string().nullish(),
  text: z.string().nullish(),
  tags: z.array(z.string()).nullish(),
  photos: attachments,
  videos: attachments,
  audios: attachments,
  pdfAttachments: attachments,
  location: z.unknown(),
  weather: z.unknown(),
  starred: z.unknown(),
});

type Original = z.infer<typeof originalSchema>;

const MEDIA = [
  ['photos', 'photo'],
  ['videos', 'video'],
  ['audios', 'audio recording'],
  ['pdfAttachments', 'PDF'],
] as const;

const MEDIA_LINK = /!\[[^\]\n]{0,500}\]\(dayone-moment:[^)\n]{0,200}\)/g;
const MEDIA_LINE = new RegExp(`^(?:${MEDIA_LINK.source} ?)+$\\n*`, 'gm');
const OPENING_HEADING = /^#{1,6} +(.{1,200})(?:\r?\n|$)/;

const unescaped = (markdown: string) => markdown.replace(/\\([!-/:-@[-`{-~])/g, '$1').trim();

function wordsOf(markdown: string) {
  const text = markdown.replace(MEDIA_LINE, '').replace(MEDIA_LINK, '').trim();
  const [opening = '', heading = ''] = OPENING_HEADING.exec(text) ?? [];
  return { title: unescaped(heading) || null, body: unescaped(text.slice(opening.length)) };
}

function calendarOf(timeZone: string) {
  try {
    const digits = { year: 'numeric', month: '2-digit', day: '2-digit' } as const;
    return new Intl.DateTimeFormat('en-US', { timeZone, ...digits });
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

/** Gives an entry's day in its own zone, unless it has none that this device knows. */
function createDayFinder() {
  const calendars = new Map<string, Intl.DateTimeFormat | null>();
  return ({ creationDate, timeZone }: Original) => {
    if (!timeZone) return undefined;
    const calendar = remembered(calendars, timeZone, () => calendarOf(timeZone));
    // Hermes's formatToParts is unreliable on iOS.
    const [month, date, year] = calendar?.format(creationDate).match(/\d+/g) ?? [];
    return daySchema.safeParse(`${year}-${month}-${date}`).data;
  };
}

function notesOn(originals: Original[]) {
  const media = MEDIA.flatMap(([field, noun]) => {
    const count = originals.reduce((sum, original) => sum + (original[field]?.length ?? 0), 0);
    return count > 0 ? formatCount(count, noun) : [];
  });
  return [
    ...(media.length > 0 ? [`Media can't come along: ${media.join(', ')}.`] : []),
    ...noteOn(
      originals.filter(({ location, weather, starred }) => location || weather || starred).length,
      NOUNS.entries,
      (entries) => `The place, weather or star on ${entries} can't come along.`,
    ),
  ];
}

export const readDayOne: Source = async (files, reading) => {
  const journals = files.flatMap((file) => {
    const journal = file.name.endsWith('.json') && journalSchema.safeParse(readJson(file)).data;
    return journal ? { file, entries: journal.entries } : [];
  });
  if (journals.length === 0) return null;

  const findDay = createDayFinder();
  const byId = new Map<string, { original: Original; entry: Entry; zoned: boolean }>();
  for (const [{ file, entries }, pace] of shareOut(journals, reading.pace)) {
    await mapPaced(entries, pace, (given, index) => {
      const original = validated(originalSchema, given, () => `${file.path}, entry ${index + 1}`);
      const { uuid, creationDate, text, tags } = original;
      const usual = derivedId('day-one', uuid || creationDate);
      // Two texts under one uuid are both kept.
      const taken = byId.has(usual) && byId.get(usual)?.original.text !== text;
      const id = taken ? derivedId('day-one', usual, text) : usual;
      const day = findDay(original);
      const fields = { id, ...wordsOf(text ?? ''), tags: [...new Set(tags)], ...(day && { day }) };
      byId.set(id, { original, entry: newEntry(fields, creationDate), zoned: !!day });
    });
  }

  const read = [...byId.values()];
  const entries = read.map(({ entry }) => entry);
  const notes = [
    ...notesOn(read.map(({ original }) => original)),
    ...noteOn(
      entries.filter(({ title, body }) => !title && !body).length,
      NOUNS.entries,
      (wordless) => `${wordless} without words will have only a date and any tags.`,
    ),
    ...noteOn(
      read.filter(({ zoned }) => !zoned).length,
      NOUNS.entries,
      (zoneless) => `${zoneless} without a known time zone will be dated by this device's.`,
    ),
    ...(journals.length > 1 ? [`Your ${journals.length} journals become one.`] : []),
  ];
  return { source: 'Day One', lists: { entries }, notes };
};
