import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useHabitFigure } from '../../hooks/useHabits';
import { useLargeText } from '../../hooks/useLargeText';
import { percentDone } from '../../rules/completion';
import { formatNumber } from '../../rules/format';
import { RECENT_DAYS, recentStates, tally } from '../../rules/habitDays';
import type { Habit } from '../../rules/records/habit';
import { currentStreak, longestStreak } from '../../rules/streak';
import { space } from '../../theme/tokens';

function Figure({ label, value, unit = '' }: { label: string; value?: number; unit?: string }) {
  const known = value !== undefined && formatNumber(value) + unit;
  return (
    <View accessible role="group" aria-label={`${label}: ${known || 'not known yet'}`}>
      <Text variant="title" color="onAccent" centered>
        {known || '–'}
      </Text>
      <Text variant="small" color="onAccent" centered>
        {label}
      </Text>
    </View>
  );
}

export function HabitFigures({ habit }: { habit: Habit }) {
  const stacked = useLargeText();
  const current = useHabitFigure(habit, currentStreak);
  const longest = useHabitFigure(habit, longestStreak);
  const recent = tally(useHabitFigure(habit, recentStates) ?? []);
  return (
    <Card hero style={[styles.card, !stacked && styles.sideBySide]}>
      <Figure label="Day streak" value={current} />
      <Figure label="Longest" value={longest} />
      <Figure
        label={`Last ${RECENT_DAYS} days`}
        value={recent.total > 0 ? percentDone(recent) : undefined}
        unit="%"
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, paddingHorizontal: space.md },
  sideBySide: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-around' },
});
