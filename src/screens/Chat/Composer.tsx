import type { RefObject } from 'react';
import { Keyboard, View, type TextInput } from 'react-native';
import { CHAT_TEXT_LIMIT } from '../../../contract/api';
import { isWithin } from '../../../contract/length';
import { Button } from '../../components/ui/Button';
import { growingInput } from '../../components/ui/growingInput';
import { Icon } from '../../components/ui/Icon';
import { Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { TextField } from '../../components/ui/TextField';
import { useStores } from '../../contexts/stores';
import { themedStyles } from '../../contexts/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSelect } from '../../hooks/useSelect';
import { showsCrisisWording } from '../../rules/crisis';
import { formatNumber } from '../../rules/format';
import { radius } from '../../theme/tokens';
import type { ChatAccess } from './useChatAccess';

const OFFLINE = 'Chat needs a connection.';
const TOO_LONG = `Use ${formatNumber(CHAT_TEXT_LIMIT)} characters or fewer, or send it in parts.`;

export function Composer({
  access,
  inputRef,
}: {
  access: ChatAccess;
  inputRef: RefObject<TextInput | null>;
}) {
  const styles = useStyles();
  const { chat, activity } = useStores();
  const { awaitedId } = useSelect(chat);
  const draft = useSelect(chat.draft);
  const { setUp, consented, connected, status, remaining } = access;
  const open = setUp && consented && connected;
  const text = draft.trim();
  const fits = isWithin(CHAT_TEXT_LIMIT)(text);
  const counting = open && status === 'signedIn' && remaining !== null;
  useAnnouncement(connected ? undefined : OFFLINE);

  // The rule loads with this screen rather than on send, so that it is there without a connection.
  function send() {
    const crisis = showsCrisisWording(text);
    // The keyboard would hide the card's numbers.
    if (crisis) Keyboard.dismiss();
    else inputRef.current?.focus();
    chat.send(text, { crisis }).catch(activity.report);
  }

  return (
    <>
      {!connected && (
        <Row role="status" style={styles.centred}>
          <Icon name="cloud-offline-outline" size={16} color="amberText" />
          <Text variant="label" color="amberText" style={styles.shrinks}>
            {OFFLINE}
          </Text>
        </Row>
      )}
      <Row style={styles.entry}>
        <View style={styles.field}>
          <TextField
            ref={inputRef}
            label="Message"
            hideLabel
            placeholder="Message"
            multiline
            editable={open}
            aria-disabled={!open}
            value={draft}
            onChange={chat.draft.set}
            error={fits ? undefined : TOO_LONG}
            style={[styles.input, growingInput, !open && styles.closed]}
          />
        </View>
        <Button
          label="Send"
          icon="arrow-up"
          iconOnly
          kind="filled"
          size="medium"
          disabled={!open || !text || !fits || awaitedId !== null}
          onPress={send}
        />
      </Row>
      <Text variant="small" color="muted" centered>
        An AI, not therapy{counting && ` · ${remaining} left today`}
      </Text>
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  centred: { justifyContent: 'center' },
  shrinks: { flexShrink: 1 },
  entry: { alignItems: 'flex-end' },
  field: { flex: 1 },
  input: { minHeight: 48, maxHeight: 144, paddingVertical: 11, borderRadius: radius.card },
  closed: { backgroundColor: colors.sunken, borderColor: colors.hairline },
}));
