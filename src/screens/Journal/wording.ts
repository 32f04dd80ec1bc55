import { formatCount } from '../../rules/format';
import type { Entry } from '../../rules/records/entry';

export const TYPE_NAMES: Record<Entry['type'], string> = {
  free: 'Free diary',
  prompt: 'Prompt',
  exercise: 'Exercise',
};

export const countEntries = (count: number) => formatCount(count, 'entry', 'entries');
