import { z } from 'zod/v3';
import { monthOf, optionalTypedDaySchema } from '../days';
import { entrySchema, type Entry } from '../records/entry';
import { foldForSearch } from '../text';
import { keptIn, searchTextsIn, type Months } from './months';

export const filtersSchema = z
  .object({
    tags: entrySchema.shape.tags,
    moods: z.array(entrySchema.shape.mood.unwrap()),
    types: z.array(entrySchema.shape.type),
    from: optionalTypedDaySchema,
    to: optionalTypedDaySchema,
  })
  .refine(({ from, to }) => !from || !to || from <= to, {
    path: ['to'],
    message: 'Choose a date on or after the first one.',
  });

/** An entry must pass every filter, and passes a list by having any one of its values. */
export type Filters = z.infer<typeof filtersSchema>;

export const NO_FILTERS: Filters = { tags: [], moods: [], types: [], from: null, to: null };

export const hasFilters = (filters: Filters) =>
  Object.values(filters).some((filter) => filter?.length);

export interface Search {
  /** From `searchWords`. Each must occur, in any order and also inside a longer word. */
  words: readonly string[];
  filters: Filters;
  /** A month or a day. */
  within?: string;
}

/** Words within quotation marks stay together as a phrase. */
export const searchWords = (query: string) =>
  foldForSearch(query)
    .split('"')
    .flatMap((part, at) => (at % 2 === 1 ? part.trim() : part.split(/\s+/)))
    .filter(Boolean);

const passes = (entry: Entry, { tags, moods, types, from, to }: Filters) =>
  (tags.length === 0 || entry.tags.some((tag) => tags.includes(tag))) &&
  (moods.length === 0 || (entry.mood !== null && moods.includes(entry.mood))) &&
  (types.length === 0 || types.includes(entry.type)) &&
  (!from || entry.day >= from) &&
  (!to || entry.day <= to);

function withWords(month: readonly Entry[], words: readonly string[]) {
  if (words.length === 0) return keptIn(month);
  const texts = searchTextsIn(month);
  return keptIn(month).filter((_, at) => words.every((word) => texts[at]?.includes(word)));
}

export interface Found {
  entries: Entry[];
  /** What follows these: nothing, more entries, or history that has yet to load. */
  rest: 'none' | 'more' | 'loading';
}

/** The newest entries that fit. It reads back only as far as it takes to find `limit` of them. */
export function findEntries(months: Months, search: Search, limit = Infinity): Found {
  const { words, filters, within = '' } = search;
  const entries: Entry[] = [];
  for (const period of months.periods) {
    if (filters.from && period < monthOf(filters.from)) break;
    if (filters.to && period > monthOf(filters.to)) continue;
    if (within && !within.startsWith(period)) continue;
    if (!months.isLoaded(period)) return { entries, rest: 'loading' };
    for (const entry of withWords(months.inPeriod(period), words)) {
      if (!passes(entry, filters) || !entry.day.startsWith(within)) continue;
      if (entries.length === limit) return { entries, rest: 'more' };
      entries.push(entry);
    }
  }
  return { entries, rest: 'none' };
}
