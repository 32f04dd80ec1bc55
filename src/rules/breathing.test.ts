import fc from 'fast-check';
import { breathAt, phasesOf, sessionSeconds } from './breathing';
import { patternFormSchema, patternFormValues } from './patternForm';
import { paused, read, running, UNSTARTED } from './stopwatch';

const BOX = { inhale: 4, hold1: 4, exhale: 4, hold2: 4, cycles: 4 };

test.each([
  [0, { phase: 'inhale', cycle: 1, phaseMsLeft: 4000, fullness: 0 }],
  [1000, { phase: 'inhale', cycle: 1, phaseMsLeft: 3000, fullness: 0.25 }],
  [4000, { phase: 'hold1', cycle: 1, phaseMsLeft: 4000, fullness: 1 }],
  [27_000, { phase: 'exhale', cycle: 2, phaseMsLeft: 1000, fullness: 0.25 }],
  [63_999, { phase: 'hold2', cycle: 4, phaseMsLeft: 1, fullness: 0 }],
  [64_000, null],
])('box breathing after %i ms', (activeMs, breath) => {
  expect(breathAt(BOX, activeMs)).toEqual(breath);
});

test('any pattern spends exactly its seconds in each phase, and skips those of 0', () => {
  const [breath, hold] = [fc.integer({ min: 1, max: 12 }), fc.nat(12)];
  const rhythms = fc.record({
    inhale: breath,
    hold1: hold,
    exhale: breath,
    hold2: hold,
    cycles: breath,
  });
  fc.assert(
    fc.property(rhythms, (rhythm) => {
      const cycle = phasesOf(rhythm).flatMap((phase) => Array(rhythm[phase]).fill(phase));
      const seen = Array.from(
        { length: sessionSeconds(rhythm) + 1 },
        (_, second) => breathAt(rhythm, second * 1000)?.phase,
      );
      expect(seen).toEqual([...Array(rhythm.cycles).fill(cycle).flat(), undefined]);
    }),
    { seed: 1 },
  );
});

test('active time leaves out pauses, and does not depend on how often it is read', () => {
  const resumed = running(paused(running(UNSTARTED, 500), 3500), 60_000);
  expect(read(resumed, 68_000).activeMs).toBe(11_000);
  expect([60_001, 61_700, 68_000].reduce(read, resumed).activeMs).toBe(11_000);
  expect(paused(UNSTARTED, 900)).toBe(UNSTARTED);
});

test.each([
  [{ inhale: '0' }, 'A pattern needs an inhale of at least 1 second.'],
  [{ exhale: '' }, 'A pattern needs an exhale of at least 1 second.'],
  [{ hold1: '13' }, 'Use 12 seconds or fewer.'],
  [{ hold2: '1.5' }, 'Enter a whole number.'],
  [{ cycles: '0' }, 'Use at least 1 cycle.'],
  [{ name: ' ' }, 'Enter a name.'],
  [{ hold1: '', inhale: ' ５' }, undefined],
])('a pattern typed with %j', (typed, reason) => {
  const { error } = patternFormSchema.safeParse({ ...patternFormValues(), name: 'Mine', ...typed });
  expect(error?.issues[0].message).toBe(reason);
});
