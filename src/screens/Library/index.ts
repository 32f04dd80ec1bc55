export { BookScreen as Book } from './BookScreen';
export { LibraryScreen as Library } from './LibraryScreen';
export { PassageScreen as Passage } from './PassageScreen';
export { ReaderScreen as Reader } from './ReaderScreen';
export { SearchScreen as LibrarySearch } from './SearchScreen';
