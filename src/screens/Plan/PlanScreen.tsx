import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { Button } from '../../components/ui/Button';
import { TabScreen } from '../../components/ui/Screen';
import { Segmented } from '../../components/ui/Segmented';
import { useAddHabit } from '../../hooks/useHabits';
import { GoalsAndTasks } from '../Goals/GoalsAndTasks';
import { HabitList } from '../Habits/HabitList';

const SECTIONS = [
  { value: 'habits', label: 'Habits' },
  { value: 'goals', label: 'Goals & Tasks' },
];

export default function PlanScreen() {
  const navigation = useNavigation();
  const { section } = useRoute().params as { section: string };
  const addHabit = useAddHabit();
  const onGoals = section === 'goals';

  return (
    <TabScreen
      title="Plan"
      subtitle={
        onGoals ? 'Where you are going, and the next step.' : 'What you do often, you become.'
      }
      actions={
        <Button
          label={onGoals ? 'Add goal' : 'Add habit'}
          icon="add"
          iconOnly
          kind="filled"
          onPress={onGoals ? () => navigation.navigate('NewGoal') : addHabit}
        />
      }
    >
      <Segmented
        label="Section"
        options={SECTIONS}
        value={onGoals ? 'goals' : 'habits'}
        onChange={(chosen) => navigation.dispatch(CommonActions.setParams({ section: chosen }))}
      />
      {onGoals ? <GoalsAndTasks /> : <HabitList />}
    </TabScreen>
  );
}
