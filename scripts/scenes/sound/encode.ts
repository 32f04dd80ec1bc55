import { ffmpeg, MP4_OPTIONS } from '../ffmpeg';
import { AAC_FRAME, LOOP_SAMPLES, RAW_STEREO, SAMPLE_RATE, TARGET_LUFS, toSamples } from './format';
import type { Loop } from './loop';
import { measureLoudness } from './loudness';

const RAW_INPUT = [...RAW_STEREO, '-i', '-'];
const RUN_UP = 8 * AAC_FRAME;
const CEILING = 0.62;

/** The middle of the quietest half second. A player that stumbles at the seam is least heard there. */
function findLull({ left, right }: Loop): number {
  const span = toSamples(0.5);
  const energies = new Float64Array(LOOP_SAMPLES / span);
  left.forEach((sample, at) => (energies[Math.floor(at / span)]! += sample ** 2 + right[at]! ** 2));
  return (energies.indexOf(Math.min(...energies)) + 0.5) * span;
}

/** The loop from its lull, with a little of its end before them and a little of its start after. */
function interleaveWithRunUp(loop: Loop): Float32Array {
  const start = findLull(loop) - RUN_UP + LOOP_SAMPLES;
  return new Float32Array(2 * (LOOP_SAMPLES + 2 * RUN_UP)).map(
    (_, index) => (index % 2 ? loop.right : loop.left)[(start + (index >> 1)) % LOOP_SAMPLES]!,
  );
}

async function toTargetLoudness(samples: Float32Array) {
  const { lufs } = await measureLoudness(RAW_INPUT, [new Uint8Array(samples.buffer)]);
  const gain = 10 ** ((TARGET_LUFS - lufs) / 20);
  return samples.map((sample) => sample * gain);
}

const roundOffPeak = (sample: number) => CEILING * Math.tanh(sample / CEILING);

async function encodePackets(samples: Float32Array): Promise<Buffer[]> {
  const { output } = await ffmpeg(
    // No noise substitution: noise that a decoder invents would not meet itself at the seam.
    [RAW_INPUT, ['-c:a', 'aac', '-b:a', '128k', '-aac_pns', 0, '-f', 'adts', '-']],
    [new Uint8Array(samples.buffer)],
  );
  const packets = [];
  for (let at = 0; at < output.length;) {
    // Bits 30 to 42 of an ADTS header hold the packet's length.
    const length = (output.readUInt32BE(at + 2) >>> 5) & 0x1fff;
    packets.push(output.subarray(at, at + length));
    at += length;
  }
  // The first packet is only the encoder's delay.
  return packets.slice(1);
}

/**
 * Writes a loop as AAC at the common loudness. AAC packets overlap, so the encoder hears the loop
 * run on past both ends, and a copy of the last packet primes the decoder for the first.
 * The copy lies before time zero, where the file's edit list skips it.
 */
export async function encodeSound(loop: Loop, file: string) {
  const rough = await toTargetLoudness(interleaveWithRunUp(loop));
  const levelled = await toTargetLoudness(rough.map(roundOffPeak));
  const withRunUp = await encodePackets(levelled);
  const packets = withRunUp.slice(RUN_UP / AAC_FRAME, (RUN_UP + LOOP_SAMPLES) / AAC_FRAME);
  await ffmpeg(
    [
      ['-f', 'aac', '-i', '-', '-c:a', 'copy', '-output_ts_offset', -AAC_FRAME / SAMPLE_RATE],
      [...MP4_OPTIONS, file],
    ],
    [...packets.slice(-1), ...packets],
  );
}
