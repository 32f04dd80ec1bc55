import { StyleSheet } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Column } from '../../../components/ui/Layout';
import { useGoBack } from '../../../hooks/useGoBack';
import {
  chapterIndex,
  chapterLength,
  readingTime,
  type Book,
  type Chapter,
} from '../../../rules/library/book';
import { space } from '../../../theme/tokens';
import { BookCard } from '../BookCard';
import { useTurnTo } from './useTurnTo';

interface Props {
  book: Book;
  chapter: Chapter;
  onFinish(): void;
}

export function ChapterEnd({ book, chapter, onFinish }: Props) {
  const turnTo = useTurnTo(book);
  const goBack = useGoBack();
  const index = chapterIndex(book, chapter.id);
  const [previous, next] = [book.chapters[index - 1], book.chapters[index + 1]];

  return (
    <Column gap="md" style={styles.end}>
      {next ? (
        <BookCard
          book={book}
          caption="Next chapter"
          title={next.title}
          detail={readingTime(chapterLength(next))}
          onPress={() => turnTo(next)}
        />
      ) : (
        <BookCard
          book={book}
          caption="The end"
          title="Close the book"
          detail={book.title}
          onPress={() => {
            onFinish();
            goBack();
          }}
        />
      )}
      {previous && (
        <Button
          label="Previous chapter"
          icon="chevron-back"
          kind="text"
          onPress={() => turnTo(previous)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ end: { paddingTop: space.section } });
