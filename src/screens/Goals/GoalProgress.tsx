import { Column, Row } from '../../components/ui/Layout';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useGoalTasks } from '../../hooks/useTasks';
import { percentDone } from '../../rules/completion';
import { formatCount, formatNumber } from '../../rules/format';
import { progressOf } from '../../rules/tasks';

export function GoalProgress({ goalId }: { goalId: string }) {
  const tasks = useGoalTasks(goalId);
  const { done, total } = progressOf(tasks ?? []);
  const percent = percentDone({ done, total });
  const count =
    total > 0 ? `${formatNumber(done)} of ${formatCount(total, 'task')} done` : 'No tasks yet';

  return (
    <Column gap="sm">
      <Column aria-hidden={total === 0}>
        <ProgressBar label="Progress" share={percent / 100} />
      </Column>
      <Row spread wrap>
        <Text variant="small" color="muted">
          {tasks ? count : 'Counting…'}
        </Text>
        {total > 0 && (
          <Text variant="label" color="accent">
            {percent}%
          </Text>
        )}
      </Row>
    </Column>
  );
}
