import { useEffect, useState } from 'react';
import { Loading } from '../../components/ui/EmptyState';
import { useStores } from '../../contexts/stores';
import { motion } from '../../theme/tokens';
import type { BreathSession } from './useBreathSession';

let loaded: typeof import('./Player/Player') | undefined;

// The only way to Reanimated. A second import of the player would move it into start-up.
const loadPlayer = async () => (loaded ??= await import('./Player/Player'));

/** Fetches the player once the screen before it has settled. */
export function usePlayerPreload() {
  const { activity } = useStores();
  useEffect(() => {
    const timer = setTimeout(() => loadPlayer().catch(activity.logCrash), motion.riseMs);
    return () => clearTimeout(timer);
  }, [activity]);
}

export function LazyPlayer({ session }: { session: BreathSession }) {
  const [code, setCode] = useState(loaded);
  const [failure, setFailure] = useState<unknown>();
  useEffect(() => void loadPlayer().then(setCode, setFailure), []);
  if (failure) throw failure;
  return code ? <code.Player session={session} /> : <Loading />;
}
