import { StyleSheet } from 'react-native';
import { LockMark } from '../../components/domain/LockMark';
import { Column, Row } from '../../components/ui/Layout';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { usePlan } from '../../hooks/usePlan';
import { describeProgress, readingTime, totalLength, type Book } from '../../rules/library/book';
import { useProgress } from './useBooks';

export function useBookStatus(book: Book) {
  const progress = useProgress(book);
  return {
    progress,
    locked: usePlan().isLocked(book),
    summary: progress ? describeProgress(progress) : readingTime(totalLength(book.chapters)),
  };
}

/** How long a book is or how much of it is read, and its lock. */
export function BookStatus({ progress, locked, summary }: ReturnType<typeof useBookStatus>) {
  return (
    <Row gap="md" style={styles.status}>
      <Column fill gap="xs">
        <Text variant="small" color="muted">
          {summary}
        </Text>
        {progress && <ProgressBar label="Read so far" share={progress.share} />}
      </Column>
      {locked && <LockMark />}
    </Row>
  );
}

// As tall without the lock as with it, so that neighbours line up.
const styles = StyleSheet.create({ status: { minHeight: 30 } });
