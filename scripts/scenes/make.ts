// Makes and checks the media of the Moments scenes. See docs/scenes.md.
import { mkdirSync, readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { filesOf, MEDIA_FOLDER, type Scene, SCENES } from './catalogue';
import type { Figure } from './figure';
import { checkPicture } from './picture/check';
import { encodePicture } from './picture/encode';
import { FRAME_RATE } from './picture/format';
import { composePainting } from './picture/painting';
import { renderFrames } from './picture/render';
import { checkSound } from './sound/check';
import { encodeSound } from './sound/encode';
import { Loop } from './sound/loop';
import { Random } from './sound/random';

const MAX_MEGABYTES = 24;

function findScene(name: string): Scene {
  const scene = SCENES.find(({ id }) => id === name);
  if (scene) return scene;
  throw new Error(
    `There is no scene "${name}". Choose from ${SCENES.map(({ id }) => id).join(', ')}.`,
  );
}

function makePicture(scene: Scene) {
  const frameCount = scene.pictureSeconds * FRAME_RATE;
  const phases = Array.from({ length: frameCount }, (_, frame) => frame / frameCount);
  const frames = renderFrames(composePainting(scene.id, scene.seed), phases);
  return encodePicture(frames, { frameCount, crf: scene.crf }, filesOf(scene));
}

function makeSound(scene: Scene) {
  const loop = new Loop();
  scene.score(loop, new Random(scene.seed));
  return encodeSound(loop, filesOf(scene).sound);
}

function checkTotalSize(): Figure[] {
  const bytes = readdirSync(MEDIA_FOLDER).reduce(
    (sum, name) => sum + statSync(join(MEDIA_FOLDER, name)).size,
    0,
  );
  return [{ name: 'MB', value: bytes / 1e6, max: MAX_MEGABYTES }];
}

function report(subject: string, figures: Figure[]) {
  console.log(
    `${subject}: ${figures.map(({ name, value }) => `${name} ${Number(value.toFixed(2))}`).join(', ')}`,
  );
  for (const { name, value, min = -Infinity, max = Infinity } of figures) {
    if (value >= min && value <= max) continue;
    console.error(
      `  Failed: ${name} must be ${value < min ? `at least ${min}` : `at most ${max}`}.`,
    );
    process.exitCode = 1;
  }
}

async function main() {
  const flag = { type: 'boolean' } as const;
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { 'picture-only': flag, 'sound-only': flag, 'check-only': flag },
  });
  if (values['picture-only'] && values['sound-only'])
    throw new Error('Choose --picture-only or --sound-only, not both.');

  mkdirSync(MEDIA_FOLDER, { recursive: true });
  for (const scene of positionals.length ? positionals.map(findScene) : SCENES) {
    if (!values['sound-only']) {
      if (!values['check-only']) await makePicture(scene);
      report(`${scene.id} picture`, await checkPicture(filesOf(scene)));
    }
    if (!values['picture-only']) {
      if (!values['check-only']) await makeSound(scene);
      report(`${scene.id} sound`, await checkSound(filesOf(scene).sound));
    }
  }
  report('all media', checkTotalSize());
}

main().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
