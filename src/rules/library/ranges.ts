export interface Range {
  start: number;
  end: number;
}

export const covers = (ranges: readonly Range[], at: number) =>
  ranges.some(({ start, end }) => start <= at && at < end);

/** `whole` in pieces, cut wherever one of the ranges starts or ends. */
export function cutAt(whole: Range, ranges: readonly Range[]): Range[] {
  const cuts = ranges
    .flatMap(({ start, end }) => [start, end])
    .filter((at) => whole.start < at && at < whole.end);
  const starts = [whole.start, ...new Set(cuts)].sort((a, b) => a - b);
  return starts.map((start, order) => ({ start, end: starts[order + 1] ?? whole.end }));
}
