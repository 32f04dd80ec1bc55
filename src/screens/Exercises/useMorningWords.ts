import { useStores } from '../../contexts/stores';
import { useRecordsIn } from '../../hooks/useRecordsIn';
import { useSelect } from '../../hooks/useSelect';
import type { Day } from '../../rules/days';
import { routineEntry } from '../../rules/routines';
import { bodyOf } from '../../rules/sittingEntry';

/** What a day's morning routine holds now, finished or not. Undefined until that day is loaded. */
export function useMorningWords(day: Day) {
  const { records, exercises } = useStores();
  const entries = useRecordsIn(records.entries, { from: day, to: day });
  const unfinished = useSelect(exercises.sittings, (view) =>
    view.all().find((sitting) => sitting.exerciseId === 'morning' && sitting.day === day),
  );
  if (!entries) return undefined;
  return routineEntry(entries, 'morning', day)?.body ?? (unfinished ? bodyOf(unfinished) : '');
}
