import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../../contexts/theme';
import { COLUMN_WIDTH, space } from '../../theme/tokens';
import { Rise } from './Rise';

export interface PageProps {
  /** Pinned above the content. */
  bar?: ReactNode;
  /** Pinned below the content, and above the keyboard. */
  footer?: ReactNode;
  /** The content scrolls by itself, as a list does. Give it `pageContent` as its padding. */
  fixed?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export const pageContent = { paddingHorizontal: space.gutter, paddingBottom: space.section };

/** The ground of every screen: the glow, the centred column, and room for notch and keyboard. */
export function Page({ bar, footer, fixed, scrollRef, children }: PageProps) {
  const { palette, partOfDay } = useTheme();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const { page } = palette.colors;
  return (
    <View
      role="main"
      style={[styles.page, { backgroundColor: page, paddingLeft: left, paddingRight: right }]}
    >
      <LinearGradient colors={[palette.glow[partOfDay], page]} style={styles.glow} />
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.fill}>
        <Rise style={[styles.column, { paddingTop: top, paddingBottom: bottom }]}>
          {bar}
          {fixed ? (
            <View style={styles.fill}>{children}</View>
          ) : (
            <ScrollView
              ref={scrollRef}
              tabIndex={0}
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={styles.content}
            >
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </Rise>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 360 },
  column: { flex: 1, width: '100%', maxWidth: COLUMN_WIDTH, alignSelf: 'center' },
  content: { ...pageContent, flexGrow: 1, gap: space.lg },
  footer: {
    gap: space.sm,
    paddingHorizontal: space.gutter,
    paddingTop: space.md,
    paddingBottom: space.lg,
  },
});
