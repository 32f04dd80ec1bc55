import type { Block } from '../../rules/library/blocks';
import type { Book, Chapter } from '../../rules/library/book';
import { holdsExcerpt } from '../../rules/library/excerpts';
import { searchable } from '../../rules/library/search';
import { readChapterFile } from './files';
import { parseChapter } from './markdown';

/** Loads once for each key. A failure is forgotten, so that it can be tried again. */
function loadedOnce<Key extends object, Value>(load: (key: Key) => Promise<Value>) {
  const known = new WeakMap<Key, Promise<Value>>();
  return (key: Key) => {
    const loading =
      known.get(key) ??
      load(key).catch((error: unknown) => {
        known.delete(key);
        throw error;
      });
    known.set(key, loading);
    return loading;
  };
}

export const loadChapter = loadedOnce(async (chapter: Chapter): Promise<readonly Block[]> => {
  const body = 'body' in chapter ? chapter.body : await readChapterFile(chapter.file);
  return parseChapter(body, chapter.title);
});

async function loadBlocks(chapters: readonly Chapter[]) {
  const loaded = chapters.map(async (chapter) =>
    (await loadChapter(chapter)).map((block) => ({ chapter, block })),
  );
  return (await Promise.all(loaded)).flat();
}

const indexBook = loadedOnce(async (book: Book) =>
  (await loadBlocks(book.chapters)).map(({ chapter, block }) => searchable(book, chapter, block)),
);

/** A book at a time, so that frames and keystrokes get their turn in between. */
export async function loadSearchIndex(books: readonly Book[]) {
  const indexes = [];
  for (const book of books) indexes.push(await indexBook(book));
  return indexes.flat();
}

/** The passage's paragraph that holds the excerpt, or else its first. Null if there is none. */
export async function loadPassage(book: Book, reference: string, excerpt?: string) {
  const possible = book.chapters.filter(
    (chapter) => 'body' in chapter || chapter.references.includes(reference),
  );
  const paragraphs = (await loadBlocks(possible)).filter(
    ({ block }) => block.type === 'paragraph' && block.reference === reference,
  );
  const found =
    paragraphs.find(({ block }) => excerpt && holdsExcerpt(block, excerpt)) ?? paragraphs[0];
  return found ? { ...found, blocks: await loadChapter(found.chapter) } : null;
}
