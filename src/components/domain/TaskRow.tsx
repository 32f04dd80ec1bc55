import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { View } from 'react-native';
import { useStores } from '../../contexts/stores';
import { themedStyles } from '../../contexts/theme';
import { useSelect } from '../../hooks/useSelect';
import { useToday } from '../../hooks/useToday';
import type { Task } from '../../rules/records/goal';
import { describeTiming, isOverdue } from '../../rules/tasks';
import { space } from '../../theme/tokens';
import { CheckMark } from '../ui/CheckMark';
import { RowGroup } from '../ui/ListRow';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Paged } from './Paged';

interface Props {
  onToggle(task: Task): void;
  namesGoal?: boolean;
}

/** The circle ticks the task, and the rest of the row opens it. */
export const TaskRow = memo(function TaskRow({
  task,
  onToggle,
  namesGoal,
}: Props & { task: Task }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const today = useToday();
  const goal = useSelect(useStores().records.goals, (view) =>
    namesGoal && task.goalId ? view.get(task.goalId)?.title : undefined,
  );
  const timing = describeTiming(task, today);

  return (
    <View style={styles.row}>
      <Touchable
        accessibilityHint="Edits the task"
        onPress={() => navigation.navigate('Task', { id: task.id })}
        style={styles.words}
      >
        <Text color={task.done ? 'muted' : 'text'}>{task.title}</Text>
        {!!(timing ?? goal) && (
          <Text variant="small" color="muted">
            <Text variant="small" color={isOverdue(task, today) ? 'amberText' : 'muted'}>
              {timing}
            </Text>
            {timing && goal ? ` · ${goal}` : goal}
          </Text>
        )}
      </Touchable>
      <Touchable
        role="checkbox"
        aria-label={task.title}
        aria-checked={task.done}
        testID="task-check"
        onPress={() => onToggle(task)}
        style={styles.check}
      >
        <CheckMark checked={task.done} />
      </Touchable>
    </View>
  );
});

export function TaskList({
  tasks,
  first,
  ...row
}: Props & { tasks: readonly Task[]; first: number }) {
  return (
    <Paged items={tasks} first={first}>
      {(shown) => (
        <RowGroup>
          {shown.map((task) => (
            <TaskRow key={task.id} task={task} {...row} />
          ))}
        </RowGroup>
      )}
    </Paged>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { flexDirection: 'row', minHeight: 60, borderTopWidth: 1, borderTopColor: colors.hairline },
  check: { justifyContent: 'center', paddingHorizontal: space.lg, outlineOffset: -3 },
  words: {
    flex: 1,
    justifyContent: 'center',
    paddingVertical: space.md,
    paddingLeft: space.lg,
    outlineOffset: -3,
  },
}));
