import { formatNumber } from '../format';
import { ENTRY_BODY_LIMIT, type Entry } from '../records/entry';
import { splitText } from '../text';
import { derivedId } from './derivedId';
import { noteOn, type Incoming } from './incoming';
import { NOUNS } from './lists';

const isLong = (entry: Entry) => entry.body.length > ENTRY_BODY_LIMIT;

const partsOf = (entry: Entry): Entry[] =>
  splitText(entry.body, ENTRY_BODY_LIMIT).map((body, index) =>
    index === 0
      ? { ...entry, body }
      : {
          ...entry,
          id: derivedId('part', entry.id, index),
          title: entry.title ? `${entry.title} (part ${index + 1})` : `Part ${index + 1}`,
          body,
          // The mood was felt once, so it counts once.
          mood: null,
          createdAt: new Date(Date.parse(entry.createdAt) + index).toISOString(),
        },
  );

export function splitLongEntries(incoming: Incoming): Incoming {
  const { entries = [] } = incoming.lists;
  const note = noteOn(
    entries.filter(isLong).length,
    NOUNS.entries,
    (long) =>
      `${long} of over ${formatNumber(ENTRY_BODY_LIMIT)} characters will be split into parts, with every word kept.`,
  );
  return {
    ...incoming,
    lists: {
      ...incoming.lists,
      entries: entries.flatMap((entry) => (isLong(entry) ? partsOf(entry) : entry)),
    },
    notes: [...incoming.notes, ...note],
  };
}
