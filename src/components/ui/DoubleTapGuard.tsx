import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

const DOUBLE_TAP_MS = 350;

interface Props {
  /** Names what the controls act on. The guard goes up when they appear, and whenever this changes. */
  subject: string | number;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** For controls that take the place of one just tapped, where a double tap's second half would land. */
export function DoubleTapGuard({ subject, style, children }: Props) {
  const [settledOn, setSettledOn] = useState<Props['subject']>();
  useEffect(() => {
    const timer = setTimeout(() => setSettledOn(subject), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [subject]);
  return <View style={[style, settledOn !== subject && styles.deaf]}>{children}</View>;
}

const styles = StyleSheet.create({ deaf: { pointerEvents: 'none' } });
