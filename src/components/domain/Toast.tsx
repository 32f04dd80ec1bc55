import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStores } from '../../contexts/stores';
import { themedStyles } from '../../contexts/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useSelect } from '../../hooks/useSelect';
import { FLOATING_SHADOW, radius, space } from '../../theme/tokens';
import { Rise } from '../ui/Rise';
import { SheetOverlayContext } from '../ui/Sheet';
import { Text } from '../ui/Text';

const SHOWN_MS = { plain: 2500, problem: 8000 };

function Toast() {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { notice } = useSelect(useStores().notices);
  return (
    <View role="status" style={[styles.place, { top: top + space.md }]}>
      {notice && (
        <Rise style={[styles.toast, notice.tone === 'problem' && styles.problem]}>
          <Text variant="label" color="onAccent" centered>
            {notice.text}
          </Text>
        </Rise>
      )}
    </View>
  );
}

// A phone's sheet is a window of its own, which would hide a toast in the app's.
const OVER_SHEETS = process.env.EXPO_OS === 'web' ? null : <Toast />;

/** Shows the current notice at the top, where the keyboard can't hide it. */
export function WithToast({ children }: { children: ReactNode }) {
  const { notices } = useStores();
  const { notice } = useSelect(notices);
  useAnnouncement(notice?.text);

  useEffect(() => {
    if (!notice) return;
    const timer = setTimeout(notices.dismiss, SHOWN_MS[notice.tone]);
    return () => clearTimeout(timer);
  }, [notice, notices]);

  return (
    <SheetOverlayContext value={OVER_SHEETS}>
      {children}
      <Toast />
    </SheetOverlayContext>
  );
}

const useStyles = themedStyles((colors) => ({
  place: {
    position: 'absolute',
    left: space.gutter,
    right: space.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: space.card,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: FLOATING_SHADOW,
  },
  problem: { backgroundColor: colors.danger },
}));
