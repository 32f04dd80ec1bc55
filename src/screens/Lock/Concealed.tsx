import { useEffect, type ReactNode } from 'react';
import { BackHandler, Keyboard, StyleSheet, View } from 'react-native';

export interface ConcealedProps {
  hidden: boolean;
  children: ReactNode;
}

/** Keeps its screens mounted and laid out, but out of sight, reach and a screen reader's hearing. */
export function Concealed({ hidden, children }: ConcealedProps) {
  useEffect(() => {
    if (!hidden) return;
    Keyboard.dismiss();
    // A link can open an editor behind the lock, and the editor asks for the keyboard.
    const keyboard = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    // Android's back button would otherwise close the hidden screens one by one.
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => [keyboard, back].forEach((subscription) => subscription.remove());
  }, [hidden]);

  return (
    <View collapsable={false} aria-hidden={hidden} style={[styles.fill, hidden && styles.hidden]}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
