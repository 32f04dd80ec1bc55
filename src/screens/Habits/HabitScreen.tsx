import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { GoneScreen } from '../../components/domain/DeadEnds';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Screen } from '../../components/ui/Screen';
import { WaitingScreen } from '../../components/ui/WaitingScreen';
import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { useGoBack } from '../../hooks/useGoBack';
import { useHabits } from '../../hooks/useHabits';
import { useParams } from '../../hooks/useParams';
import { usePlan } from '../../hooks/usePlan';
import { useSelect } from '../../hooks/useSelect';
import { formatClockTime } from '../../rules/format';
import type { Habit } from '../../rules/records/habit';
import { describeWeekdays } from '../../rules/schedule';
import { CompletionChart } from './CompletionChart';
import { HabitCalendar } from './HabitCalendar';
import { HabitFigures } from './HabitFigures';

function HabitDetail({ habit, onDelete }: { habit: Habit; onDelete(): void }) {
  const { id, name, archived, reminderTime } = habit;
  const navigation = useNavigation();
  const { habits, notices } = useStores();
  const { ifAllowed } = usePlan();
  const all = useHabits();
  const goBack = useGoBack();
  const weekdays = describeWeekdays(habit.days, useFirstWeekday());
  const [asking, setAsking] = useState(false);

  const unarchive = useAction(() => habits.unarchive(id));
  const archive = useAction(async () => {
    if ((await habits.archive(id)) === 'saved') notices.show('Habit archived');
    goBack();
  });

  return (
    <Screen
      title={name}
      subtitle={reminderTime ? `${weekdays} at ${formatClockTime(reminderTime)}` : weekdays}
      actions={
        <Button
          label="Edit habit"
          icon="create-outline"
          iconOnly
          onPress={() => navigation.navigate('EditHabit', { id })}
        />
      }
    >
      {archived && (
        <Banner
          tone="accent"
          icon="archive-outline"
          message="This habit is archived. Its history is kept, and no day counts against it."
          action={{
            label: 'Unarchive',
            onPress: () => ifAllowed({ to: 'addHabit', habits: all }, unarchive.run),
          }}
        />
      )}
      <HabitFigures habit={habit} />
      <HabitCalendar habit={habit} />
      <CompletionChart habit={habit} />
      <RowGroup>
        {!archived && (
          <ListRow
            icon="archive-outline"
            title="Archive habit"
            detail="Set it aside and keep its history"
            trailing={false}
            onPress={archive.run}
          />
        )}
        <ListRow
          icon="trash-outline"
          tone="danger"
          title="Delete habit"
          trailing={false}
          onPress={() => setAsking(true)}
        />
      </RowGroup>
      <ConfirmDialog
        visible={asking}
        title="Delete this habit?"
        message={`"${name}" and every day that you marked will be deleted. This can't be undone.`}
        confirmLabel="Delete"
        danger
        onConfirm={onDelete}
        onCancel={() => setAsking(false)}
      />
    </Screen>
  );
}

export default function HabitScreen() {
  const { id } = useParams<'Habit'>();
  const { records, habits } = useStores();
  const goBack = useGoBack();
  const habit = useSelect(records.habits, (view) => view.get(id));
  const remove = useAction(() => habits.remove(id).then(goBack));

  if (remove.busy) return <WaitingScreen label="Deleting" />;
  if (!habit) return <GoneScreen what="habit" />;
  return <HabitDetail key={id} habit={habit} onDelete={remove.run} />;
}
