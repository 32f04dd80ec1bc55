import { useEffect, useState } from 'react';

/** With the keyboard. A browser doesn't reveal a screen reader, which can reach faded controls anyway. */
export function useNeedsControls(): boolean {
  const [byKeyboard, setByKeyboard] = useState(() => !!document.querySelector(':focus-visible'));
  useEffect(() => {
    const listening = new AbortController();
    const options = { capture: true, signal: listening.signal };
    addEventListener('keydown', () => setByKeyboard(true), options);
    addEventListener('pointerup', () => setByKeyboard(false), options);
    return () => listening.abort();
  }, []);
  return byKeyboard;
}
