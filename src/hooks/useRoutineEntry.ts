import { useStores } from '../contexts/stores';
import { monthOf } from '../rules/days';
import { routineEntry, type RoutineId } from '../rules/routines';
import { useSelect } from './useSelect';
import { useToday } from './useToday';

/** The entry that a routine became today, once it is done. */
export function useRoutineEntry(id: RoutineId) {
  const today = useToday();
  return useSelect(useStores().records.entries, (view) =>
    routineEntry(view.inPeriod(monthOf(today)), id, today),
  );
}
