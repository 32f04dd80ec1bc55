import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { ScrollView, View, type TextInput } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Loading } from '../../components/ui/EmptyState';
import { Screen, ScreenTitle } from '../../components/ui/Screen';
import { useStores } from '../../contexts/stores';
import { themedStyles } from '../../contexts/theme';
import { space } from '../../theme/tokens';
import { ClearConversation } from './ClearConversation';
import { Composer } from './Composer';
import { Messages } from './Messages';
import { NextStep } from './NextStep';
import { Openers } from './Openers';
import { useChatAccess } from './useChatAccess';
import { useThread } from './useThread';
import { useThreadScroll } from './useThreadScroll';

export default function ChatScreen() {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { chat } = useStores();
  const access = useChatAccess();
  const { rows, urgentId, loading, showEarlier } = useThread();
  const empty = rows.length === 0;
  const { scroller, content, landmark, follow, keepPlace, onContentSizeChange } =
    useThreadScroll(!empty);
  const input = useRef<TextInput>(null);

  function beginWith(words: string) {
    chat.draft.set(words + chat.draft.getState());
    input.current?.focus();
  }

  return (
    <Screen
      fixed
      footer={<Composer access={access} inputRef={input} />}
      actions={
        <>
          <Button
            label="Get help now"
            kind="outlined"
            size="small"
            style={styles.help}
            onPress={() => navigate('Help')}
          />
          {!empty && <ClearConversation />}
        </>
      }
    >
      <ScrollView
        ref={scroller}
        tabIndex={0}
        style={!empty && styles.ruled}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grows}
        onLayout={follow}
        onContentSizeChange={onContentSizeChange}
      >
        <View ref={content} collapsable={false} style={[styles.grows, styles.content]}>
          <ScreenTitle title="Chat" subtitle="A companion that listens, at any hour." />
          {showEarlier && (
            <Button
              label="Show earlier messages"
              kind="text"
              size="small"
              onPress={() => {
                keepPlace();
                showEarlier();
              }}
            />
          )}
          {loading && <Loading />}
          {empty && !loading && access.setUp && access.consented && <Openers onPick={beginWith} />}
          {!empty && (
            <Messages rows={rows} urgentId={urgentId} access={access} landmark={landmark} />
          )}
          <NextStep access={access} inCrisis={urgentId !== undefined} />
        </View>
      </ScrollView>
    </Screen>
  );
}

const useStyles = themedStyles((colors) => ({
  ruled: { borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.hairline },
  help: { flexShrink: 1 },
  grows: { flexGrow: 1 },
  content: { gap: space.lg, paddingHorizontal: space.gutter, paddingBottom: space.lg },
}));
