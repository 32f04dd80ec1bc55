import { useNavigation } from '@react-navigation/native';
import { TaskList } from '../../components/domain/TaskRow';
import { Section } from '../../components/ui/Section';
import { useOpenTasks } from '../../hooks/useTasks';
import { useToday } from '../../hooks/useToday';
import { dueByToday } from '../../rules/tasks';

const OVERDUE_SHOWN = 5;
const MOST_SHOWN = 20;

export function TasksDue() {
  const navigation = useNavigation();
  const today = useToday();
  const { tasks, toggle } = useOpenTasks();
  const due = dueByToday(tasks, today);
  if (due.length === 0) return null;

  const todays = due.filter((task) => task.dueDate === today).length;
  const openAll = () =>
    navigation.navigate('Tabs', { screen: 'Plan', params: { section: 'goals' } });
  return (
    <Section title="Tasks due" action={{ label: 'All tasks', onPress: openAll }}>
      <TaskList
        tasks={due}
        first={Math.min(todays + OVERDUE_SHOWN, MOST_SHOWN)}
        onToggle={toggle}
        namesGoal
      />
    </Section>
  );
}
