import { useNavigation } from '@react-navigation/native';
import { Fragment, use, useState, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../components/ui/Banner';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { CoveredContext } from '../../contexts/covered';
import { useStores } from '../../contexts/stores';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSelect } from '../../hooks/useSelect';
import { useToday } from '../../hooks/useToday';
import type { ThreadRow } from '../../rules/conversation';
import { formatDay } from '../../rules/format';
import type { ChatMessage } from '../../rules/records/chat';
import { space } from '../../theme/tokens';
import { AwaitedReply, Failure, OwnBubble, ReplyBubble } from './Bubbles';
import { CrisisCard, URGING } from './CrisisCard';
import { ReplyActions } from './ReplyActions';
import type { ChatAccess } from './useChatAccess';

const HOURLY_REMINDER =
  'An hour has passed. The companion is an AI, not a person or therapy. This may be a good time for a break.';

interface Props {
  rows: ThreadRow[];
  urgentId?: string;
  access: ChatAccess;
  /** Goes to what should be read first: the latest message's crisis card, or else its reply. */
  landmark: Ref<View>;
}

export function Messages({ rows, urgentId, access, landmark }: Props) {
  const { navigate } = useNavigation();
  const { chat, activity } = useStores();
  const awaitedId = useSelect(chat, (state) => state.awaitedId);
  const lastFailure = useSelect(chat, (state) => state.lastFailure);
  const marks = useSelect(chat.crisisMarks);
  const today = useToday();
  const [chosen, setChosen] = useState<ChatMessage | null>(null);

  const last = rows.at(-1)?.message;
  const [lastOnArrival] = useState(last?.id);
  const newReply = last?.role === 'assistant' && last.id !== lastOnArrival ? last.text : undefined;
  // A later announcement cuts off an earlier one, so the card's words lead each.
  const news = [urgentId && URGING, newReply ?? lastFailure?.reason].filter(Boolean).join(' ');
  useAnnouncement(use(CoveredContext) ? undefined : news);

  const mayRetry = access.setUp && access.consented && access.connected && !awaitedId;
  const retry = (message: ChatMessage) =>
    access.status === 'signedIn' ? chat.retry(message).catch(activity.report) : navigate('SignIn');

  function own(message: ChatMessage) {
    return (
      <>
        <OwnBubble text={message.text} />
        {message.status !== 'sent' && message.id !== awaitedId && (
          <Failure
            reason={lastFailure?.id === message.id ? lastFailure.reason : undefined}
            onRetry={mayRetry ? () => retry(message) : undefined}
          />
        )}
        {marks.get(message.id) && (
          <View ref={message.id === urgentId ? landmark : undefined} collapsable={false}>
            <CrisisCard />
          </View>
        )}
      </>
    );
  }

  return (
    <Column gap="md" role="log" aria-label="Conversation">
      {rows.map(({ message, opensDay, endsHour }) => (
        <Fragment key={message.id}>
          {opensDay && (
            <Text variant="caption" color="muted" centered style={styles.day}>
              {opensDay === today ? 'Today' : formatDay(opensDay, 'long')}
            </Text>
          )}
          {message.role === 'user' ? (
            own(message)
          ) : (
            <View ref={message === last && !urgentId ? landmark : undefined} collapsable={false}>
              <ReplyBubble message={message} onMore={setChosen} />
            </View>
          )}
          {endsHour && <Banner tone="muted" icon="cafe-outline" message={HOURLY_REMINDER} />}
        </Fragment>
      ))}
      {last?.status === 'pending' && last.id === awaitedId && <AwaitedReply />}
      {chosen && <ReplyActions reply={chosen} onClose={() => setChosen(null)} />}
    </Column>
  );
}

const styles = StyleSheet.create({ day: { marginTop: space.sm } });
