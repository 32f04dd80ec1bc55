import { useNavigation } from '@react-navigation/native';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useLargeText } from '../../hooks/useLargeText';
import type { Book } from '../../rules/library/book';
import { COLUMN_WIDTH, radius, space } from '../../theme/tokens';
import { BookStatus, useBookStatus } from './BookStatus';
import { Cover } from './cover/Cover';

function ShelvedBook({ book, width }: { book: Book; width: number }) {
  const navigation = useNavigation();
  const status = useBookStatus(book);
  const opens = {
    'aria-label': [book.title, book.author, status.summary, status.locked && 'locked']
      .filter(Boolean)
      .join(', '),
    onPress: () => navigation.navigate('Book', { bookId: book.id }),
  };

  // A cover's lettering can't grow, so large text gets the title in full.
  return useLargeText() ? (
    <Card {...opens} style={styles.card}>
      <Cover book={book} width={96} />
      <Text variant="serifHeading">{book.title}</Text>
      <Text color="muted">{book.author}</Text>
      <BookStatus {...status} />
    </Card>
  ) : (
    <Touchable {...opens} style={[styles.book, { width }]}>
      <Cover book={book} width={width} />
      <BookStatus {...status} />
    </Touchable>
  );
}

export function Shelf({ books }: { books: readonly Book[] }) {
  const column = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const across = column === COLUMN_WIDTH ? 3 : 2;
  const width = Math.floor((column - 2 * space.gutter - (across - 1) * space.lg) / across);
  return (
    <View style={styles.shelf}>
      {books.map((book) => (
        <ShelvedBook key={book.id} book={book} width={width} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, rowGap: space.card },
  book: { gap: space.sm, borderRadius: radius.small },
  card: { width: '100%', gap: space.sm },
});
