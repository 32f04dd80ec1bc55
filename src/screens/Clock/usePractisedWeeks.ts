import { useDeferredValue, useMemo } from 'react';
import { useStores } from '../../contexts/stores';
import { useLoadSpan } from '../../hooks/useRecordsIn';
import { useSelect } from '../../hooks/useSelect';
import type { Day } from '../../rules/days';
import { recordsIn, type Span } from '../../rules/history';
import { practisedWeeks } from '../../rules/practisedWeeks';

/** Undefined until the span is loaded, and on the first paint, which a long history would hold up. */
export function usePractisedWeeks(birthDate: Day, { from, to }: Span) {
  const { records } = useStores();
  const entryView = useSelect(records.entries);
  const logView = useSelect(records.practice);
  const painted = useDeferredValue(true, false);
  useLoadSpan(records.entries, { from, to });
  useLoadSpan(records.practice, { from, to });

  return useMemo(() => {
    if (!painted) return undefined;
    const entries = recordsIn(entryView, { from, to });
    const logs = recordsIn(logView, { from, to });
    return entries && logs && practisedWeeks(birthDate, entries, logs);
  }, [painted, birthDate, entryView, logView, from, to]);
}
