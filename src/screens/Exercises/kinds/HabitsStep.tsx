import { HabitCheckRow } from '../../../components/domain/HabitCheckRow';
import { Loading } from '../../../components/ui/EmptyState';
import { ListRow, RowGroup } from '../../../components/ui/ListRow';
import type { Day } from '../../../rules/days';
import { useOpenHabits } from '../useOpenHabits';

export function HabitsStep({ day }: { day: Day }) {
  const habits = useOpenHabits(day);
  if (!habits) return <Loading />;
  return (
    <RowGroup>
      {habits.map((habit) => (
        <HabitCheckRow key={habit.id} habit={habit} day={day} />
      ))}
      {habits.length === 0 && <ListRow icon="checkmark" title="Nothing is left open" />}
    </RowGroup>
  );
}
