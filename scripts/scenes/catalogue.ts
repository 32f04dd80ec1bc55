import { join } from 'node:path';
import type { Loop } from './sound/loop';
import type { Random } from './sound/random';
import { forest } from './sound/scores/forest';
import { hearth } from './sound/scores/hearth';
import { night } from './sound/scores/night';
import { rain } from './sound/scores/rain';
import { shore } from './sound/scores/shore';
import { wind } from './sound/scores/wind';

export interface Scene {
  /** Names its shader and its media files. */
  id: string;
  seed: number;
  pictureSeconds: number;
  /** x264's rate factor. A busy picture needs a higher one to fit the size limit. */
  crf: number;
  score: (loop: Loop, random: Random) => void;
}

export const SCENES: Scene[] = [
  { id: 'rain', seed: 1, pictureSeconds: 12, crf: 29, score: rain },
  { id: 'shore', seed: 2, pictureSeconds: 16, crf: 26, score: shore },
  { id: 'hearth', seed: 3, pictureSeconds: 12, crf: 25, score: hearth },
  { id: 'wind', seed: 4, pictureSeconds: 12, crf: 25, score: wind },
  { id: 'night', seed: 5, pictureSeconds: 12, crf: 25, score: night },
  { id: 'forest', seed: 6, pictureSeconds: 12, crf: 23, score: forest },
];

export const MEDIA_FOLDER = join(__dirname, '../../assets/scenes');

export const filesOf = ({ id }: Scene) => ({
  // Android names a resource without its extension, so this must differ from the sound.
  video: join(MEDIA_FOLDER, `${id}-video.mp4`),
  poster: join(MEDIA_FOLDER, `${id}.jpg`),
  sound: join(MEDIA_FOLDER, `${id}.m4a`),
});
