import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';

/** Takes a tab that is not shown out of the keyboard's reach, while keeping its layout and scroll. */
export function TabScene({ children }: { children: ReactNode }) {
  const contentVisibility = useIsFocused() ? 'visible' : 'hidden';
  return (
    <div style={{ display: 'flex', flex: 1, minHeight: 0, contentVisibility }}>{children}</div>
  );
}
