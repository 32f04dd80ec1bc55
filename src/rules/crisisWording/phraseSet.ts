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

const translate = (token: string) => SYMBOLS.get(token) ?? `${token.replace('*', '[a-z]*')} `;

/** The words that a phrase can't match without: every part of any one alternative. */
type Needs = (string | Needs)[][];

/** Reads tokens up to the end of the current group. */
function needsOf(tokens: IterableIterator<string>): Needs {
  let parts: Needs[number] = [];
  const alternatives = [parts];
  for (const token of tokens) {
    if (token === ')' || token === ']') break;
    if (token === '|') alternatives.push((parts = []));
    else if (token === '(') parts.push(needsOf(tokens));
    else if (token === '[' || token === '!(') needsOf(tokens);
    else if (/^[a-z0-9]/.test(token)) parts.push(token);
    else if (!SYMBOLS.has(token)) throw new Error(`"${token}" is not phrase notation`);
  }
  return alternatives;
}

type HasWord = (word: string) => boolean;

function lookUpIn(words: string): HasWord {
  const present = new Set(words.split(' '));
  return (word) =>
    word.endsWith('*') ? words.includes(` ${word.slice(0, -1)}`) : present.has(word);
}

const areMet = (needs: Needs, has: HasWord): boolean =>
  needs.some((parts) =>
    parts.every((part) => (typeof part === 'string' ? has(part) : areMet(part, has))),
  );

/** Compiling every phrase would hold up the first message, so each waits for one with its words. */
function compileWhenNeeded(phrase: string): (has: HasWord) => RegExp | undefined {
  const tokens = phrase.match(/[a-z0-9]+\*?|\.\.\.|!\(|\S/g) ?? [];
  const needs = needsOf(tokens.values());
  let pattern: RegExp | undefined;
  return (has) => {
    if (!areMet(needs, has)) return undefined;
    return (pattern ??= new RegExp(` (?:${tokens.map(translate).join('')})`, 'g'));
  };
}

export interface PhraseSet {
  foundIn(words: string): boolean;
  /** What is left once the phrases are taken out. */
  takeFrom(words: string): string;
}

export function phraseSet(phrases: readonly string[]): PhraseSet {
  // Read on first use, to keep the work out of the app's start.
  let compilers: ReturnType<typeof compileWhenNeeded>[] | undefined;
  const patternsFor = (words: string) => {
    const has = lookUpIn(words);
    return (compilers ??= phrases.map(compileWhenNeeded)).flatMap((compile) => compile(has) ?? []);
  };
  return {
    foundIn: (words) => patternsFor(words).some((pattern) => words.search(pattern) >= 0),
    // The dash keeps a phrase's neighbours from joining into a new one.
    takeFrom: (words) =>
      patternsFor(words).reduce((rest, pattern) => rest.replace(pattern, ' - '), words),
  };
}

export function wordsIn(phrases: readonly string[]): Set<string> {
  return new Set(phrases.join(' ').match(/[a-z]+/g));
}
