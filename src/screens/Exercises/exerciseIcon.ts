import type { IconName } from '../../components/ui/Icon';

const ICONS = new Map<string, IconName>([
  ['dichotomy-of-control', 'contrast-outline'],
  ['rehearsing-adversity', 'umbrella-outline'],
  ['view-from-above', 'earth-outline'],
  ['testing-an-impression', 'eye-outline'],
  ['the-last-time', 'hourglass-outline'],
  ['obstacle-as-material', 'hammer-outline'],
  ['reserve-clause', 'boat-outline'],
  ['chosen-discomfort', 'footsteps-outline'],
  ['model-to-follow', 'person-outline'],
  ['circles-of-concern', 'people-outline'],
  ['delaying-anger', 'flame-outline'],
]);

export const exerciseIcon = (id: string) => ICONS.get(id) ?? 'compass-outline';
