import { ffmpeg } from '../ffmpeg';
import { type Figure, seamRatio } from '../figure';
import { LOOP_SAMPLES, RAW_STEREO, TARGET_LUFS, toSamples } from './format';
import { measureLoudness } from './loudness';

const CUT_SPACING = toSamples(0.02);

/** Reads one channel as a ring, as a looping player does. */
type Ring = (at: number) => number;

/** How sharply the waveform bends at a cut, against the samples around it. A click stands out. */
function kink(ring: Ring, cut: number): number {
  const bend = (at: number) =>
    Math.abs(ring(at + 1) - 3 * ring(at) + 3 * ring(at - 1) - ring(at - 2));
  let around = Number.EPSILON;
  for (let offset = 2; offset < toSamples(0.001); offset++)
    around += bend(cut - offset) + bend(cut + offset);
  return bend(cut) / around;
}

/** How far the level changes at a cut. A gap or a fade is a large change. */
function levelChange(ring: Ring, cut: number): number {
  const span = CUT_SPACING / 2;
  const energies = [-8, -2, -1, 0, 1, 7].map((spansAway) => {
    let energy = Number.EPSILON;
    for (let offset = 0; offset < span; offset++)
      energy += ring(cut + spansAway * span + offset) ** 2;
    return energy;
  });
  return Math.log(Math.max(...energies) / Math.min(...energies));
}

export async function checkSound(file: string): Promise<Figure[]> {
  const { output } = await ffmpeg(['-i', file, RAW_STEREO, '-']);
  const samples = new Float32Array(new Uint8Array(output).buffer);
  const length = samples.length / 2;
  const left: Ring = (at) => samples[2 * ((at + length) % length)]!;
  const right: Ring = (at) => samples[2 * ((at + length) % length) + 1]!;
  const atSeam = (measure: typeof kink) =>
    seamRatio(
      Math.floor(length / CUT_SPACING),
      (cut) => measure(left, cut * CUT_SPACING) + measure(right, cut * CUT_SPACING),
    );

  const { lufs, peakDb } = await measureLoudness(['-i', file]);
  return [
    { name: 'samples', value: length, min: LOOP_SAMPLES, max: LOOP_SAMPLES },
    { name: 'seam click', value: atSeam(kink), max: 1 },
    { name: 'seam level', value: atSeam(levelChange), max: 1 },
    { name: 'LUFS', value: lufs, min: TARGET_LUFS - 0.5, max: TARGET_LUFS + 0.5 },
    { name: 'peak dB', value: peakDb, max: -1 },
  ];
}
