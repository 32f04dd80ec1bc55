import { EXERCISES } from '../../src/data/exercises';
import { PATTERNS } from '../../src/data/patterns';
import prompts from '../../src/data/prompts.json';
import quotes from '../../src/data/quotes.json';
import { ROUTINE_IDS } from '../../src/rules/routines';
import { draftPack, PACK_QUOTE, PACK_SCENE } from '../../test/samplePack';
import { PACK_LIMITS, packSchema } from './pack';
import { filesOf } from './scene';

function withScenes(scenes, bytes = 1) {
  const files = scenes.flatMap(filesOf).map((name) => [name, { bytes, sha256: 'a'.repeat(64) }]);
  return { scenes, files: Object.fromEntries(files) };
}

const accepts = (changes) =>
  packSchema.safeParse(draftPack({ ...withScenes([PACK_SCENE]), ...changes })).success;

test('a pack can carry all of the bundled quotes, prompts, exercises and patterns', () => {
  expect(accepts({ quotes, prompts, exercises: EXERCISES, patterns: PATTERNS })).toBe(true);
});

test.each([
  '../lake.mp4',
  'scenes/../../lake.mp4',
  '/lake.mp4',
  '//other.invalid/lake.mp4',
  'https://other.invalid/lake.mp4',
  'file:lake.mp4',
  '%2e%2e/lake.mp4',
  'scenes\\lake.mp4',
  'lake.mp4?x=.mp4',
  'lake.mp4\n',
  'lake.m3u8',
])('a scene cannot name %j', (videoAsset) => {
  expect(accepts(withScenes([{ ...PACK_SCENE, videoAsset }]))).toBe(false);
});

const manyScenes = [1, 2, 3, 4, 5].map((n) => ({
  ...PACK_SCENE,
  id: `s${n}`,
  videoAsset: `${n}.mp4`,
}));

test.each([
  ['an id used twice', { quotes: [PACK_QUOTE, PACK_QUOTE] }],
  ['a misspelt list', { qoutes: [] }],
  ['a huge quote', { quotes: [{ ...PACK_QUOTE, text: 'a'.repeat(PACK_LIMITS.itemCharacters) }] }],
  ['a scene without its files', { files: {} }],
  ['files without their scene', { scenes: [] }],
  ['a file over the limit', withScenes([PACK_SCENE], PACK_LIMITS.fileBytes + 1)],
  ['too much media in all', withScenes(manyScenes, PACK_LIMITS.fileBytes)],
  ...ROUTINE_IDS.map((id) => [`the exercise "${id}"`, { exercises: [{ ...EXERCISES[0], id }] }]),
])('a pack with %s is refused', (_name, changes) => {
  expect(accepts(changes)).toBe(false);
});
