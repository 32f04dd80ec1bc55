import { useMemo } from 'react';
import { useStores } from '../../contexts/stores';
import { useRecordsIn } from '../../hooks/useRecordsIn';
import type { Span } from '../../rules/history';
import { moodsByDay } from '../../rules/insights';

/** Undefined until the span's entries are loaded. */
export function useDayMoods(span: Span) {
  const entries = useRecordsIn(useStores().records.entries, span);
  return useMemo(() => entries && moodsByDay(entries), [entries]);
}
