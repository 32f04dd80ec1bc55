import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useStores } from '../../contexts/stores';
import { canResume } from '../../rules/routines';
import { hasAnswers, type Sitting } from '../../rules/sitting';

// A longer silence is taken for the phone lying on the table.
const LONGEST_THOUGHT_MS = 120_000;

export type ChangeSitting = (edit: (sitting: Sitting) => Partial<Sitting>) => void;

/** The sitting on the screen. Every change is stored at once, with the time that went into it. */
export function useSitting(open: () => Sitting) {
  const { exercises, activity, calendar, services } = useStores();
  const [sitting, setSitting] = useState(open);
  const latest = useRef(sitting);
  const activeAt = useRef(0);
  const ending = useRef(false);

  useEffect(() => exercises.hold(sitting.id), [exercises, sitting.id]);

  useEffect(() => {
    const countFromNow = () => void (activeAt.current = performance.now());
    countFromNow();
    return services.lifecycle.onReturn(countFromNow);
  }, [services]);

  function upToNow(): Sitting {
    const now = performance.now();
    const spent = Math.min(now - activeAt.current, LONGEST_THOUGHT_MS);
    activeAt.current = now;
    return { ...latest.current, activeMs: latest.current.activeMs + spent };
  }

  const change: ChangeSitting = (edit) => {
    if (ending.current) return;
    latest.current = { ...upToNow(), ...edit(latest.current) };
    setSitting(latest.current);
    exercises.sittings.put(latest.current).catch(activity.report);
  };

  // A routine left open overnight before its first answer belongs to the day on which it is done.
  const followDay = useEffectEvent(() => {
    const now = calendar.getState();
    if (!hasAnswers(sitting) && !canResume(sitting, now)) change(() => ({ day: now.today }));
  });
  useEffect(() => calendar.subscribe(() => followDay()), [calendar]);

  /** After this, a stray tap while the screen slides away can't store the sitting again. */
  async function end(how: (sitting: Sitting) => Promise<unknown>) {
    if (ending.current) return;
    ending.current = true;
    try {
      await how(upToNow());
    } catch (error) {
      ending.current = false;
      throw error;
    }
  }

  return { sitting, change, end };
}
