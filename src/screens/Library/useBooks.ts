import { useMemo } from 'react';
import { useStores } from '../../contexts/stores';
import { bundledBooks } from '../../data/books';
import { useContent } from '../../hooks/useContent';
import { usePlan } from '../../hooks/usePlan';
import { useSelect } from '../../hooks/useSelect';
import { progressIn, type Book } from '../../rules/library/book';
import { unlocked } from '../../rules/limits';

export const useBooks = (): readonly Book[] => useContent('books', bundledBooks);

export const useBook = (bookId: string) => useBooks().find(({ id }) => id === bookId);

export function useUnlockedBooks() {
  const books = useBooks();
  const { paid } = usePlan();
  return useMemo(() => unlocked(paid, books), [paid, books]);
}

export function useProgress(book: Book) {
  const position = useSelect(useStores().records.positions, (view) => view.get(book.id));
  return progressIn(book, position);
}
