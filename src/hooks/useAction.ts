import { useRef, useState } from 'react';
import { useStores } from '../contexts/stores';

/** Runs what a tap asks for: one run at a time, and a failure is shown and logged. */
export function useAction<Args extends unknown[]>(action: (...args: Args) => unknown) {
  const { activity } = useStores();
  const running = useRef(false);
  const [busy, setBusy] = useState(false);

  async function run(...args: Args) {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await action(...args);
    } catch (error) {
      activity.report(error);
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
