import { NavigationContext } from '@react-navigation/native';
import { createContext, use, useEffect, useEffectEvent, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { CoveredContext } from '../../contexts/covered';
import { themedStyles } from '../../contexts/theme';
import { COLUMN_WIDTH, radius, SCRIM, space } from '../../theme/tokens';
import { useWindowInsets } from './AboveBar';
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

/** What floats over every sheet. */
export const SheetOverlayContext = createContext<ReactNode>(null);

/** No sheet may open from another: closing both at once leaves iOS's outer one stuck on screen. */
export const InSheetContext = createContext(false);

export function Sheet({ visible, title, onClose, children }: Props) {
  const styles = useStyles();
  const insets = useWindowInsets();
  const covered = use(CoveredContext);
  const overlay = use(SheetOverlayContext);
  const screen = use(NavigationContext);
  const close = useEffectEvent(onClose);

  // A link or a reminder can open another screen, which the sheet would go on covering.
  useEffect(() => {
    if (visible) return screen?.addListener('blur', () => close());
  }, [visible, screen]);
  if (!visible) return null;

  return (
    <Modal
      visible={!covered}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.scrim, { paddingTop: insets.top + space.gutter }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <Rise onAccessibilityEscape={onClose} style={styles.sheet}>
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
            <InSheetContext value>{children}</InSheetContext>
          </ScrollView>
        </Rise>
      </KeyboardAvoidingView>
      {overlay}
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
