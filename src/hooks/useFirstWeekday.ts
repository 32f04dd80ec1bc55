import { useCalendars } from 'expo-localization';

const MONDAY = 1;

/** The weekday on which the device's week starts, with Sunday as 0. */
export function useFirstWeekday(): number {
  const [{ firstWeekday }] = useCalendars();
  return firstWeekday ? firstWeekday - 1 : MONDAY;
}
