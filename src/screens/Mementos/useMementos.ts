import { useCallback, useMemo } from 'react';
import { useStores } from '../../contexts/stores';
import { useLoadSpan } from '../../hooks/useRecordsIn';
import { useSelect } from '../../hooks/useSelect';
import { useToday } from '../../hooks/useToday';
import { gatherMementos, onThisDayIn, type MementoQuery } from '../../rules/mementos';

/** Give it a `spanIn` that keeps its identity. It loads the history that the answer needs. */
export function useMementos({ spanIn, kind, enough }: MementoQuery) {
  const { records } = useStores();
  const entries = useSelect(records.entries);
  const practice = useSelect(records.practice);
  const savedQuotes = useSelect(records.savedQuotes);
  const goals = useSelect(records.goals, (view) => view.all());
  const found = useMemo(
    () => gatherMementos({ entries, practice, savedQuotes, goals }, { spanIn, kind, enough }),
    [entries, practice, savedQuotes, goals, spanIn, kind, enough],
  );
  useLoadSpan(records.entries, found.unloaded);
  useLoadSpan(records.practice, found.unloaded);
  useLoadSpan(records.savedQuotes, found.unloaded);
  return found;
}

export function useOnThisDay(enough: number) {
  const today = useToday();
  const spanIn = useCallback((year: string) => onThisDayIn(year, today), [today]);
  return useMementos({ spanIn, enough });
}
