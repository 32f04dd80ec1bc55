import { useEffect, useState } from 'react';
import { Loading } from '../../components/ui/EmptyState';
import { useStores } from '../../contexts/stores';
import type { BreathSession } from './useBreathSession';

let loaded: typeof import('./Player/Player') | undefined;

// The only way to Reanimated. A second import of the player would move it into start-up.
const loadPlayer = async () => (loaded ??= await import('./Player/Player'));

/** Fetches the player while the user is still on the screen before it. */
export function usePlayerPreload() {
  const { activity } = useStores();
  useEffect(() => {
    const request = requestIdleCallback(() => void loadPlayer().catch(activity.logCrash));
    return () => cancelIdleCallback(request);
  }, [activity]);
}

export function LazyPlayer({ session }: { session: BreathSession }) {
  const [code, setCode] = useState(loaded);
  const [failure, setFailure] = useState<unknown>();
  useEffect(() => void loadPlayer().then(setCode, setFailure), []);
  if (failure) throw failure;
  return code ? <code.Player session={session} /> : <Loading />;
}
