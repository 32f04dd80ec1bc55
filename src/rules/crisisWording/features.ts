import { featureOf, hashOf, mix } from './hashing';
import { stem } from './stem';
import { WORD_CLASSES } from './wordClasses';

const LONGEST_RUN = 4;
const WORD_REACH = 4;
const CLASS_REACH = 7;
const FRAGMENT_LETTERS = 4;

const EMPTY_WORDS = new Set(
  '. , i me my the a to and but it am is was be have do not will of in for that on at with'
    .split(' ')
    .map(stem),
);

let classIndex: Map<string, number[]> | undefined;

function indexClasses(): Map<string, number[]> {
  const index = new Map<string, number[]>();
  for (const [name, entries] of Object.entries(WORD_CLASSES)) {
    for (const entry of entries.split(/\s+/)) {
      const key = entry.split('_').map(stem).join('_');
      index.set(key, [...(index.get(key) ?? []), hashOf(name)]);
    }
  }
  return index;
}

const classesOf = (term: string) => (classIndex ??= indexClasses()).get(term) ?? [];

function runsIn(words: number[]): number[] {
  const runs: number[] = [];
  words.forEach((_, start) => {
    let run = 0;
    for (const word of words.slice(start, start + LONGEST_RUN)) runs.push((run = mix(run, word)));
  });
  return runs;
}

/** Pairs what stands in each place with what stands in the next `reach` places. */
function pairsIn(places: number[][], reach: number): number[] {
  const pairs: number[] = [];
  places.forEach((here, at) => {
    for (const first of here)
      for (const there of places.slice(at + 1, at + 1 + reach))
        for (const second of there) pairs.push(mix(first, second));
  });
  return pairs;
}

/** What a misspelt or unknown word shares with known ones. */
function fragmentsOf(word: string): number[] {
  const marked = `<${word}>`;
  const fragments = [];
  for (let end = FRAGMENT_LETTERS; end <= marked.length; end += 1)
    fragments.push(hashOf(marked.slice(end - FRAGMENT_LETTERS, end)));
  return fragments;
}

/** The distinct features of some normalised words. */
export function featuresOf(words: string[]): Int32Array {
  const stems = words.map(stem);
  const alone = (word: string) => [hashOf(word)];
  const classes = stems.map((word, at) =>
    classesOf(word).concat(classesOf(`${word}_${stems[at + 1]}`)),
  );
  const kinds = [
    runsIn(stems.map(hashOf)),
    pairsIn(stems.map(alone), WORD_REACH),
    pairsIn(stems.filter((word) => !EMPTY_WORDS.has(word)).map(alone), WORD_REACH),
    words.flatMap(fragmentsOf),
    classes.flat(),
    pairsIn(classes, CLASS_REACH),
  ];
  const features = new Set<number>();
  kinds.forEach((hashes, kind) => hashes.forEach((hash) => features.add(featureOf(kind, hash))));
  return Int32Array.from(features);
}
