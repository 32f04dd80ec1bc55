import { useEffect, useMemo } from 'react';
import { useStores } from '../contexts/stores';
import type { Day } from '../rules/days';
import { periodsTouching, recordsIn, type Span } from '../rules/history';
import type { Stamped } from '../stores/storage/chunks';
import type { Collection } from '../stores/storage/collection';
import { useSelect } from './useSelect';

/** Loads the periods of a span ahead of the rest of history. */
export function useLoadSpan<T extends Stamped>(collection: Collection<T>, span: Span | undefined) {
  const { activity } = useStores();
  const { from, to } = span ?? {};
  useEffect(() => {
    if (!from || !to) return;
    collection.load(...periodsTouching(collection.getState(), { from, to })).catch(activity.report);
  }, [collection, from, to, activity]);
}

/** The records of some days, or undefined until all of them are loaded. */
export function useRecordsIn<T extends Stamped & { day: Day }>(
  collection: Collection<T>,
  { from, to }: Span,
) {
  const view = useSelect(collection);
  useLoadSpan(collection, { from, to });
  return useMemo(() => recordsIn(view, { from, to }), [view, from, to]);
}
