import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { BarChart } from '../../components/domain/BarChart';
import { Card } from '../../components/ui/Card';
import { Section } from '../../components/ui/Section';
import { Segmented } from '../../components/ui/Segmented';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { useHabitFigure } from '../../hooks/useHabits';
import { useToday } from '../../hooks/useToday';
import { completionByPeriod, periodStarts, type Span } from '../../rules/completion';
import { formatDay } from '../../rules/format';
import type { Habit } from '../../rules/records/habit';
import { space } from '../../theme/tokens';

const SPANS = [
  { value: 'week', label: 'Weeks' },
  { value: 'month', label: 'Months' },
] as const;

export function CompletionChart({ habit }: { habit: Habit }) {
  const [span, setSpan] = useState<Span>('week');
  const starts = periodStarts(span, useToday(), useFirstWeekday());
  const percents = useHabitFigure(habit, (history) => completionByPeriod(history, starts));
  const periods = (percents ? starts : []).map((start, at) => ({
    name: formatDay(start, span === 'week' ? 'short' : 'monthShort'),
    percent: percents?.[at] ?? null,
  }));
  const spoken = periods.flatMap(({ name, percent }) =>
    percent === null ? [] : `${name}: ${percent}%`,
  );

  return (
    <Section title="Completion">
      <Card style={styles.card}>
        <BarChart
          description={[`Share of due days done, by ${span}`, ...spoken].join('. ')}
          bars={periods.map(({ name, percent }, at) => ({
            value: percent ?? 0,
            label: at % 3 === 2 ? name : undefined,
            current: at === periods.length - 1,
          }))}
          max={100}
          formatValue={(value) => `${value}%`}
        />
        <Segmented label="Completion by" options={SPANS} value={span} onChange={setSpan} />
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({ card: { gap: space.lg } });
