import { lazyScreen } from '../lazyScreen';
import type { Routes } from './route';

export type LibraryParams = {
  Library: undefined;
  Passage: { bookId: string; reference: string; quoteId?: string };
};

export const libraryRoutes: Routes<LibraryParams> = {
  Library: {
    path: 'library',
    screen: lazyScreen(() => import('../../screens/Library/LibraryScreen')),
  },
  Passage: {
    path: 'passage/:bookId/:reference',
    screen: lazyScreen(() => import('../../screens/Library/PassageScreen')),
  },
};
