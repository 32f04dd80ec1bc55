import { useStores } from '../../contexts/stores';
import { PATTERNS } from '../../data/patterns';
import { useContent } from '../../hooks/useContent';
import { useSelect } from '../../hooks/useSelect';

export function usePatterns() {
  const own = useSelect(useStores().records.patterns, (view) => view.all());
  return { offered: useContent('patterns', PATTERNS), own };
}
