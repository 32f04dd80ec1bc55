import type { ByPeriod } from '../history';
import { isKept, type Entry } from '../records/entry';
import { remembered } from '../remembered';
import { foldForSearch } from '../text';
import { tagLine } from './tags';

/** The journal by month. A month's list keeps its identity until one of its entries changes. */
export type Months = ByPeriod<Entry>;

function oncePerMonth<Result>(workOut: (month: readonly Entry[]) => Result) {
  const results = new WeakMap<readonly Entry[], Result>();
  return (month: readonly Entry[]) => remembered(results, month, () => workOut(month));
}

const latestFirst = (stampOf: (entry: Entry) => string) => (a: Entry, b: Entry) =>
  stampOf(a) + a.id < stampOf(b) + b.id ? 1 : -1;

/** The entries that are not deleted, newest first. */
export const keptIn = oncePerMonth((month) =>
  month.filter(isKept).sort(latestFirst((entry) => entry.day + entry.createdAt)),
);

/** What a search looks through, in the order of `keptIn`. */
export const searchTextsIn = oncePerMonth((month) =>
  keptIn(month).map(({ title, promptText, tags, body }) =>
    foldForSearch([title, promptText, tagLine(tags), body].join('\n')),
  ),
);

const deletedIn = oncePerMonth((month) => month.filter((entry) => !isKept(entry)));

/** Last deleted first. */
export const deletedEntries = (months: Months) =>
  months.periods
    .flatMap((period) => deletedIn(months.inPeriod(period)))
    .sort(latestFirst((entry) => entry.deletedAt ?? ''));
