import { useHabitCheck, useHabitFigure } from '../../hooks/useHabits';
import type { Day } from '../../rules/days';
import type { Habit } from '../../rules/records/habit';
import { currentStreak, describeStreak } from '../../rules/streak';
import { CheckMark } from '../ui/CheckMark';
import { ListRow } from '../ui/ListRow';
import { habitIcon } from './habitIcon';

/** A row for a `RowGroup` that ticks a habit on a day, and shows its streak. */
export function HabitCheckRow({ habit, day }: { habit: Habit; day: Day }) {
  const { state, ticked, checkbox } = useHabitCheck(habit, day);
  const streak = describeStreak(useHabitFigure(habit, currentStreak));
  const resting = state === 'rest';
  return (
    <ListRow
      {...checkbox}
      testID="habit-check"
      icon={habitIcon(habit)}
      tone={resting ? 'muted' : 'accent'}
      title={habit.name}
      detail={resting ? `Rest day · ${streak}` : streak}
      trailing={<CheckMark checked={ticked} />}
    />
  );
}
