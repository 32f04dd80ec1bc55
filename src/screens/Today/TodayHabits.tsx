import { useNavigation } from '@react-navigation/native';
import { HabitCheckRow } from '../../components/domain/HabitCheckRow';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { useAddHabit, useHabits } from '../../hooks/useHabits';
import { useToday } from '../../hooks/useToday';
import { isScheduled } from '../../rules/schedule';

export function TodayHabits() {
  const navigation = useNavigation();
  const today = useToday();
  const habits = useHabits();
  const addHabit = useAddHabit();
  const kept = habits.filter((habit) => !habit.archived);
  const due = kept.filter((habit) => isScheduled(habit, today));
  const openAll = () =>
    navigation.navigate('Tabs', { screen: 'Plan', params: { section: 'habits' } });

  if (kept.length === 0) {
    return (
      <Section title="Habits">
        <RowGroup>
          <ListRow
            icon="add"
            title={habits.length === 0 ? 'Add your first habit' : 'Add a habit'}
            detail="One small thing, done often"
            onPress={addHabit}
          />
        </RowGroup>
      </Section>
    );
  }

  return (
    <Section title="Habits" action={{ label: 'All habits', onPress: openAll }}>
      <RowGroup>
        {due.map((habit) => (
          <HabitCheckRow key={habit.id} habit={habit} day={today} />
        ))}
        {due.length === 0 && (
          <ListRow icon="cafe-outline" tone="muted" title="No habits are due today" />
        )}
      </RowGroup>
    </Section>
  );
}
