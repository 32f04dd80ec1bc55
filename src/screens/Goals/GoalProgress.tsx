import { Column, Row } from '../../components/ui/Layout';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useGoalTasks } from '../../hooks/useTasks';
import { percentDone } from '../../rules/completion';
import { formatCount, formatNumber } from '../../rules/format';
import { progressOf } from '../../rules/tasks';

export function GoalProgress({ goalId }: { goalId: string }) {
  const tasks = useGoalTasks(goalId);
  if (!tasks?.length) {
    return (
      <Text variant="small" color="muted">
        {tasks ? 'No tasks yet' : 'Counting…'}
      </Text>
    );
  }

  const progress = progressOf(tasks);
  const percent = percentDone(progress);
  return (
    <Column gap="sm">
      <ProgressBar label="Progress" share={percent / 100} />
      <Row spread wrap>
        <Text variant="small" color="muted">
          {formatNumber(progress.done)} of {formatCount(progress.total, 'task')} done
        </Text>
        <Text variant="label" color="accent">
          {percent}%
        </Text>
      </Row>
    </Column>
  );
}
