import type { PackBook } from '../../../contract/content/book';
import type { ReadingPosition } from '../records/reading';

interface BundledChapter {
  id: string;
  title: string;
  /** Its path under assets/books. */
  file: string;
  /** The file's length in characters. */
  length: number;
  references: readonly string[];
  /** The references that treat suicide. */
  onSuicide: readonly string[];
}

export interface BundledBook extends Omit<PackBook, 'chapters'> {
  /** The title as a citation has it. */
  citedAs: string;
  chapters: readonly BundledChapter[];
}

export type Book = BundledBook | PackBook;
export type Chapter = Book['chapters'][number];

// About 220 words.
const CHARACTERS_A_MINUTE = 1200;

export const isBundled = (book: Book): book is BundledBook => 'citedAs' in book;

export const chapterLength = (chapter: Chapter) =>
  'body' in chapter ? chapter.body.length : chapter.length;

export const totalLength = (chapters: readonly Chapter[]) =>
  chapters.reduce((sum, chapter) => sum + chapterLength(chapter), 0);

/** Counted from 0, and -1 where the book has no such chapter. */
export const chapterIndex = (book: Book, chapterId: string | undefined) =>
  book.chapters.findIndex(({ id }) => id === chapterId);

export const chapterTreatsSuicide = (chapter: Chapter) =>
  'body' in chapter ? chapter.treatsSuicide : chapter.onSuicide.length > 0;

/** A pack marks only whole chapters, so there every passage of a marked one counts. */
export const passageTreatsSuicide = (chapter: Chapter, reference: string) =>
  'body' in chapter ? chapter.treatsSuicide : chapter.onSuicide.includes(reference);

/** "Meditations 4.3", or "On Anger, Preface" where the reference is not a number. */
export function citation(book: Book, reference: string) {
  const title = isBundled(book) ? book.citedAs : book.title;
  return /^\d/.test(reference) ? `${title} ${reference}` : `${title}, ${reference}`;
}

export function readingTime(characters: number) {
  const total = Math.max(1, Math.round(characters / CHARACTERS_A_MINUTE));
  const [hours, minutes] = [Math.floor(total / 60), total % 60];
  return [hours && `${hours} h`, minutes && `${minutes} min`].filter(Boolean).join(' ');
}

export const timeLeft = (characters: number) =>
  characters > 0 ? `${readingTime(characters)} left` : 'End of chapter';

export interface Progress {
  chapter: Chapter;
  leftInChapter: number;
  /** From 0 to 1, which it reaches only at the end of the last chapter. */
  share: number;
}

/** Undefined for a book not yet begun, or one whose new edition has lost the chapter. */
export function progressIn(
  book: Book,
  position: ReadingPosition | undefined,
): Progress | undefined {
  const index = chapterIndex(book, position?.chapterId);
  const chapter = book.chapters[index];
  if (!position || !chapter) return undefined;
  const leftInChapter = Math.max(0, chapterLength(chapter) - position.offset);
  const read = totalLength(book.chapters.slice(0, index + 1)) - leftInChapter;
  return { chapter, leftInChapter, share: read / totalLength(book.chapters) };
}

export function describeProgress({ share }: Progress) {
  if (share === 1) return 'Finished';
  return share < 0.01 ? 'Just begun' : `${Math.floor(share * 100)}% read`;
}

/** The unfinished book that was read last. */
export function bookToContinue(books: readonly Book[], positions: readonly ReadingPosition[]) {
  const newestFirst = [...positions].sort((a, b) => (a.updatedAt < b.updatedAt ? 1 : -1));
  for (const position of newestFirst) {
    const book = books.find(({ id }) => id === position.bookId);
    const progress = book && progressIn(book, position);
    if (book && progress && progress.share < 1) return { book, progress };
  }
  return undefined;
}
