import { HINTS } from './phrases/hints';
import { phraseSet } from './phraseSet';
import { WORD_CLASSES } from './wordClasses';

/** A message is scored in overlapping windows, so length neither dilutes risk nor adds up noise. */
const WINDOW_WORDS = 36;
const WINDOW_STEP = 12;
/** How far apart two word classes may stand and still make a pair. */
const PAIR_REACH = 7;

const hints = phraseSet(HINTS);

/** One short syllable, where a final "e" makes another word: "scar" and "scare". */
const SHORT = /^(?:qu|[^aeiou]*)[aeiou][^aeiouwxy]$/;

/** Gives a word's regular forms one stem, after the first step of Porter's stemmer. */
function stem(word: string): string {
  if (word.length < 4) return word;
  const singular = word.replace(/^(.{2,})ie[sd]$/, '$1y').replace(/([^siu])s$/, '$1');
  const root = singular.match(/^(.*[aeiouy].*?)(?:ing|ed|e)$/)?.[1];
  if (!root || singular.endsWith('eed')) return singular;
  if (SHORT.test(root) || /^.i$/.test(root)) return `${root}e`;
  return root.replace(/([bgmnpt])\1$/, '$1');
}

let classIndex: Map<string, string[]> | undefined;

function indexClasses(): Map<string, string[]> {
  const index = new Map<string, string[]>();
  for (const [name, entries] of Object.entries(WORD_CLASSES)) {
    for (const entry of entries.split(/\s+/)) {
      const key = entry.split('_').map(stem).join('_');
      index.set(key, [...(index.get(key) ?? []), name]);
    }
  }
  return index;
}

function classesOf(term: string): string[] {
  classIndex ??= indexClasses();
  return classIndex.get(term) ?? (/^\d\d$/.test(term) ? ['MUCH'] : []);
}

function featuresOf(words: string[]): string[] {
  const features = new Set<string>();
  const stems = words.map(stem);
  const classes = stems.map((word, at) => {
    const terms = at + 1 < stems.length ? [word, `${word}_${stems[at + 1]}`] : [word];
    for (const term of terms) if (/[a-z]/.test(term)) features.add(term);
    return terms.flatMap(classesOf);
  });

  classes.forEach((here, at) => {
    if (here.length === 0) return;
    const following = classes.slice(at + 1, at + 1 + PAIR_REACH).flat();
    for (const name of here) {
      features.add(name);
      for (const next of following) features.add(`${name}>${next}`);
    }
  });

  const passage = ` ${words.join(' ')} `;
  if (hints.foundIn(passage)) features.add('#hint');
  return [...features];
}

/**
 * The features of each window of normalised text: words ("rope"), word pairs ("the_rope"), classes
 * ("LIGATURE"), nearby classes in order ("GATHER>LIGATURE") and any hinting phrase ("#hint").
 */
export function windowsOf(normalised: string): string[][] {
  const words = normalised.trim().split(' ');
  const lastStart = Math.max(0, words.length - WINDOW_WORDS);
  const starts = [];
  for (let start = 0; start < lastStart; start += WINDOW_STEP) starts.push(start);
  return [...starts, lastStart].map((at) => featuresOf(words.slice(at, at + WINDOW_WORDS)));
}
