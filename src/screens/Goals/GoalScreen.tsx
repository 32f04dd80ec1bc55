import { useNavigation } from '@react-navigation/native';
import { GoneScreen } from '../../components/domain/DeadEnds';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Layout';
import { Screen } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { WaitingScreen } from '../../components/ui/WaitingScreen';
import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import { useGoBack } from '../../hooks/useGoBack';
import { useParams } from '../../hooks/useParams';
import { useSelect } from '../../hooks/useSelect';
import { useToday } from '../../hooks/useToday';
import { describeStanding } from '../../rules/tasks';
import type { FateOfTasks } from '../../stores/goals';
import { EndedBanner, GoalActions } from './GoalActions';
import { GoalProgress } from './GoalProgress';
import { GoalTasks } from './GoalTasks';

export default function GoalScreen() {
  const { id } = useParams<'Goal'>();
  const { navigate } = useNavigation();
  const { records, goals } = useStores();
  const today = useToday();
  const goBack = useGoBack();
  const goal = useSelect(records.goals, (view) => view.get(id));
  const remove = useAction((fate: FateOfTasks) => goals.remove(id, fate).then(goBack));

  if (remove.busy) return <WaitingScreen label="Deleting" />;
  if (!goal) return <GoneScreen what="goal" />;

  return (
    <Screen
      title={goal.title}
      subtitle={describeStanding(goal, today)}
      actions={
        <Button
          label="Edit goal"
          icon="create-outline"
          iconOnly
          onPress={() => navigate('EditGoal', { id })}
        />
      }
    >
      {goal.status !== 'active' && <EndedBanner id={id} status={goal.status} />}
      <Card>
        <Column gap="lg">
          {!!goal.why && <Text variant="aside">{goal.why}</Text>}
          <GoalProgress goalId={id} />
        </Column>
      </Card>
      <GoalTasks goalId={id} />
      <GoalActions goal={goal} onDelete={remove.run} />
    </Screen>
  );
}
