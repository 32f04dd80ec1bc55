import { useMemo } from 'react';
import { useStores } from '../contexts/stores';
import { withAdded } from '../rules/catalogue';
import type { AddedContent } from '../stores/content';
import { useSelect } from './useSelect';

/** One kind of content. The caller imports the bundled list, which keeps it out of start-up. */
export function useContent<Kind extends keyof AddedContent, Bundled extends { id: string }>(
  kind: Kind,
  bundled: readonly Bundled[],
) {
  const added = useSelect(useStores().content, (content) => content[kind]);
  return useMemo(
    () => withAdded<Bundled | AddedContent[Kind][number]>(bundled, added),
    [bundled, added],
  );
}
