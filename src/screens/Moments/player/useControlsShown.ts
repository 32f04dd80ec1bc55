import { useEffect, useState } from 'react';
import { useNeedsControls } from './useNeedsControls';

const SHOWN_MS = 5000;

/** Whether the controls show. While `mayFade`, they go a little after the last touch. */
export function useControlsShown(mayFade: boolean) {
  const fades = !useNeedsControls() && mayFade;
  // A new object each time, so that every touch starts the wait again.
  const [state, setState] = useState({ shown: true });
  if (!fades && !state.shown) setState({ shown: true });

  useEffect(() => {
    if (!fades || !state.shown) return;
    const timer = setTimeout(() => setState({ shown: false }), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [fades, state]);

  return {
    shown: state.shown,
    show: () => setState({ shown: true }),
    hide: () => setState({ shown: false }),
  };
}
