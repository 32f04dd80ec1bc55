import { BookScreen } from './BookScreen';
import { LibraryScreen } from './LibraryScreen';
import { PassageScreen } from './PassageScreen';
import { ReaderScreen } from './ReaderScreen';
import { SearchScreen } from './SearchScreen';

export const screens = {
  Library: LibraryScreen,
  LibrarySearch: SearchScreen,
  Book: BookScreen,
  Reader: ReaderScreen,
  Passage: PassageScreen,
};
