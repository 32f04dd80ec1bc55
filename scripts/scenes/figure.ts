/** A measurement of finished media, with its limits. */
export interface Figure {
  name: string;
  value: number;
  min?: number;
  max?: number;
}

/** The change at cut 0, the seam, as a multiple of the 99th percentile of all the other cuts. */
export function seamRatio(cuts: number, changeAt: (cut: number) => number): number {
  const others = Array.from({ length: cuts - 1 }, (_, index) => changeAt(index + 1)).sort(
    (a, b) => a - b,
  );
  return changeAt(0) / others[Math.floor(others.length * 0.99)]!;
}
