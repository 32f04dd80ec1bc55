import { foldForSearch, preview, splitText } from '../text';

const EXCERPT_LENGTH = 160;
const LEAD_IN = 24;

// Folding changes lengths, so a place in the folded text is found in the written one by halving.
function unfoldedPlace(text: string, foldedPlace: number): number {
  let [low, high] = [0, text.length];
  while (low < high) {
    const middle = Math.ceil((low + high) / 2);
    if (foldForSearch(text.slice(0, middle)).length <= foldedPlace) low = middle;
    else high = middle - 1;
  }
  return low;
}

/** The text in three parts, of which the middle one is the first of `words` that it holds. */
export function splitAtMatch(text: string, words: readonly string[]): [string, string, string] {
  const folded = words.length > 0 ? foldForSearch(text) : '';
  const word = words.find((each) => folded.includes(each));
  if (!word) return ['', '', text];
  const start = unfoldedPlace(text, folded.indexOf(word));
  const end = unfoldedPlace(text, folded.indexOf(word) + word.length);
  return [text.slice(0, start), text.slice(start, end), text.slice(end)];
}

/** A few lines of a body: its opening, or the place where a search found it. */
export function excerpt(body: string, words: readonly string[]): string {
  const [before, ...rest] = splitAtMatch(body, words);
  if (before.length <= LEAD_IN) return preview(body, EXCERPT_LENGTH);
  const leadIn = /\s([^]*)/.exec(before.slice(-LEAD_IN))?.[1] ?? splitText(before, LEAD_IN).pop();
  return `…${preview([leadIn, ...rest].join(''), EXCERPT_LENGTH)}`;
}
