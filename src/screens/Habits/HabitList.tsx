import { useNavigation } from '@react-navigation/native';
import { habitIcon } from '../../components/domain/habitIcon';
import { Paged } from '../../components/domain/Paged';
import { EmptyState } from '../../components/ui/EmptyState';
import { Column } from '../../components/ui/Layout';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { useAddHabit, useHabits } from '../../hooks/useHabits';
import { HabitCard } from './HabitCard';

export function HabitList() {
  const navigation = useNavigation();
  const habits = useHabits();
  const addHabit = useAddHabit();
  const kept = habits.filter((habit) => !habit.archived);
  const archived = habits.filter((habit) => habit.archived);

  return (
    <>
      {kept.length === 0 && (
        <EmptyState
          icon="leaf-outline"
          title="Begin with one small thing"
          message="Choose something that you could do even on a hard day."
          action={{ label: 'Start a habit', onPress: addHabit }}
        />
      )}
      <Paged items={kept} first={20}>
        {(shown) => (
          <Column gap="md">
            {shown.map((habit) => (
              <HabitCard key={habit.id} habit={habit} />
            ))}
          </Column>
        )}
      </Paged>
      <Paged items={archived} first={5}>
        {(shown) => (
          <Section title="Archived">
            <RowGroup>
              {shown.map((habit) => (
                <ListRow
                  key={habit.id}
                  icon={habitIcon(habit)}
                  tone="muted"
                  title={habit.name}
                  onPress={() => navigation.navigate('Habit', { id: habit.id })}
                />
              ))}
            </RowGroup>
          </Section>
        )}
      </Paged>
    </>
  );
}
