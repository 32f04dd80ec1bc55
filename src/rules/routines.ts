import { addDays, type Day } from './days';
import { isKept, type Entry } from './records/entry';
import type { Sitting } from './sitting';

export const ROUTINE_IDS = ['morning', 'evening'] as const;

export type RoutineId = (typeof ROUTINE_IDS)[number];

interface Now {
  today: Day;
  hour: number;
}

export const EVENING_FROM_HOUR = 15;
const EVENING_UNTIL_HOUR = 4;

export const isRoutineId = (id: string): id is RoutineId => ROUTINE_IDS.some((each) => each === id);

/** An exercise waits as long as it takes. A routine lasts its day, and a review into the small hours. */
export function canResume({ exerciseId, day, finishedAt }: Sitting, { today, hour }: Now) {
  const stillUp = exerciseId === 'evening' && hour < EVENING_UNTIL_HOUR;
  return !finishedAt && (!isRoutineId(exerciseId) || day >= (stillUp ? addDays(today, -1) : today));
}

export const sittingToResume = (sittings: readonly Sitting[], exerciseId: string, now: Now) =>
  sittings.find((sitting) => sitting.exerciseId === exerciseId && canResume(sitting, now));

/** The routine that Today offers. */
export function routineFor(sittings: readonly Sitting[], now: Now): RoutineId {
  const reviewRunsLate = now.hour < EVENING_UNTIL_HOUR && sittingToResume(sittings, 'evening', now);
  return now.hour >= EVENING_FROM_HOUR || reviewRunsLate ? 'evening' : 'morning';
}

/** The entry that a routine became on a day. */
export const routineEntry = (entries: readonly Entry[], id: RoutineId, day: Day) =>
  entries.find((entry) => entry.exerciseId === id && entry.day === day && isKept(entry));
