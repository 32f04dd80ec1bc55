import type { BundledBook } from '../rules/library/book';
import books from './books.json';

const listed = (references: string) => references.split(' ').filter(Boolean);

/** What the library shows before any chapter is read. The text itself is in assets/books. */
export const bundledBooks: readonly BundledBook[] = books.map((book) => ({
  ...book,
  chapters: book.chapters.map((chapter) => ({
    ...chapter,
    file: `${book.id}/${chapter.id}.md`,
    references: listed(chapter.references),
    onSuicide: listed(chapter.onSuicide),
  })),
}));
