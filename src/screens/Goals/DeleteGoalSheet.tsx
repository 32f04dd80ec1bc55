import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { Column } from '../../components/ui/Layout';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useGoalTasks } from '../../hooks/useTasks';
import { formatCount } from '../../rules/format';
import type { FateOfTasks } from '../../stores/goals';

const TITLE = 'Delete this goal?';

interface Props {
  goalId: string;
  onDelete(fate: FateOfTasks): void;
  onCancel(): void;
}

export function DeleteGoalSheet({ goalId, onDelete, onCancel }: Props) {
  const tasks = useGoalTasks(goalId);
  if (tasks?.length === 0) {
    return (
      <ConfirmDialog
        visible
        title={TITLE}
        message="This can't be undone."
        confirmLabel="Delete"
        danger
        onConfirm={() => onDelete('toInbox')}
        onCancel={onCancel}
      />
    );
  }

  const held = tasks ? formatCount(tasks.length, 'task') : 'tasks';
  return (
    <Sheet visible title={TITLE} onClose={onCancel}>
      <Text color="muted">{`This can't be undone. What should happen to its ${held}?`}</Text>
      <Column gap="sm">
        <Button label="Move tasks to Inbox" onPress={() => onDelete('toInbox')} />
        <Button
          label="Delete tasks too"
          kind="outlined"
          danger
          onPress={() => onDelete('deleted')}
        />
        <Button label="Cancel" kind="text" onPress={onCancel} />
      </Column>
    </Sheet>
  );
}
