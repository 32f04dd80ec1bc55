import { useCallback, useMemo, useState } from 'react';
import { GoneScreen, LockedScreen } from '../../components/domain/DeadEnds';
import { Screen } from '../../components/ui/Screen';
import { useStores } from '../../contexts/stores';
import { useParams } from '../../hooks/useParams';
import { usePlan } from '../../hooks/usePlan';
import { chapterIndex, chapterLength, type Book, type Chapter } from '../../rules/library/book';
import { blockAt } from '../../rules/library/place';
import { matchesIn, searchTerms } from '../../rules/library/search';
import { loadChapter } from '../../services/chapters';
import { NotLoaded, useLoaded } from './loading';
import { Reader } from './reader/Reader';
import { useBook } from './useBooks';

function OpenChapter({ book, chapter }: { book: Book; chapter: Chapter }) {
  const { at, find = '' } = useParams<'Reader'>();
  const { positions } = useStores().records;
  const [blocks, attempt] = useLoaded(useCallback(() => loadChapter(chapter), [chapter]));

  const [resumeAt] = useState(() => {
    const saved = positions.getState().get(book.id);
    return saved?.chapterId === chapter.id ? Math.min(saved.offset, chapterLength(chapter)) : 0;
  });

  const sought = useMemo(() => {
    const block = blocks && blockAt(blocks, Number(at));
    return block && { block, ranges: matchesIn(block.text, searchTerms(String(find))) };
  }, [blocks, at, find]);

  return blocks ? (
    <Reader {...{ book, chapter, blocks, sought, resumeAt }} />
  ) : (
    <Screen>
      <NotLoaded {...attempt} />
    </Screen>
  );
}

export function ReaderScreen() {
  const { bookId, chapterId, at } = useParams<'Reader'>();
  const { isLocked } = usePlan();
  const book = useBook(bookId);
  const chapter = book?.chapters[chapterIndex(book, chapterId)];
  if (!book || !chapter) return <GoneScreen what="chapter" />;
  if (isLocked(book))
    return <LockedScreen title={book.title} message="This book is part of Hodie Plus." />;
  return <OpenChapter key={`${bookId}/${chapterId}/${at}`} book={book} chapter={chapter} />;
}
