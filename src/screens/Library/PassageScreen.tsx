import { useCallback } from 'react';
import { GoneScreen } from '../../components/domain/DeadEnds';
import { Screen } from '../../components/ui/Screen';
import { useStores } from '../../contexts/stores';
import bundledQuotes from '../../data/quotes.json';
import { useContent } from '../../hooks/useContent';
import { useParams } from '../../hooks/useParams';
import { usePlan } from '../../hooks/usePlan';
import type { Book } from '../../rules/library/book';
import { locateExcerpt } from '../../rules/library/excerpts';
import { loadPassage } from '../../services/chapters';
import { NotLoaded, useLoaded } from './loading';
import { LockedPassage } from './LockedPassage';
import { Reader } from './reader/Reader';
import { useBook } from './useBooks';

function OpenPassage({ book }: { book: Book }) {
  const { reference, quoteId } = useParams<'Passage'>();
  const { savedQuotes } = useStores().records;
  const { isLocked } = usePlan();
  const daily = useContent('quotes', bundledQuotes).find(({ id }) => id === quoteId);

  const [passage, attempt] = useLoaded(
    useCallback(async () => {
      const quote = daily ?? (quoteId ? await savedQuotes.find(quoteId) : undefined);
      const found = await loadPassage(book, reference, quote?.text);
      if (!found) return null;
      const { block, ...place } = found;
      const ranges = quote ? locateExcerpt(block.text, quote.text) : [];
      return { ...place, sought: { block, ranges } };
    }, [book, reference, quoteId, daily, savedQuotes]),
  );

  if (passage === null) return <GoneScreen what="passage" />;
  if (!passage) {
    return (
      <Screen>
        <NotLoaded {...attempt} />
      </Screen>
    );
  }
  return isLocked(book) ? (
    <LockedPassage book={book} {...passage} />
  ) : (
    <Reader book={book} {...passage} />
  );
}

export function PassageScreen() {
  const { bookId, reference, quoteId } = useParams<'Passage'>();
  const book = useBook(bookId);
  if (!book) return <GoneScreen what="passage" />;
  return <OpenPassage key={`${bookId}/${reference}/${quoteId}`} book={book} />;
}
