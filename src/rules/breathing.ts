import type { BreathPattern } from '../../contract/content/pattern';

const PHASES = ['inhale', 'hold1', 'exhale', 'hold2'] as const;

export type Phase = (typeof PHASES)[number];
export type Rhythm = Pick<BreathPattern, Phase | 'cycles'>;

/** How full the lungs are as each phase starts and ends. */
export const FULLNESS: Record<Phase, { from: number; to: number }> = {
  inhale: { from: 0, to: 1 },
  hold1: { from: 1, to: 1 },
  exhale: { from: 1, to: 0 },
  hold2: { from: 0, to: 0 },
};

export const phasesOf = (rhythm: Rhythm) => PHASES.filter((phase) => rhythm[phase] > 0);

export const cycleSeconds = (rhythm: Rhythm) =>
  PHASES.reduce((sum, phase) => sum + rhythm[phase], 0);

export const sessionSeconds = (rhythm: Rhythm) => cycleSeconds(rhythm) * rhythm.cycles;

export interface Breath {
  phase: Phase;
  /** From 1. */
  cycle: number;
  phaseMsLeft: number;
  /** From 0, empty, to 1. */
  fullness: number;
}

/** Where a session stands after so much active time, or null once it is over. */
export function breathAt(rhythm: Rhythm, activeMs: number): Breath | null {
  const cycleMs = cycleSeconds(rhythm) * 1000;
  const cycle = Math.floor(activeMs / cycleMs) + 1;
  let phaseMsLeft = -(activeMs % cycleMs);
  const phase = PHASES.find((each) => (phaseMsLeft += rhythm[each] * 1000) > 0);
  if (!phase || cycle > rhythm.cycles) return null;
  const { from, to } = FULLNESS[phase];
  const shareLeft = phaseMsLeft / (rhythm[phase] * 1000);
  return { phase, cycle, phaseMsLeft, fullness: to + (from - to) * shareLeft };
}
