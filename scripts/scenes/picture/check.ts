import { ffmpeg } from '../ffmpeg';
import { type Figure, seamRatio } from '../figure';
import { FRAME_RATE, HEIGHT, WIDTH } from './format';

// About what the eye resolves of a moving picture on a phone.
const [COLUMNS, ROWS] = [WIDTH / 4, HEIGHT / 4];

async function decodeGreyFrames(file: string): Promise<Uint8Array[]> {
  const filters = `scale=flags=accurate_rnd+full_chroma_int,format=rgb24,scale=${COLUMNS}:${ROWS}:flags=area,format=gray`;
  const { output } = await ffmpeg(['-i', file, '-vf', filters, '-f', 'rawvideo', '-']);
  const size = COLUMNS * ROWS;
  return Array.from({ length: output.length / size }, (_, index) =>
    output.subarray(index * size, (index + 1) * size),
  );
}

/** In grey levels, of 255. */
const meanDifference = (a: Uint8Array, b: Uint8Array) =>
  a.reduce((sum, grey, at) => sum + Math.abs(grey - b[at]!), 0) / a.length;

export async function checkPicture(files: { video: string; poster: string }): Promise<Figure[]> {
  const frames = await decodeGreyFrames(files.video);
  const [poster] = await decodeGreyFrames(files.poster);
  const frameAt = (index: number) => frames.at(index % frames.length)!;
  const stepAt = (cut: number) => meanDifference(frameAt(cut - 1), frameAt(cut));
  // A jump within a second of the seam would show just as much.
  const nearSeam = Array.from({ length: 2 * FRAME_RATE }, (_, index) => index - FRAME_RATE);
  const seam = seamRatio(frames.length, (cut) =>
    cut === 0 ? Math.max(...nearSeam.map(stepAt)) : stepAt(cut),
  );
  return [
    { name: 'seconds', value: frames.length / FRAME_RATE, min: 10 },
    { name: 'seam jump', value: seam, max: 1.5 },
    { name: 'poster gap', value: meanDifference(poster!, frames[0]!), max: 1.5 },
  ];
}
