import { SAMPLE_RATE } from './format';

/** A two-pole state-variable filter, which stays stable while its frequency is swept. */
export class Filter {
  private hz = 0;
  private gain = 0;
  private band = 0;
  private low = 0;
  private bandMemory = 0;
  private lowMemory = 0;

  constructor(private readonly resonance = Math.SQRT1_2) {}

  lowPass(sample: number, hz: number): number {
    this.advance(sample, hz);
    return this.low;
  }

  bandPass(sample: number, hz: number): number {
    this.advance(sample, hz);
    return this.band / this.resonance;
  }

  private advance(sample: number, hz: number) {
    if (hz !== this.hz) {
      this.hz = hz;
      this.gain = Math.tan((Math.PI * hz) / SAMPLE_RATE);
    }
    const { gain } = this;
    this.band =
      (this.bandMemory + gain * (sample - this.lowMemory)) /
      (1 + gain * (gain + 1 / this.resonance));
    this.low = this.lowMemory + gain * this.band;
    this.bandMemory = 2 * this.band - this.bandMemory;
    this.lowMemory = 2 * this.low - this.lowMemory;
  }
}
