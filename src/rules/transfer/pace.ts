/** Hears how far long work has come, from 0 to 1. It returns a promise when the screen is due a turn. */
export type Pace = (share: number) => Promise<void> | undefined;

/** The pace of one stretch of the work. */
export const stretch =
  (pace: Pace, from: number, to: number): Pace =>
  (share) =>
    pace(from + share * (to - from));

/** Gives each item a stretch of the work in proportion to its weight. */
export function shareOut<T>(items: readonly T[], pace: Pace, weigh: (item: T) => number = () => 1) {
  const total = items.reduce((sum, item) => sum + weigh(item), 0) || 1;
  let done = 0;
  return items.map((item): [T, Pace] => {
    const from = done;
    done += weigh(item);
    return [item, stretch(pace, from / total, done / total)];
  });
}

export async function mapPaced<T, Result>(
  items: readonly T[],
  pace: Pace,
  convert: (item: T, index: number) => Result,
): Promise<Result[]> {
  const results: Result[] = [];
  for (const item of items) {
    results.push(convert(item, results.length));
    const turn = pace(results.length / items.length);
    if (turn) await turn;
  }
  return results;
}

export const inBatches = <T>(items: readonly T[], size: number) =>
  Array.from({ length: Math.ceil(items.length / size) }, (_, batch) =>
    items.slice(batch * size, (batch + 1) * size),
  );
