import { createContext, use, useMemo, type ReactNode } from 'react';
import {
  SafeAreaInsetsContext,
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';

const WindowInsetsContext = createContext<EdgeInsets | null>(null);

/** For what covers the bars too, as a sheet does. */
export function useWindowInsets() {
  const nearest = useSafeAreaInsets();
  return use(WindowInsetsContext) ?? nearest;
}

/** For content above a bar that already keeps clear of the phone's home indicator. */
export function AboveBar({ present = true, children }: { present?: boolean; children: ReactNode }) {
  const outer = useSafeAreaInsets();
  const insets = useMemo(() => (present ? { ...outer, bottom: 0 } : outer), [outer, present]);
  return (
    <WindowInsetsContext value={useWindowInsets()}>
      <SafeAreaInsetsContext value={insets}>{children}</SafeAreaInsetsContext>
    </WindowInsetsContext>
  );
}
