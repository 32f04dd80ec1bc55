import { formatCount, formatDay, formatNumber } from '../../rules/format';
import { KINDS, NOUNS, type Kind, type Lists } from '../../rules/transfer/lists';
import type { Fate, Tally } from '../../rules/transfer/merge';
import type { Applied } from '../../stores/transfer';

const FATES: [Fate, string][] = [
  ['added', 'new'],
  ['updated', 'newer in the file'],
  ['kept', 'kept as on this device'],
  ['same', 'already here'],
  ['binned', 'left in Recently deleted'],
  ['erased', 'deleted here'],
];

export const countOf = (kind: Kind, count: number) => formatCount(count, ...NOUNS[kind]);

// Hermes has no Intl.ListFormat.
export const listOf = (things: string[]) =>
  [things.slice(0, -1).join(', '), things.at(-1)].filter(Boolean).join(' and ');

export function describeTally(tally: Tally) {
  const amount = (count: number) =>
    count === tally.total && count > 1 ? 'All' : formatNumber(count);
  return FATES.filter(([fate]) => tally[fate].length > 0)
    .map(([fate, words]) => `${amount(tally[fate].length)} ${words}`)
    .join(', ');
}

/** The first and last day of a file's entries and checks. */
export function describeSpan({ entries = [], checks = [] }: Partial<Lists>) {
  const days = [...entries.map(({ day }) => day), ...checks.map(({ date }) => date)];
  if (days.length === 0) return undefined;
  const first = days.reduce((a, b) => (a < b ? a : b));
  const last = days.reduce((a, b) => (a > b ? a : b));
  return first === last ? formatDay(first) : `${formatDay(first)} to ${formatDay(last)}`;
}

export function describeApplied({ counts, tookProfile }: Applied) {
  const things = KINDS.flatMap((kind) => (counts[kind] ? countOf(kind, counts[kind]) : []));
  if (tookProfile) things.push('your profile');
  return things.length > 0 ? `Imported ${listOf(things)}.` : 'There was nothing new to import.';
}
