import { useMemo } from 'react';
import { useStores } from '../../contexts/stores';
import { useHabits } from '../../hooks/useHabits';
import { useSelect } from '../../hooks/useSelect';
import { yearOf, type Day } from '../../rules/days';
import { checkKey } from '../../rules/records/habit';
import { isScheduled } from '../../rules/schedule';

/** The habits that were open on a day when this was first asked, so a tick doesn't remove its row. */
export function useOpenHabits(day: Day) {
  const { checks } = useStores().records;
  const habits = useHabits();
  const loaded = useSelect(checks, (view) => view.isLoaded(yearOf(day)));
  return useMemo(() => {
    if (!loaded) return undefined;
    return habits.filter((habit) => {
      const check = checks.getState().get(checkKey(habit.id, day));
      return !habit.archived && isScheduled(habit, day) && !check?.done && !check?.rest;
    });
  }, [loaded, habits, checks, day]);
}
