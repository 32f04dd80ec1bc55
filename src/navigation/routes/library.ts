import { lazyScreens } from '../lazyScreen';
import type { Routes } from './route';

export type LibraryParams = {
  Library: undefined;
  LibrarySearch: undefined;
  Book: { bookId: string };
  /** Opens at the saved position, or at the character `at` with the words of `find` marked. */
  Reader: { bookId: string; chapterId: string; at?: number | string; find?: string };
  /** `quoteId` names a daily quote or a saved one, whose words are then marked. */
  Passage: { bookId: string; reference: string; quoteId?: string };
};

const screen = lazyScreens(() => import('../../screens/Library'));

export const libraryRoutes: Routes<LibraryParams> = {
  Library: { path: 'library', screen: screen('Library') },
  LibrarySearch: { path: 'library/search', screen: screen('LibrarySearch'), enters: 'fade' },
  Book: { path: 'book/:bookId', screen: screen('Book') },
  Reader: { path: 'book/:bookId/:chapterId', screen: screen('Reader') },
  Passage: { path: 'passage/:bookId/:reference', screen: screen('Passage') },
};
