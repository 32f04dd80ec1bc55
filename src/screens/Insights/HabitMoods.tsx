import { View } from 'react-native';
import { percent } from '../../components/domain/ChartFrame';
import { Loading } from '../../components/ui/EmptyState';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useStores } from '../../contexts/stores';
import { themedStyles } from '../../contexts/theme';
import { useLoadSpan } from '../../hooks/useRecordsIn';
import { useSelect } from '../../hooks/useSelect';
import { useToday } from '../../hooks/useToday';
import { addDays, type Day } from '../../rules/days';
import { formatCount } from '../../rules/format';
import { periodsTouching } from '../../rules/history';
import { ENOUGH_DAYS, formatMoodScore, mean, moodsAroundHabit } from '../../rules/insights';
import { MOODS } from '../../rules/records/entry';
import { checkKey } from '../../rules/records/habit';
import { radius, space } from '../../theme/tokens';
import { Finding } from './Finding';
import { useDayMoods } from './useDayMoods';

const DAYS = 180;

function useComparisons() {
  const { records } = useStores();
  const today = useToday();
  const span = { from: addDays(today, 1 - DAYS), to: today };
  const habits = useSelect(records.habits, (view) => view.all());
  const checks = useSelect(records.checks);
  const moods = useDayMoods(span);
  useLoadSpan(records.checks, span);
  if (!moods || !periodsTouching(checks, span).every(checks.isLoaded)) return undefined;

  return habits
    .filter(({ archived }) => !archived)
    .flatMap((habit) => {
      const checkOn = (day: Day) => checks.get(checkKey(habit.id, day));
      const sides = moodsAroundHabit(habit, checkOn, moods, today);
      return sides ? { habit, ...sides } : [];
    });
}

function Side({ name, moods, pale }: { name: string; moods: number[]; pale?: boolean }) {
  const styles = useStyles();
  const average = mean(moods);
  return (
    <Column accessible gap="xs">
      <Row spread>
        <Text variant="small" color="muted" style={styles.name}>
          {name}, {formatCount(moods.length, 'day')}
        </Text>
        <Text variant="label">{formatMoodScore(average)}</Text>
      </Row>
      <View style={styles.track}>
        <View
          style={[styles.bar, pale && styles.pale, { width: percent(average / MOODS.length) }]}
        />
      </View>
    </Column>
  );
}

export function HabitMoods() {
  const styles = useStyles();
  const comparisons = useComparisons();
  if (!comparisons) return <Loading />;
  if (comparisons.length === 0) {
    return (
      <Finding
        title="Not enough days yet"
        detail={`A habit appears here once you have noted a mood on ${ENOUGH_DAYS} days with it and ${ENOUGH_DAYS} days without.`}
      />
    );
  }

  return (
    <>
      <Text variant="small" color="muted">
        Your average mood out of 5, over the last {DAYS} days. A difference does not show that one
        causes the other.
      </Text>
      {comparisons.map(({ habit, done, notDone }) => (
        <Column key={habit.id} gap="sm" testID="habit-moods" style={styles.habit}>
          <Text variant="strong" level={3}>
            {habit.name}
          </Text>
          <Side name="With it" moods={done} />
          <Side name="Without it" moods={notDone} pale />
        </Column>
      ))}
    </>
  );
}

const useStyles = themedStyles((colors) => ({
  habit: { paddingTop: space.lg, borderTopWidth: 1, borderTopColor: colors.hairline },
  name: { flexShrink: 1 },
  track: { borderRadius: radius.pill, backgroundColor: colors.sunken },
  bar: { height: 6, borderRadius: radius.pill, backgroundColor: colors.accent },
  pale: { backgroundColor: colors.outline },
}));
