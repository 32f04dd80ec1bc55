import { use, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CoveredContext } from '../../contexts/covered';
import { themedStyles } from '../../contexts/theme';
import { COLUMN_WIDTH, radius, SCRIM, space } from '../../theme/tokens';
import { Button } from './Button';
import { Row } from './Layout';
import { Rise } from './Rise';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  onClose(): void;
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, children }: Props) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const covered = use(CoveredContext);
  if (!visible) return null;

  return (
    <Modal
      visible={!covered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: insets.top + space.gutter }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Rise style={styles.sheet}>
          <Row style={styles.header}>
            <Text variant="serifHeading" level={2} style={styles.title}>
              {title}
            </Text>
            <Button label="Close" icon="close" iconOnly onPress={onClose} />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[
              styles.content,
              { paddingBottom: insets.bottom + space.gutter },
            ]}
          >
            {children}
          </ScrollView>
        </Rise>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = themedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: SCRIM },
  sheet: {
    flexShrink: 1,
    alignSelf: 'center',
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: radius.card + 4,
    borderTopRightRadius: radius.card + 4,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.hairline,
    backgroundColor: colors.page,
  },
  header: { paddingHorizontal: space.gutter, paddingTop: space.card, paddingBottom: space.sm },
  title: { flex: 1 },
  content: { gap: space.lg, paddingHorizontal: space.gutter, paddingTop: space.xs },
}));
