import { useEffect, useRef } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// React Native reckons as if the scrolling part filled the window.
const BAR_AND_FOOTER_HEIGHT = 148;

/** Starts each step at its top. On a short screen, brings a step's field out from behind the keyboard. */
export function useStepScroll(at: number, hasField: boolean) {
  const scroll = useRef<ScrollView>(null);
  const { top } = useSafeAreaInsets();

  useEffect(() => {
    scroll.current?.scrollTo({ y: 0, animated: false });
    if (!hasField) return;
    function reveal() {
      const field = TextInput.State.currentlyFocusedInput();
      if (field)
        scroll.current?.scrollResponderScrollNativeHandleToKeyboard(
          field,
          top + BAR_AND_FOOTER_HEIGHT,
          true,
        );
    }
    if (Keyboard.isVisible()) reveal();
    const shown = Keyboard.addListener('keyboardDidShow', reveal);
    return () => shown.remove();
  }, [at, hasField, top]);

  return scroll;
}
