import { Button } from './Button';
import { Column } from './Layout';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Answers {
  visible: boolean;
  onConfirm(): void;
  onCancel(): void;
}

interface Props extends Answers {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  danger?: boolean;
}

export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  danger,
  onConfirm,
  onCancel,
}: Props) {
  return (
    <Sheet visible={visible} title={title} onClose={onCancel}>
      <Text color="muted">{message}</Text>
      <Column gap="sm">
        <Button label={confirmLabel} danger={danger} onPress={onConfirm} />
        <Button label={cancelLabel} kind="text" onPress={onCancel} />
      </Column>
    </Sheet>
  );
}

/** The question that a form asks through `useLeaveGuard`. */
export const DiscardDialog = (answers: Answers) => (
  <ConfirmDialog
    {...answers}
    title="Discard your changes?"
    message="What you changed here has not been saved."
    confirmLabel="Discard"
    cancelLabel="Keep editing"
    danger
  />
);
