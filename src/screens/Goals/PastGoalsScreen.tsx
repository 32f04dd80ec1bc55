import { useNavigation } from '@react-navigation/native';
import { Paged } from '../../components/domain/Paged';
import { EmptyState } from '../../components/ui/EmptyState';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { useStores } from '../../contexts/stores';
import { useSelect } from '../../hooks/useSelect';
import { useToday } from '../../hooks/useToday';
import { lastEndedFirst } from '../../rules/planOrder';
import { describeStanding } from '../../rules/tasks';
import { ENDINGS } from './endings';

export default function PastGoalsScreen() {
  const { navigate } = useNavigation();
  const today = useToday();
  const goals = useSelect(useStores().records.goals, (view) => view.all());
  const ended = lastEndedFirst(goals.filter((goal) => goal.status !== 'active'));

  return (
    <Screen title="Past goals" subtitle="What you reached, and what you let go.">
      {ended.length === 0 && (
        <EmptyState
          icon="flag-outline"
          title="Nothing here yet"
          message="Goals that you achieve or drop are kept here."
        />
      )}
      <Paged items={ended} first={12}>
        {(shown) => (
          <RowGroup>
            {shown.map((goal) => (
              <ListRow
                key={goal.id}
                {...(goal.status !== 'active' && ENDINGS[goal.status].look)}
                title={goal.title}
                detail={describeStanding(goal, today)}
                onPress={() => navigate('Goal', { id: goal.id })}
              />
            ))}
          </RowGroup>
        )}
      </Paged>
    </Screen>
  );
}
