import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

// Only iOS says beforehand, which lets the page move with the keyboard.
const TENSE = process.env.EXPO_OS === 'ios' ? 'Will' : 'Did';

export function useKeyboardUp(): boolean {
  const [up, setUp] = useState(() => Keyboard.isVisible());
  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${TENSE}Show`, () => setUp(true)),
      Keyboard.addListener(`keyboard${TENSE}Hide`, () => setUp(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return up;
}
