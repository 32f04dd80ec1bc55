import { useNavigation } from '@react-navigation/native';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import type { ChatMessage } from '../../rules/records/chat';
import { preview } from '../../rules/text';

const SHOWN_LENGTH = 140;

export function ReplyActions({ reply, onClose }: { reply: ChatMessage; onClose(): void }) {
  const { navigate } = useNavigation();
  const { chat, notices } = useStores();

  const save = useAction(async () => {
    onClose();
    if ((await chat.saveToJournal(reply)) === 'saved') notices.show('Saved to your journal');
  });

  function report() {
    onClose();
    navigate('Feedback', { report: reply.id });
  }

  return (
    <Sheet visible title="This reply" onClose={onClose}>
      <Text variant="aside" color="muted">
        {preview(reply.text, SHOWN_LENGTH)}
      </Text>
      <RowGroup>
        <ListRow icon="book-outline" title="Save to journal" trailing={false} onPress={save.run} />
        <ListRow icon="flag-outline" tone="amber" title="Report this reply" onPress={report} />
      </RowGroup>
    </Sheet>
  );
}
