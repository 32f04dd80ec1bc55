import { useMemo } from 'react';
import { useStores } from '../../contexts/stores';
import { useSelect } from '../../hooks/useSelect';
import { tagsIn } from '../../rules/journal/tags';

/** The journal's tags as they were when a sheet opened, so that its chips don't move under a thumb. */
export function useKnownTags(): string[] {
  const { entries } = useStores().records;
  const complete = useSelect(entries, (view) => view.complete);
  return useMemo(() => (complete ? tagsIn(entries.getState().all()) : []), [entries, complete]);
}
