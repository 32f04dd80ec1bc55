import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { GoneScreen } from '../../components/domain/DeadEnds';
import { Button } from '../../components/ui/Button';
import { Badge } from '../../components/ui/Chip';
import { Column, Row } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import { useParams } from '../../hooks/useParams';
import { usePlan } from '../../hooks/usePlan';
import { formatCount } from '../../rules/format';
import {
  describeProgress,
  readingTime,
  totalLength,
  type Book,
  type Chapter,
} from '../../rules/library/book';
import { space } from '../../theme/tokens';
import { BookCredit } from './BookCredit';
import { ChapterList } from './ChapterList';
import { Cover } from './cover/Cover';
import { UnlockButton } from './UnlockButton';
import { useBook, useProgress } from './useBooks';

function BookPage({ book }: { book: Book }) {
  const navigation = useNavigation();
  const { records } = useStores();
  const plan = usePlan();
  const locked = plan.isLocked(book);
  const progress = useProgress(book);
  const finished = progress?.share === 1;
  const current = finished ? undefined : progress?.chapter;

  const open = (chapter: Chapter) =>
    plan.ifAllowed({ to: 'open', item: book }, () =>
      navigation.navigate('Reader', { bookId: book.id, chapterId: chapter.id }),
    );

  const read = useAction(async () => {
    const chapter = current ?? book.chapters[0];
    if (!chapter) return;
    if (finished)
      await records.positions.put({ bookId: book.id, chapterId: chapter.id, offset: 0 });
    open(chapter);
  });
  const beginLabel = finished ? 'Read again' : 'Start reading';

  return (
    <Screen
      footer={
        locked ? (
          <UnlockButton />
        ) : (
          <Button
            label={current ? 'Continue reading' : beginLabel}
            size="large"
            onPress={read.run}
          />
        )
      }
    >
      <Column gap="xs" style={styles.head}>
        <Cover book={book} width={156} />
        <Text variant="title" level={1} centered style={styles.title}>
          {book.title}
        </Text>
        <Text color="muted" centered>
          {book.author}
        </Text>
        <Row wrap style={styles.facts}>
          <Badge tone="muted" label={formatCount(book.chapters.length, 'chapter')} />
          <Badge tone="muted" label={readingTime(totalLength(book.chapters))} />
          {progress && <Badge label={describeProgress(progress)} />}
        </Row>
      </Column>
      <Text variant="reading">{book.introduction}</Text>
      <Section title="Chapters">
        <ChapterList book={book} current={current} locked={locked} onOpen={open} />
      </Section>
      <BookCredit book={book} />
    </Screen>
  );
}

export function BookScreen() {
  const book = useBook(useParams<'Book'>().bookId);
  return book ? <BookPage book={book} /> : <GoneScreen what="book" />;
}

const styles = StyleSheet.create({
  head: { alignItems: 'center', paddingTop: space.xs },
  title: { marginTop: space.card, maxWidth: '100%' },
  facts: { justifyContent: 'center', marginVertical: space.sm, maxWidth: '100%' },
});
