import { Asset } from 'expo-asset';
import type { Block } from '../../rules/library/blocks';
import type { Book, Chapter } from '../../rules/library/book';
import { holdsExcerpt } from '../../rules/library/excerpts';
import { searchable } from '../../rules/library/search';
import { parseChapter } from './markdown';
import { readAsset } from './readAsset';

const files = require.context('../../../assets/books', true, /\.md$/);

/** Loads once for each key. A failure is forgotten, so that it can be tried again. */
function remembered<Key extends object, Value>(load: (key: Key) => Promise<Value>) {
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

export const loadChapter = remembered(async (chapter: Chapter): Promise<readonly Block[]> => {
  const body =
    'body' in chapter
      ? chapter.body
      : await readAsset(Asset.fromModule(files(`./${chapter.file}`)));
  return parseChapter(body, chapter.title);
});

async function loadBlocks(chapters: readonly Chapter[]) {
  const loaded = chapters.map(async (chapter) =>
    (await loadChapter(chapter)).map((block) => ({ chapter, block })),
  );
  return (await Promise.all(loaded)).flat();
}

export const loadSearchIndex = remembered(async (book: Book) =>
  (await loadBlocks(book.chapters)).map(({ chapter, block }) => searchable(book, chapter, block)),
);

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
