import { readFileSync } from 'node:fs';
import { bundledBooks } from '../src/data/books';
import { parseChapter } from '../src/services/chapters/markdown';

/** Every bundled chapter, read from its file and parsed as the app parses it. */
export const chapters = bundledBooks.flatMap((book) =>
  book.chapters.map((chapter) => {
    const body = readFileSync(`assets/books/${chapter.file}`, 'utf8');
    return { book, chapter, body, blocks: parseChapter(body, chapter.title) };
  }),
);

export const paragraphs = chapters.flatMap(({ book, chapter, blocks }) =>
  blocks.filter(({ type }) => type === 'paragraph').map((block) => ({ book, chapter, ...block })),
);
