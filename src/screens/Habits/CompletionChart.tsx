import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BarChart } from '../../components/domain/BarChart';
import { Card } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { Segmented } from '../../components/ui/Segmented';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { useHabitFigure } from '../../hooks/useHabits';
import { useToday } from '../../hooks/useToday';
import { completionByPeriod } from '../../rules/completion';
import { formatDay } from '../../rules/format';
import { recentSpans, type Unit } from '../../rules/history';
import type { Habit } from '../../rules/records/habit';
import { space } from '../../theme/tokens';

const PERIODS = 12;

const UNITS = [
  { value: 'week', label: 'Weeks' },
  { value: 'month', label: 'Months' },
] as const;

export function CompletionChart({ habit }: { habit: Habit }) {
  const [unit, setUnit] = useState<Unit>('week');
  const spans = recentSpans(useToday(), unit, PERIODS, useFirstWeekday());
  const percents = useHabitFigure(habit, (history) => completionByPeriod(history, spans));
  const periods = (percents ? spans : []).map(({ from }, at) => ({
    name: formatDay(from, unit === 'week' ? 'short' : 'monthShort'),
    percent: percents?.[at] ?? null,
  }));
  const spoken = periods.flatMap(({ name, percent }) =>
    percent === null ? [] : `${name}: ${percent}%`,
  );

  return (
    <Section title="Completion">
      <Card style={styles.card}>
        <BarChart
          description={[`Share of due days done, by ${unit}`, ...spoken].join('. ')}
          bars={periods.map(({ name, percent }, at) => ({
            value: percent ?? 0,
            label: at % 3 === 2 ? name : undefined,
            current: at === periods.length - 1,
          }))}
          max={100}
          formatValue={(value) => `${value}%`}
        />
        <Segmented label="Completion by" options={UNITS} value={unit} onChange={setUnit} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: space.lg } });
