import { ffmpeg, MP4_OPTIONS } from '../ffmpeg';
import { FRAME_RATE } from './format';

const SHARPENING_FRAMES = 24;

/**
 * The first frame is coded afresh, and would look sharper than the worn frames before it.
 * So the last frames are each coded one step finer, until they are as sharp as the first.
 */
function seamZones(frameCount: number, crf: number): string {
  const ending = Array.from({ length: SHARPENING_FRAMES }, (_, step) => {
    const frame = frameCount - SHARPENING_FRAMES + step;
    return `${frame},${frame},q=${crf + SHARPENING_FRAMES / 2 - step}`;
  });
  return [`0,0,q=${crf - 5}`, ...ending].join('/');
}

/** Writes PNG frames as a video, and the first of them as its poster. */
export async function encodePicture(
  frames: AsyncIterable<Buffer>,
  { frameCount, crf }: { frameCount: number; crf: number },
  files: { video: string; poster: string },
) {
  await ffmpeg(
    [
      ['-f', 'image2pipe', '-framerate', FRAME_RATE, '-i', '-'],
      // Tagged in full, or a player guesses the colours and the video differs from its poster.
      ['-vf', 'scale=out_color_matrix=bt709:flags=accurate_rnd,format=yuv420p'],
      ['-colorspace', 'bt709', '-color_primaries', 'bt709', '-color_trc', 'iec61966-2-1'],
      ['-c:v', 'libx264', '-preset', 'slow', '-level', '4.0', '-crf', crf, '-threads', 4],
      // One key frame, since each further one makes the texture of a calm picture jump.
      [
        '-x264-params',
        `keyint=infinite:scenecut=0:b-adapt=0:aq-mode=3:zones=${seamZones(frameCount, crf)}`,
      ],
      [...MP4_OPTIONS, files.video],
      ['-frames:v', 1, '-pix_fmt', 'yuvj420p', '-q:v', 3, '-update', 1, files.poster],
    ],
    frames,
  );
}
