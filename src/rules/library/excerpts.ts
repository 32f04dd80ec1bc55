import type { SavedQuote } from '../records/reading';
import type { Block } from './blocks';
import type { Range } from './ranges';

const OMISSION = ' … ';

/** The chosen sentences as one quote, with an ellipsis where some between them were left out. */
export function excerptOf(paragraph: string, chosen: readonly Range[]): string {
  return chosen
    .map(({ start, end }, order) => {
      const gap = paragraph.slice(chosen[order - 1]?.end ?? start, start);
      return (gap.trim() ? OMISSION : gap) + paragraph.slice(start, end);
    })
    .join('');
}

/** Where an excerpt lies in a paragraph. Empty unless all of it is there. */
export function locateExcerpt(paragraph: string, excerpt: string): Range[] {
  const ranges: Range[] = [];
  for (const part of paragraph.includes(excerpt) ? [excerpt] : excerpt.split(OMISSION)) {
    const start = paragraph.indexOf(part, ranges.at(-1)?.end);
    if (start < 0) return [];
    ranges.push({ start, end: start + part.length });
  }
  return ranges;
}

export const holdsExcerpt = (block: Block, excerpt: string) =>
  block.type === 'paragraph' && locateExcerpt(block.text, excerpt).length > 0;

/** Which of a book's saved quotes come from this paragraph. They are found by their words. */
export const highlightsIn = (block: Block, fromBook: readonly SavedQuote[]) =>
  fromBook.filter(
    ({ passage, text }) => passage?.reference === block.reference && holdsExcerpt(block, text),
  );
