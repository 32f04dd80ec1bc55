import { useNavigation } from '@react-navigation/native';
import { TaskList } from '../../components/domain/TaskRow';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Section } from '../../components/ui/Section';
import { useGoalTasks, useOpenTasks } from '../../hooks/useTasks';
import { lastDoneFirst, soonestDueFirst } from '../../rules/planOrder';

export function GoalTasks({ goalId }: { goalId: string }) {
  const { navigate } = useNavigation();
  const { tasks, toggle } = useOpenTasks();
  const open = soonestDueFirst(tasks.filter((task) => task.goalId === goalId));
  const done = lastDoneFirst(useGoalTasks(goalId)?.filter((task) => !open.includes(task)) ?? []);
  const add = { label: 'Add task', onPress: () => navigate('NewTask', { goalId }) };

  return (
    <>
      <Section title="Tasks" action={open.length > 0 ? add : undefined}>
        <TaskList tasks={open} first={20} onToggle={toggle} />
        {open.length === 0 && (
          <RowGroup>
            <ListRow icon="add" title={add.label} onPress={add.onPress} />
          </RowGroup>
        )}
      </Section>
      {done.length > 0 && (
        <Section title="Done">
          <TaskList tasks={done} first={5} onToggle={toggle} />
        </Section>
      )}
    </>
  );
}
