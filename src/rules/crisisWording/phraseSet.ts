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

export interface PhraseSet {
  foundIn(words: string): boolean;
  /** What is left once the phrases are taken out. */
  takeFrom(words: string): string;
}

export function phraseSet(phrases: readonly string[]): PhraseSet {
  // Compiled on first use, to keep the work out of the app's start.
  let compiled: RegExp[] | undefined;
  const patterns = () => (compiled ??= phrases.map(compile));
  return {
    foundIn: (words) => patterns().some((pattern) => words.search(pattern) >= 0),
    // The dash keeps a phrase's neighbours from joining into a new one.
    takeFrom: (words) => patterns().reduce((rest, pattern) => rest.replace(pattern, ' - '), words),
  };
}

export function wordsIn(phrases: readonly string[]): Set<string> {
  return new Set(phrases.join(' ').match(/[a-z]+/g));
}
