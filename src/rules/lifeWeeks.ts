import type { Life } from './clock';
import { addDays, addYears, dayNumber, type Day } from './days';

/** A row of the week grid. Weeks are numbered from birth, starting at 0. */
export interface LifeYear {
  age: number;
  weeks: number[];
}

/** Gives the number of the week in which a day falls. */
export function weekNumbering(birthDate: Day) {
  const birth = dayNumber(birthDate);
  return (day: Day) => Math.floor((dayNumber(day) - birth) / 7);
}

export const firstDayOfWeek = (birthDate: Day, week: number) => addDays(birthDate, week * 7);

/**
 * Each year opens with its birthday's week and has 52 or 53, since rows of 52 would run ahead of
 * the user's age. Past the lifespan, years are added as they are reached.
 */
export function lifeYears({ birthDate, lifespanYears }: Life, thisWeek: number): LifeYear[] {
  const weekOf = weekNumbering(birthDate);
  const years: LifeYear[] = [];
  for (let age = 0, first = 0; age < lifespanYears || first <= thisWeek; age++) {
    const length = weekOf(addYears(birthDate, age + 1)) - first;
    years.push({ age, weeks: Array.from({ length }, (_, offset) => first + offset) });
    first += length;
  }
  return years;
}

/** The years up to the one that holds this week. */
export const yearsBegun = (life: Life, thisWeek: number) =>
  lifeYears({ ...life, lifespanYears: 0 }, thisWeek);
