import { isRoutineId } from '../routines';
import { hasAnswers, isAnswered, type Sitting } from '../sitting';
import { entriesOf } from '../sittingEntry';
import type { Lists } from './lists';

/** The sittings whose answers are in no entry yet. */
export const unfinishedIn = ({ sittings, entries }: Lists) =>
  sittings.filter((sitting) => hasAnswers(sitting) && !entries.some(({ id }) => id === sitting.id));

/** Whether a device has all of a sitting's answers already, be it finished there or not. */
export function holdsAnswers({ entries, sittings }: Lists, sitting: Sitting) {
  const { exerciseId, day, mood, steps } = sitting;
  const versions = entries
    .concat(sittings.flatMap(entriesOf))
    .filter((entry) => entry.exerciseId === exerciseId)
    .filter((entry) => (isRoutineId(exerciseId) ? entry.day === day : entry.day >= day))
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt));
  // Joined, since a long answer runs on into the next entry.
  const written = versions.map(({ body }) => body).join('');
  const answers = steps.filter(isAnswered).flatMap((step) => [step, ...step.items]);
  return (
    answers.every(({ text }) => written.includes(text.trim())) &&
    (mood === null || versions.some((entry) => entry.mood === mood))
  );
}
