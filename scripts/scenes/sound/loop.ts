import { LOOP_SAMPLES, LOOP_SECONDS, toSamples } from './format';
import { record, type Voice } from './voices';

const OVERLAP_SECONDS = 1;

/** A ring of stereo tape: what runs past its end goes on at its start, so it has no seam. */
export class Loop {
  readonly left = new Float32Array(LOOP_SAMPLES);
  readonly right = new Float32Array(LOOP_SAMPLES);

  /** Adds an event. `pan` runs from -1, left, to 1. */
  add(clip: Float32Array, time: number, gain: number, pan: number) {
    const angle = ((pan + 1) * Math.PI) / 4;
    const [leftGain, rightGain] = [gain * Math.cos(angle), gain * Math.sin(angle)];
    const start = toSamples(time + LOOP_SECONDS);
    for (let offset = 0; offset < clip.length; offset++) {
      const at = (start + offset) % LOOP_SAMPLES;
      this.left[at]! += clip[offset]! * leftGain;
      this.right[at]! += clip[offset]! * rightGain;
    }
  }

  /** Adds an unbroken noise on each side, whose end fades into its start at equal power. */
  surround(gain: number, createVoice: (pan: number) => Voice) {
    const seconds = LOOP_SECONDS + OVERLAP_SECONDS;
    const fade = (time: number) =>
      Math.sin(((Math.PI / 2) * Math.min(time, seconds - time, OVERLAP_SECONDS)) / OVERLAP_SECONDS);
    for (const pan of [-0.75, 0.75]) {
      const voice = createVoice(pan);
      const take = record(seconds, (time) => voice(time) * fade(time));
      this.add(take, 0, gain, pan);
    }
  }
}
