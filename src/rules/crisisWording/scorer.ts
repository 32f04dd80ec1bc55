import { featuresOf } from './features';

/** Counted into every passage, so that the words of a very short one aren't magnified. */
const PADDING = 20;
/** Text without full stops is cut into sentences of this many words. */
const LONGEST_SENTENCE = 20;
/** An excerpt is read out of its context, and a long message has many, so it must score higher. */
const EXCERPT_HANDICAP = 8;

/** What a passage's sum is divided by, so that many faint signs don't outweigh one strong one. */
export const lengthOf = (features: Int32Array) => Math.sqrt(features.length + PADDING);

export function weigh(features: Int32Array, weights: Int8Array | Float32Array): number {
  let sum = 0;
  for (let at = 0; at < features.length; at += 1) sum += weights[features[at]!]!;
  return sum / lengthOf(features);
}

/** Each sentence, and each two in a row. */
function excerptsOf(words: string[]): string[][] {
  const stops = [0];
  words.forEach((word, at) => {
    const since = at - stops[stops.length - 1]!;
    if (since > (word === '.' ? 1 : LONGEST_SENTENCE)) stops.push(at);
  });
  return stops.flatMap((from, at) =>
    stops.slice(at + 1, at + 3).map((to) => words.slice(from, to + 1)),
  );
}

/** Scores a message whole and in excerpts, so that chatter can't bury one sentence. */
export function scoreOf(words: string[], weights: Int8Array): number {
  const score = (passage: string[]) => weigh(featuresOf(passage), weights);
  return Math.max(
    score(words),
    ...excerptsOf(words).map((excerpt) => score(excerpt) - EXCERPT_HANDICAP),
  );
}
