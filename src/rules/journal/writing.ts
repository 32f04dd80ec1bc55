import { typedDaySchema, type Day } from '../days';
import { ENTRY_BODY_LIMIT, type Entry } from '../records/entry';
import { splitText } from '../text';

const CONTINUED = ' (continued)';

/** A date or a prompt alone doesn't make an entry. A mood does. */
export const isBlank = ({ title, body, mood, tags }: Entry) =>
  mood === null && tags.length === 0 && !title?.trim() && !/\S/.test(body);

export const entryDaySchema = (today: Day) =>
  typedDaySchema
    .refine((day) => day <= today, 'Choose today or an earlier day.')
    .refine((day) => day >= '1900', 'Choose a date from 1900 on.');

/** The entry that carries on from a full one. The mood and the exercise count once, in the first. */
export const sequelOf = (entry: Entry, fields: Pick<Entry, 'id' | 'body'>, number = 1): Entry => ({
  ...entry,
  ...fields,
  type: entry.type === 'exercise' ? 'free' : entry.type,
  exerciseId: null,
  title: entry.title && entry.title.replace(CONTINUED, '') + CONTINUED,
  mood: null,
  createdAt: new Date(Date.parse(entry.createdAt) + number).toISOString(),
});

/**
 * Writing of any length as entries within the limit. When text has moved from one part to another
 * since `previous`, the sequels get new ids, so storing them can't overwrite the only copy of it.
 */
export function intoParts(entry: Entry, previous: readonly Entry[], newId: () => string): Entry[] {
  const bodies = splitText(entry.body, ENTRY_BODY_LIMIT);
  const moved = bodies.filter((body, at) => body !== previous[at]?.body).length > 1;
  return bodies.map((body, at) =>
    at === 0
      ? { ...entry, body }
      : sequelOf(entry, { id: (!moved && previous[at]?.id) || newId(), body }, at),
  );
}
