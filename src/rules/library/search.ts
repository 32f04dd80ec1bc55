import { foldForSearch, preview } from '../text';
import type { Block } from './blocks';
import { passageTreatsSuicide, type Book, type Chapter } from './book';
import type { Range } from './ranges';

export interface Searchable {
  book: Book;
  chapter: Chapter;
  block: Block;
  folded: string;
  treatsSuicide: boolean;
}

const SNIPPET_LENGTH = 150;
const SNIPPET_LEAD = 50;
const BROKEN_WORD = /[,.;:]? \S{0,20}…$/;
const LATIN_WORD = /[a-z0-9]/;

export const searchable = (book: Book, chapter: Chapter, block: Block): Searchable => ({
  book,
  chapter,
  block,
  folded: foldForSearch(block.text),
  treatsSuicide: passageTreatsSuicide(chapter, block.reference),
});

export const searchTerms = (query: string) =>
  foldForSearch(query)
    .split(/[\s"]+/)
    .filter(Boolean);

// "anger" finds "angered" but not "danger". Scripts without spaces match anywhere.
function nextMatch(folded: string, term: string, from = 0): number {
  let at = folded.indexOf(term, from);
  while (at > 0 && LATIN_WORD.test(folded.charAt(at - 1)) && LATIN_WORD.test(term.charAt(0)))
    at = folded.indexOf(term, at + 1);
  return at;
}

/** The blocks that hold every term: the exact phrase first, and passages on suicide last. */
export function searchLibrary(index: readonly Searchable[], terms: readonly string[]) {
  if (terms.length === 0) return [];
  const phrase = terms.join(' ');
  const ranks: Searchable[][] = [[], [], [], []];
  for (const entry of index) {
    if (!terms.every((term) => nextMatch(entry.folded, term) >= 0)) continue;
    const scattered = nextMatch(entry.folded, phrase) < 0;
    ranks[2 * Number(entry.treatsSuicide) + Number(scattered)]?.push(entry);
  }
  return ranks.flat();
}

/** For each place in the folded text, the place in the text that it came from. */
function unfoldedPlaces(text: string): number[] {
  const places: number[] = [];
  let at = 0;
  for (const character of text) {
    const length = character < '\u0080' ? 1 : foldForSearch(character).length;
    for (let count = 0; count < length; count++) places.push(at);
    at += character.length;
  }
  return places;
}

/** Where the terms are in a text, in order. The whole phrase, if it is there, stands for them. */
export function matchesIn(text: string, terms: readonly string[]): Range[] {
  if (terms.length === 0) return [];
  const [folded, places, phrase] = [foldForSearch(text), unfoldedPlaces(text), terms.join(' ')];
  const ranges: Range[] = [];
  for (const term of nextMatch(folded, phrase) < 0 ? terms : [phrase]) {
    for (let at = nextMatch(folded, term); at >= 0; at = nextMatch(folded, term, at + term.length))
      ranges.push({ start: places[at] ?? 0, end: places[at + term.length] ?? text.length });
  }
  return ranges.sort((a, b) => a.start - b.start);
}

/** A few lines of the text, from a little before its first match. */
export function snippetOf(text: string, terms: readonly string[]): string {
  const first = matchesIn(text, terms)[0]?.start ?? 0;
  const fromStart = first <= SNIPPET_LEAD || text.length <= SNIPPET_LENGTH;
  const start = Math.min(text.indexOf(' ', first - SNIPPET_LEAD) + 1 || first, first);
  const rest = fromStart ? text : `…${text.slice(start)}`;
  const lines = preview(rest, SNIPPET_LENGTH);
  return rest.length > SNIPPET_LENGTH ? lines.replace(BROKEN_WORD, '…') : lines;
}
