import { useNavigation } from '@react-navigation/native';
import { useStores } from '../../contexts/stores';
import { useSelect } from '../../hooks/useSelect';
import { bookToContinue, chapterLength, readingTime, timeLeft } from '../../rules/library/book';
import { BookCard } from './BookCard';
import { useUnlockedBooks } from './useBooks';

/** The way back into the book that was read last, or for a new reader, into the first one. */
export function ContinueCard() {
  const navigation = useNavigation();
  const books = useUnlockedBooks();
  const positions = useSelect(useStores().records.positions, (view) => view.all());

  const begun = bookToContinue(books, positions);
  const book = begun?.book ?? (positions.length === 0 ? books[0] : undefined);
  const chapter = begun?.progress.chapter ?? book?.chapters[0];
  if (!book || !chapter) return null;
  const time = begun ? timeLeft(begun.progress.leftInChapter) : readingTime(chapterLength(chapter));

  return (
    <BookCard
      book={book}
      caption={begun ? 'Continue reading' : 'Start here'}
      title={chapter.title}
      detail={`${book.title} · ${time}`}
      onPress={() => navigation.navigate('Reader', { bookId: book.id, chapterId: chapter.id })}
    />
  );
}
