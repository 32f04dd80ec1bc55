import { LOOP_SECONDS } from './format';

/** Seeded chance, so that a score sounds the same each time it is made. */
export class Random {
  constructor(private state: number) {}

  /** From 0 up to 1. */
  next(): number {
    this.state = (this.state + 0x6f4b92d5) | 0;
    let bits = Math.imul(this.state ^ (this.state >>> 15), 0x4d35c7e9);
    bits = Math.imul(bits ^ (bits >>> 14), 0xa13fc965);
    return ((bits ^ (bits >>> 16)) >>> 0) / 2 ** 32;
  }

  between(low: number, high: number): number {
    return low + (high - low) * this.next();
  }

  /** From -1 to 1: a sample of white noise, or a place between left and right. */
  signed(): number {
    return this.between(-1, 1);
  }

  count(fewest: number, most: number): number {
    return Math.floor(this.between(fewest, most + 1));
  }

  /** A frequency, with every octave equally likely. */
  pitch(lowHz: number, highHz: number): number {
    return lowHz * (highHz / lowHz) ** this.next();
  }

  /** From 0 to 1, as in nature: many small and a few large. */
  size(): number {
    return this.next() ** 3;
  }

  /** The times of independent events. `activity`, from 0 to 1, thins them out. */
  times(perSecond: number, activity: (time: number) => number = () => 1, seconds = LOOP_SECONDS) {
    const candidates = Array.from({ length: perSecond * seconds }, () => this.between(0, seconds));
    return candidates.filter((time) => this.next() < activity(time));
  }

  /** A smooth curve between `low` and `high` that ends the loop where it began. */
  wander(secondsPerTurn: number, low: number, high: number): (time: number) => number {
    const turns = Math.round(LOOP_SECONDS / secondsPerTurn);
    const levels = Array.from({ length: turns }, () => this.between(low, high));
    return (time) => {
      const position = (time / LOOP_SECONDS) * turns;
      const from = levels[Math.floor(position) % turns]!;
      const to = levels[Math.floor(position + 1) % turns]!;
      const along = position % 1;
      return from + (to - from) * along * along * (3 - 2 * along);
    };
  }
}
