import { StyleSheet } from 'react-native';
import { Column } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { chapterIndex, type Book, type Chapter } from '../../../rules/library/book';
import { space } from '../../../theme/tokens';

interface Props {
  book: Book;
  chapter: Chapter;
  hint: boolean;
}

export function ChapterTitle({ book, chapter, hint }: Props) {
  return (
    <Column gap="sm" style={styles.title}>
      <Text variant="caption" color="muted">
        Chapter {chapterIndex(book, chapter.id) + 1} of {book.chapters.length}
      </Text>
      <Text variant="title" level={1}>
        {chapter.title}
      </Text>
      {hint && (
        <Text variant="small" color="muted">
          Press a paragraph to highlight it.
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({ title: { paddingTop: space.section, paddingBottom: space.lg } });
