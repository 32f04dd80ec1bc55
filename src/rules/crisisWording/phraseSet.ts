/**
 * Phrases are written in a small notation, and match whole words of normalised text.
 *
 *   (a|b c)   one of these             _     any one word
 *   [a|b c]   one of these, or none    ...   up to four words of the same sentence
 *   !(a|b)    none of these is next    ~     up to ten words of the same sentence
 *   kill*     any ending               ^     the start of a sentence
 *   #         a number from 7 up       ,     a pause
 *   $         punctuation or the end is next
 *
 * It has no way to repeat a group, so matching time grows only in step with the text.
 */
const SYMBOLS = new Map([
  ['(', '(?:'],
  ['!(', '(?!'],
  [')', ')'],
  ['[', '(?:'],
  [']', ')?'],
  ['|', '|'],
  [',', ', '],
  ['_', '[^ .,]+ '],
  ['...', '(?:[^ .]+ ){0,4}?'],
  ['~', '(?:[^ .]+ ){0,10}?'],
  ['$', '(?=[.,])'],
  ['^', '\\. '],
  ['#', '(?:[7-9]|\\d{2,6}) '],
]);

function translate(token: string): string {
  const symbol = SYMBOLS.get(token);
  if (symbol) return symbol;
  if (!/^[a-z0-9]+\*?$/.test(token)) throw new Error(`"${token}" is not phrase notation`);
  return `${token.replace('*', '[a-z]*')} `;
}

function compile(phrase: string): RegExp {
  const tokens = phrase.match(/[a-z0-9]+\*?|\.\.\.|!\(|\S/g) ?? [];
  return new RegExp(` (?:${tokens.map(translate).join('')})`, 'g');
}

function passageAround(words: string, at: number, match: string, reach: number): string {
  const before = words.slice(0, at).split(' ').slice(-reach);
  const after = words.slice(at + match.length).split(' ', reach);
  return ` ${before.join(' ')}${match}${after.join(' ')} `;
}

export interface PhraseSet {
  foundIn(words: string): boolean;
  /** Each match, with up to `reach` words on either side. */
  passagesIn(words: string, reach: number): string[];
  /** Takes the phrases out, and counts the different ones. No word counts twice. */
  takeFrom(words: string): { count: number; rest: string };
}

export function phraseSet(phrases: readonly string[]): PhraseSet {
  // Compiled on first use, to keep the work out of the app's start.
  let compiled: RegExp[] | undefined;
  const patterns = () => (compiled ??= phrases.map(compile));
  return {
    foundIn: (words) => patterns().some((pattern) => words.search(pattern) >= 0),
    passagesIn: (words, reach) =>
      patterns()
        .flatMap((pattern) => [...words.matchAll(pattern)])
        .map((match) => passageAround(words, match.index, match[0], reach)),
    takeFrom(words) {
      let count = 0;
      let rest = words;
      for (const pattern of patterns()) {
        // The dash keeps a phrase's neighbours from joining into a new one.
        const shorter = rest.replace(pattern, ' - ');
        if (shorter !== rest) count += 1;
        rest = shorter;
      }
      return { count, rest };
    },
  };
}

export function wordsIn(phrases: readonly string[]): Set<string> {
  return new Set(phrases.join(' ').match(/[a-z]+/g));
}
