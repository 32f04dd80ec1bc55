import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Paged } from '../../components/domain/Paged';
import { TaskList } from '../../components/domain/TaskRow';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { Column } from '../../components/ui/Layout';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { useStores } from '../../contexts/stores';
import { useSelect } from '../../hooks/useSelect';
import { useOpenTasks } from '../../hooks/useTasks';
import { useToday } from '../../hooks/useToday';
import { nearestTargetFirst, soonestDueFirst } from '../../rules/planOrder';
import type { Goal } from '../../rules/records/goal';
import { describeStanding, inInbox } from '../../rules/tasks';
import { OPEN_TASKS } from '../../stores/records';
import { space } from '../../theme/tokens';
import { GoalProgress } from './GoalProgress';

function GoalCard({ goal }: { goal: Goal }) {
  const { navigate } = useNavigation();
  const standing = describeStanding(goal, useToday());
  return (
    <Card testID="goal-card" onPress={() => navigate('Goal', { id: goal.id })} style={styles.card}>
      <Column>
        <Text variant="serifHeading">{goal.title}</Text>
        {!!standing && (
          <Text variant="small" color="muted">
            {standing}
          </Text>
        )}
      </Column>
      <GoalProgress goalId={goal.id} />
    </Card>
  );
}

function Inbox() {
  const { navigate } = useNavigation();
  const { tasks, toggle } = useOpenTasks();
  const loose = soonestDueFirst(inInbox(tasks, useSelect(useStores().records.goals)));
  return (
    <Section title="Inbox" action={{ label: 'Add task', onPress: () => navigate('NewTask') }}>
      <TaskList tasks={loose} first={20} onToggle={toggle} />
      {loose.length === 0 && (
        <RowGroup>
          <ListRow
            icon="file-tray-outline"
            tone="muted"
            title="Nothing is waiting"
            detail="Tasks without a goal are kept here"
          />
        </RowGroup>
      )}
    </Section>
  );
}

export function GoalsAndTasks() {
  const { navigate } = useNavigation();
  const { records } = useStores();
  const goals = useSelect(records.goals, (view) => view.all());
  const active = nearestTargetFirst(goals.filter((goal) => goal.status === 'active'));
  const anyEnded = goals.length > active.length;
  const anyDone = useSelect(records.tasks, (view) =>
    view.periods.some((period) => period !== OPEN_TASKS),
  );

  return (
    <>
      {active.length === 0 && (
        <Card>
          <EmptyState
            icon="flag-outline"
            title="Choose a direction"
            message="Name something worth working for, then break it into small tasks."
            action={{ label: 'Set a goal', onPress: () => navigate('NewGoal') }}
          />
        </Card>
      )}
      <Paged items={active} first={10}>
        {(shown) => (
          <Column gap="md">
            {shown.map((goal) => (
              <GoalCard key={goal.id} goal={goal} />
            ))}
          </Column>
        )}
      </Paged>
      <Inbox />
      {(anyDone || anyEnded) && (
        <Section title="Behind you">
          <RowGroup>
            {anyDone && (
              <ListRow
                icon="checkmark-done-outline"
                title="Done tasks"
                onPress={() => navigate('DoneTasks')}
              />
            )}
            {anyEnded && (
              <ListRow
                icon="flag-outline"
                title="Past goals"
                onPress={() => navigate('PastGoals')}
              />
            )}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({ card: { gap: space.lg } });
