import { addYears, daysBetween, yearOf, type Day } from './days';
import { formatCount, formatNumber } from './format';
import type { Profile } from './records/profile';

export type Life = Pick<Profile, 'birthDate' | 'lifespanYears'>;

const DAYS_A_YEAR = 365.25;

function ageOn(birthDate: Day, day: Day): number {
  const years = Number(yearOf(day)) - Number(yearOf(birthDate));
  return addYears(birthDate, years) <= day ? years : years - 1;
}

/** The mortality clock's figures. None is negative, even on a device whose date is before the birth. */
export function lifeClock({ birthDate, lifespanYears }: Life, today: Day) {
  const endsOn = addYears(birthDate, lifespanYears);
  const daysLived = Math.max(0, daysBetween(birthDate, today));
  return {
    endsOn,
    yearsLived: Math.max(0, ageOn(birthDate, today)),
    weeksLived: Math.floor(daysLived / 7),
    daysLived,
    daysLeft: Math.max(0, daysBetween(today, endsOn)),
    bonusDays: Math.max(0, daysBetween(endsOn, today)),
    percent: Math.min(100, (100 * daysLived) / (lifespanYears * DAYS_A_YEAR)),
  };
}

export type LifeClock = ReturnType<typeof lifeClock>;

/** "16,436 days left", or past the lifespan "Bonus days: 12". */
export const formatTimeLeft = ({ daysLeft, bonusDays }: LifeClock) =>
  bonusDays > 0 ? `Bonus days: ${formatNumber(bonusDays)}` : `${formatCount(daysLeft, 'day')} left`;

export const formatPercentUsed = ({ percent }: LifeClock) =>
  `${formatNumber(Math.round(percent * 10) / 10)}%`;
