import { useNavigation } from '@react-navigation/native';
import { useEffect, useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useStores } from '../contexts/stores';
import type { Day } from '../rules/days';
import { isTicked, statesBetween, Unread, type HabitHistory } from '../rules/habitDays';
import { inOrderMade } from '../rules/planOrder';
import type { Habit } from '../rules/records/habit';
import { usePlan } from './usePlan';
import { useSelect } from './useSelect';
import { useToday } from './useToday';

/** Every habit, archived ones too, oldest first. */
export function useHabits() {
  const habits = useSelect(useStores().records.habits, (view) => view.all());
  return useMemo(() => inOrderMade(habits), [habits]);
}

/** Opens the form, or the paywall when the plan has no room. */
export function useAddHabit() {
  const navigation = useNavigation();
  const habits = useHabits();
  const { ifAllowed } = usePlan();
  return () => ifAllowed({ to: 'addHabit', habits }, () => navigation.navigate('NewHabit'));
}

/** A figure from a habit's checks. It is undefined while the years that it needs are loading. */
export function useHabitFigure<Figure>(
  habit: Habit,
  read: (history: HabitHistory) => Figure | Unread,
): Figure | undefined {
  const { records, activity } = useStores();
  const today = useToday();
  const figure = useSelect(
    records.checks,
    useShallow((checks: HabitHistory['checks']) => read({ habit, today, checks })),
  );
  const wantedYear = figure instanceof Unread && figure.year;
  useEffect(() => {
    // The storage banner reports history that can't be read, and offers Retry.
    if (wantedYear) records.checks.load(wantedYear).catch(activity.logCrash);
  }, [wantedYear, records, activity]);
  return figure instanceof Unread ? undefined : figure;
}

/** A habit's state on a day, and the props that make a `Touchable` its checkbox. */
export function useHabitCheck(habit: Habit, day: Day) {
  const { habits, activity } = useStores();
  const state = useHabitFigure(habit, (history) => statesBetween(history, day, day))?.[0];
  const ticked = isTicked(state);
  return {
    state,
    ticked,
    checkbox: {
      role: 'checkbox',
      'aria-checked': ticked,
      disabled: state === undefined,
      onPress: () => habits.mark(habit.id, day, ticked ? 'open' : 'done').catch(activity.report),
    } as const,
  };
}
