import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { useStores } from '../../contexts/stores';
import { breathAt, type Rhythm } from '../../rules/breathing';
import { paused, read, running, UNSTARTED, type Stopwatch } from '../../rules/stopwatch';
import { stopAll } from '../../stores/watching';

type SessionStatus = Stopwatch['status'] | 'finished';

/** A session's clock. It renders once a second, and pauses when the screen or the app is left. */
export function useBreathSession(rhythm: Rhythm, onFinish: () => void) {
  const navigation = useNavigation();
  const { lifecycle } = useStores().services;
  const [watch, setWatch] = useState(UNSTARTED);
  const breath = breathAt(rhythm, watch.activeMs);
  const status: SessionStatus = breath ? watch.status : 'finished';

  const apply = useCallback((change: typeof read) => {
    // Unlike the wall clock, this one can't be set.
    const now = performance.now();
    setWatch((current) => change(current, now));
  }, []);
  const pause = useCallback(() => apply(paused), [apply]);

  useEffect(() => {
    if (status !== 'running') return;
    const nextSecondAt = watch.readAt + 1000 - (watch.activeMs % 1000);
    const timer = setTimeout(() => apply(read), Math.ceil(nextSecondAt - performance.now()));
    return () => clearTimeout(timer);
  }, [status, watch, apply]);

  useEffect(
    () => stopAll(lifecycle.onLeave(pause), navigation.addListener('blur', pause)),
    [lifecycle, navigation, pause],
  );

  const finish = useEffectEvent(onFinish);
  useEffect(() => {
    if (status === 'finished') finish();
  }, [status]);

  return {
    rhythm,
    breath,
    status,
    activeMs: watch.activeMs,
    pause,
    play: () => apply(running),
    reset: () => setWatch(UNSTARTED),
  };
}

export type BreathSession = ReturnType<typeof useBreathSession>;
