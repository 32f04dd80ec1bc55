import { formatDuration } from '../../rules/format';
import { tagLine } from '../../rules/journal/tags';
import type { Memento } from '../../rules/mementos';
import type { Mood } from '../../rules/records/entry';
import { preview } from '../../rules/text';

export const RECORD_ROUTES = {
  entry: 'Entry',
  goal: 'Goal',
  quote: 'SavedQuote',
  log: 'PracticeLog',
} as const;

interface Summary {
  title?: string;
  text?: string;
  note?: string;
  mood?: Mood | null;
}

const short = (text: string | null) => preview(text ?? '', 140);

/** What a row says about its record. */
export function summarise({ of, record }: Memento): Summary {
  switch (of) {
    case 'entry':
      return {
        title: short(record.title || record.promptText),
        text: short(record.body) || short(tagLine(record.tags)),
        mood: record.mood,
      };
    case 'quote':
      return { text: `“${short(record.text)}”`, note: short(record.author) };
    case 'log':
      return { title: record.title, note: formatDuration(record.seconds) };
    case 'goal':
      return { title: record.title, text: short(record.why) };
  }
}
