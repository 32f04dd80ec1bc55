import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { buffer, text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';

type Argument = string | number;

/** Output options: the index comes first so that play starts at once, and no version is stamped. */
export const MP4_OPTIONS = ['-movflags', '+faststart', '-fflags', '+bitexact'];

/** Runs ffmpeg with `input` on its standard input. Arguments may be grouped in arrays. */
export async function ffmpeg(
  args: (Argument | Argument[])[],
  input: Iterable<Uint8Array> | AsyncIterable<Uint8Array> = [],
) {
  const child = spawn('ffmpeg', ['-hide_banner', '-nostats', '-y', ...args.flat().map(String)]);
  const [output, log, , inputError] = await Promise.all([
    buffer(child.stdout),
    text(child.stderr),
    once(child, 'close'),
    pipeline(input, child.stdin).catch((error: NodeJS.ErrnoException) => error),
  ]);
  // A broken pipe only means that ffmpeg gave up first, and its log says why.
  if (inputError && inputError.code !== 'EPIPE') throw inputError;
  if (child.exitCode !== 0) throw new Error(`ffmpeg failed:\n${log}`);
  return { output, log };
}
