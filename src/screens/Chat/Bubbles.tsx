import { memo } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { themedStyles, useColors } from '../../contexts/theme';
import type { ChatMessage } from '../../rules/records/chat';
import { radius, space, TOUCH } from '../../theme/tokens';

export const OwnBubble = memo(function OwnBubble({ text }: { text: string }) {
  const styles = useStyles();
  return (
    <View testID="own-message" style={[styles.bubble, styles.own]}>
      <Text color="onAccent" selectable role="article" aria-label={`You: ${text}`}>
        {text}
      </Text>
    </View>
  );
});

interface ReplyProps {
  message: ChatMessage;
  onMore(message: ChatMessage): void;
}

export const ReplyBubble = memo(function ReplyBubble({ message, onMore }: ReplyProps) {
  const styles = useStyles();
  return (
    <View style={styles.replyRow}>
      <View testID="reply" style={[styles.bubble, styles.reply]}>
        <Text variant="reading" selectable role="article" aria-label={`Companion: ${message.text}`}>
          {message.text}
        </Text>
      </View>
      <Button
        label="Save or report this reply"
        icon="ellipsis-horizontal"
        iconOnly
        kind="text"
        onPress={() => onMore(message)}
      />
    </View>
  );
});

export function AwaitedReply() {
  const styles = useStyles();
  return (
    <Row style={[styles.bubble, styles.reply, styles.awaited]}>
      <ActivityIndicator aria-hidden size="small" color={useColors().muted} />
      <Text variant="small" color="muted" style={styles.shrinks}>
        Waiting for a reply
      </Text>
    </Row>
  );
}

export function Failure({ reason, onRetry }: { reason?: string; onRetry?(): void }) {
  const styles = useStyles();
  return (
    <Row wrap style={styles.failure}>
      <View style={styles.reason}>
        <Text variant="label" color="danger" style={styles.toRight}>
          Not answered
        </Text>
        {!!reason && (
          <Text variant="small" color="muted" style={styles.toRight}>
            {reason}
          </Text>
        )}
      </View>
      <Button
        label="Retry"
        icon="refresh-outline"
        kind="outlined"
        size="small"
        disabled={!onRetry}
        onPress={() => onRetry?.()}
      />
    </Row>
  );
}

const TAIL = 6;

const useStyles = themedStyles((colors) => ({
  bubble: {
    flexShrink: 1,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card - space.xs,
  },
  own: {
    alignSelf: 'flex-end',
    maxWidth: '86%',
    backgroundColor: colors.accent,
    borderBottomRightRadius: TAIL,
  },
  reply: {
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    borderBottomLeftRadius: TAIL,
  },
  replyRow: { flexDirection: 'row', alignItems: 'flex-end', marginRight: -space.md },
  awaited: { alignSelf: 'flex-start', maxWidth: '100%', minHeight: TOUCH },
  shrinks: { flexShrink: 1 },
  failure: { justifyContent: 'flex-end', marginTop: -space.xs },
  reason: { flexGrow: 1, flexShrink: 1, flexBasis: 160 },
  toRight: { textAlign: 'right' },
}));
