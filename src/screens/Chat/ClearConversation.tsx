import { useState } from 'react';
import { Button } from '../../components/ui/Button';
import { ConfirmDialog } from '../../components/ui/ConfirmDialog';
import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';

export function ClearConversation() {
  const { chat, notices } = useStores();
  const [asking, setAsking] = useState(false);
  const clear = useAction(async () => {
    setAsking(false);
    if ((await chat.clear()) === 'saved') notices.show('Conversation cleared');
  });

  return (
    <>
      <Button
        label="Clear conversation"
        icon="trash-outline"
        iconOnly
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        visible={asking}
        title="Clear conversation?"
        message="Every message is deleted, and the companion starts afresh. Replies that you saved stay in your journal."
        confirmLabel="Clear"
        danger
        onConfirm={clear.run}
        onCancel={() => setAsking(false)}
      />
    </>
  );
}
