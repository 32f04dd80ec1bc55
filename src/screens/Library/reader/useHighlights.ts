import { useCallback, useMemo, useState } from 'react';
import { useStores } from '../../../contexts/stores';
import { useTheme } from '../../../contexts/theme';
import { useSelect } from '../../../hooks/useSelect';
import type { Block } from '../../../rules/library/blocks';
import type { Book } from '../../../rules/library/book';
import { tapHaptic } from '../../../services/tapHaptic';

/** The quotes saved from a book, and the paragraph whose sentences are on offer. */
export function useHighlights(book: Book) {
  const { records, activity } = useStores();
  const { hapticsOn } = useTheme();
  const saved = useSelect(records.savedQuotes, (view) => view.all());
  const [picked, setPicked] = useState<Block>();

  return {
    highlights: useMemo(
      () => saved.filter(({ passage }) => passage?.bookId === book.id),
      [saved, book],
    ),
    picked,
    onPick: useCallback(
      (block: Block) => {
        if (hapticsOn) tapHaptic().catch(activity.logCrash);
        setPicked(block);
      },
      [hapticsOn, activity],
    ),
    putDown: () => setPicked(undefined),
  };
}
