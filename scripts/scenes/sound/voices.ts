import { Filter } from './filter';
import { SAMPLE_RATE, toSamples } from './format';
import type { Random } from './random';

/** Gives the sample at a time in seconds. It may keep state, so it is called once a sample. */
export type Voice = (time: number) => number;

export function record(seconds: number, voice: Voice): Float32Array {
  const clip = new Float32Array(toSamples(seconds));
  for (let at = 0; at < clip.length; at++) clip[at] = voice(at / SAMPLE_RATE);
  return clip;
}

/** Rises smoothly from 0 to 1 and falls back, as `progress` goes from 0 to 1. */
export const arch = (progress: number) =>
  progress > 0 && progress < 1 ? Math.sin(Math.PI * progress) ** 2 : 0;

/** Rises for `attack` seconds and has died away at `seconds`. */
export function surge(time: number, attack: number, seconds: number): number {
  if (time < attack) return arch(time / attack / 2);
  return Math.max(1 - (time - attack) / (seconds - attack), 0) ** 2.5;
}

/** A sine whose pitch can glide. */
export function oscillator(): (hz: number) => number {
  let angle = 0;
  return (hz) => Math.sin((angle += (2 * Math.PI * hz) / SAMPLE_RATE));
}

/** A band of noise that is about equally strong wherever it is tuned and however narrow. */
export function noiseBand(random: Random, resonance = 0.8): (hz: number) => number {
  const [first, second] = [new Filter(resonance), new Filter(resonance)];
  return (hz) =>
    second.bandPass(first.bandPass(random.signed(), hz), hz) *
    Math.sqrt((2 * SAMPLE_RATE * resonance) / hz);
}

/** A short impact: a drop on a leaf, a snapping fibre, two pebbles. */
export function tap(random: Random, hz: number, seconds: number, resonance = 0.8) {
  const band = noiseBand(random, resonance);
  return record(seconds, (time) => band(hz) * (1 - time / seconds) ** 3);
}

/** Air trapped in water: it rings, and rises in pitch as it nears the surface. */
export function bubble(random: Random, hz: number) {
  const tone = oscillator();
  const seconds = random.between(35, 75) / hz;
  const rise = random.between(0.15, 0.7);
  return record(
    seconds,
    (time) => tone(hz * (1 + (rise * time) / seconds)) * surge(time, 1 / hz, seconds),
  );
}
