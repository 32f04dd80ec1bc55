import { useCallback, useEffect, useRef } from 'react';
import { useStores } from '../../../contexts/stores';

const PAUSE_MS = 400;

/** Saves the position, unless null, on opening, at each pause, and on leaving the screen or the app. */
export function useSavePosition(bookId: string, chapterId: string, offset: number | null) {
  const { records, activity, services } = useStores();
  const unsaved = useRef<number | null>(null);

  const save = useCallback(
    (at = unsaved.current) => {
      unsaved.current = null;
      if (at !== null)
        records.positions.put({ bookId, chapterId, offset: at }).catch(activity.report);
    },
    [bookId, chapterId, records, activity],
  );

  useEffect(() => {
    unsaved.current = offset;
    const pause = setTimeout(() => save(), PAUSE_MS);
    return () => clearTimeout(pause);
  }, [offset, save]);

  useEffect(() => {
    save();
    const stop = services.lifecycle.onLeave(() => save());
    return () => {
      stop();
      save();
    };
  }, [services, save]);

  return save;
}
