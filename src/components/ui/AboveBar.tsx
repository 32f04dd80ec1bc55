import { useMemo, type ReactNode } from 'react';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';

/** For content above a bar that already keeps clear of the phone's home indicator. */
export function AboveBar({ present = true, children }: { present?: boolean; children: ReactNode }) {
  const outer = useSafeAreaInsets();
  const insets = useMemo(() => (present ? { ...outer, bottom: 0 } : outer), [outer, present]);
  return <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>;
}
