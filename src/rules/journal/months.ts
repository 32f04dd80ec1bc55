import type { Entry } from '../records/entry';
import { foldForSearch } from '../text';

/** The journal by month. A month's list keeps its identity until one of its entries changes. */
export interface Months {
  /** Newest first, loaded or not. */
  periods: readonly string[];
  inPeriod(month: string): readonly Entry[];
  isLoaded(month: string): boolean;
}

function oncePerMonth<Result>(workOut: (month: readonly Entry[]) => Result) {
  const results = new WeakMap<readonly Entry[], Result>();
  return (month: readonly Entry[]) => {
    if (!results.has(month)) results.set(month, workOut(month));
    return results.get(month) as Result;
  };
}

const latestFirst = (stampOf: (entry: Entry) => string) => (a: Entry, b: Entry) =>
  stampOf(a) + a.id < stampOf(b) + b.id ? 1 : -1;

/** The entries that are not deleted, newest first. */
export const keptIn = oncePerMonth((month) =>
  month
    .filter((entry) => !entry.deletedAt)
    .sort(latestFirst((entry) => entry.day + entry.createdAt)),
);

/** What a search looks through, in the order of `keptIn`. */
export const searchTextsIn = oncePerMonth((month) =>
  keptIn(month).map(({ title, promptText, tags, body }) =>
    foldForSearch([title, promptText, ...tags.map((tag) => `#${tag}`), body].join('\n')),
  ),
);

const deletedIn = oncePerMonth((month) => month.filter((entry) => entry.deletedAt));

/** Last deleted first. */
export const deletedEntries = (months: Months) =>
  months.periods
    .flatMap((period) => deletedIn(months.inPeriod(period)))
    .sort(latestFirst((entry) => entry.deletedAt ?? ''));
