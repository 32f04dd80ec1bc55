import type { Range } from './ranges';

// Hermes has no Intl.Segmenter. A lower-case letter carries a sentence on, as in: “Why?” you ask.
const SENTENCE_END = /[.?!…]+[”’"')\]]*(?=\s+[^\s\p{Ll}])|[。？！]+[」』”]*/gu;
const ABBREVIATION = /(?:^|\s)(?:Mrs?|Ms|Dr|St|[A-HJ-Z])\.$/;

/** Where each sentence of a paragraph lies, without the spaces between them. */
export function sentencesOf(text: string): Range[] {
  const ends = Array.from(text.matchAll(SENTENCE_END), (end) => end.index + end[0].length).filter(
    (end) => !ABBREVIATION.test(text.slice(Math.max(0, end - 6), end)),
  );
  return [...ends, text.trimEnd().length].flatMap((end, order) => {
    const start = end - text.slice(ends[order - 1] ?? 0, end).trimStart().length;
    return start < end ? [{ start, end }] : [];
  });
}
