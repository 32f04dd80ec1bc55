import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { MonthCalendar, type DayLook } from '../../components/domain/MonthCalendar';
import { Chip } from '../../components/ui/Chip';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useStores } from '../../contexts/stores';
import { useColors } from '../../contexts/theme';
import { useHabitFigure } from '../../hooks/useHabits';
import { useToday } from '../../hooks/useToday';
import { addDays, addMonths, daysBetween, startOfMonth, type Day } from '../../rules/days';
import { isTicked, statesBetween, type DayState } from '../../rules/habitDays';
import type { Habit } from '../../rules/records/habit';
import { space } from '../../theme/tokens';

const LOOKS: Record<DayState, DayLook> = {
  done: { fill: 'solid', says: 'done' },
  extra: { fill: 'solid', says: 'done, though not due' },
  rest: { fill: 'accent', says: 'rest day' },
  missed: { fill: 'muted', says: 'not done' },
  open: { says: 'still open' },
  free: { says: 'not due' },
};

const MARKS = [
  { value: 'done', label: 'Done' },
  { value: 'rest', label: 'Rest' },
] as const;

export function HabitCalendar({ habit }: { habit: Habit }) {
  const { habits, activity } = useStores();
  const { accent } = useColors();
  const today = useToday();
  const [month = startOfMonth(today), setMonth] = useState<Day>();
  const [mark, setMark] = useState<'done' | 'rest'>('done');
  const states = useHabitFigure(habit, (history) =>
    statesBetween(history, month, addDays(addMonths(month, 1), -1)),
  );
  const stateOf = (day: Day) => states?.[daysBetween(month, day)];

  function lookOf(day: Day) {
    const state = stateOf(day);
    return state ? { ...LOOKS[state], dot: state === 'rest' ? accent : undefined } : {};
  }

  function toggle(day: Day) {
    const state = stateOf(day);
    if (!state) return;
    const marked = mark === 'done' ? isTicked(state) : state === 'rest';
    habits.mark(habit.id, day, marked ? 'open' : mark).catch(activity.report);
  }

  return (
    <MonthCalendar month={month} onMonthChange={setMonth} lookOf={lookOf} onPressDay={toggle}>
      <Column style={styles.marks}>
        <Row spread wrap>
          <Text variant="small" color="muted">
            Tap a day to mark it as
          </Text>
          <Row role="radiogroup" aria-label="Mark days as">
            {MARKS.map(({ value, label }) => (
              <Chip
                key={value}
                role="radio"
                label={label}
                selected={value === mark}
                onPress={() => setMark(value)}
              />
            ))}
          </Row>
        </Row>
        {mark === 'rest' && (
          <Text variant="small" color="muted" style={styles.note}>
            Rest is for days when you are ill or away. It neither adds to a streak nor breaks it.
          </Text>
        )}
      </Column>
    </MonthCalendar>
  );
}

const styles = StyleSheet.create({
  marks: { marginTop: space.sm, paddingHorizontal: space.sm },
  note: { paddingVertical: space.sm },
});
