import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/ui/Card';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { formatCount } from '../../rules/format';
import {
  citation,
  passageTreatsSuicide,
  readingTime,
  totalLength,
  type Book,
  type Chapter,
} from '../../rules/library/book';
import { BookCard } from './BookCard';
import { CareNote } from './CareNote';
import { MarkedText } from './MarkedText';
import { useReadingStyle, type Sought } from './reader/page';
import { UnlockButton } from './UnlockButton';

interface Props {
  book: Book;
  chapter: Chapter;
  sought: Sought;
}

/** One paragraph of a locked book, and the way to the rest. */
export function LockedPassage({ book, chapter, sought: { block, ranges } }: Props) {
  const navigation = useNavigation();
  return (
    <Screen
      title={citation(book, block.reference)}
      subtitle={book.author}
      footer={<UnlockButton />}
    >
      {passageTreatsSuicide(chapter, block.reference) && <CareNote about="passage" />}
      <Card>
        <Text testID="paragraph" style={useReadingStyle()}>
          <MarkedText text={block.text} found={ranges} />
        </Text>
      </Card>
      <BookCard
        book={book}
        caption="The rest is in Plus"
        title={book.title}
        detail={`${formatCount(book.chapters.length, 'chapter')} · ${readingTime(totalLength(book.chapters))}`}
        onPress={() => navigation.navigate('Book', { bookId: book.id })}
      />
    </Screen>
  );
}
