import type { Day } from './days';
import { weekNumbering } from './lifeWeeks';
import { standsAlone } from './mementos';
import { isKept, type Entry } from './records/entry';
import type { PracticeLog } from './records/practice';

/** The numbers of the weeks with an entry or a practice that Mementos shows. */
export function practisedWeeks(
  birthDate: Day,
  entries: readonly Entry[],
  logs: readonly PracticeLog[],
): ReadonlySet<number> {
  const weekOf = weekNumbering(birthDate);
  return new Set(
    [...entries.filter(isKept), ...logs.filter(standsAlone)].map(({ day }) => weekOf(day)),
  );
}
