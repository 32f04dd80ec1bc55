import type { BreathPattern } from '../../../contract/content/pattern';
import { phasesOf, sessionSeconds, type Rhythm } from '../../rules/breathing';
import { formatDuration } from '../../rules/format';

export const GOALS = [
  { value: 'stress', label: 'Stress', heading: 'To settle' },
  { value: 'focus', label: 'Focus', heading: 'To clear your head' },
  { value: 'sleep', label: 'Sleep', heading: 'To wind down' },
] as const;

/** "4-7-8 · 76 s" */
export const describeRhythm = (rhythm: Rhythm) =>
  [
    phasesOf(rhythm)
      .map((phase) => rhythm[phase])
      .join('-'),
    formatDuration(sessionSeconds(rhythm)),
  ].join(' · ');

/** "Sleep · 4-7-8 · 76 s" */
export const describePattern = (pattern: BreathPattern) =>
  `${GOALS.find(({ value }) => value === pattern.goal)?.label} · ${describeRhythm(pattern)}`;
