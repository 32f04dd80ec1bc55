import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { habitIcon } from '../../components/domain/habitIcon';
import { Card } from '../../components/ui/Card';
import { CheckMark } from '../../components/ui/CheckMark';
import { IconTile } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { useHabitCheck, useHabitFigure } from '../../hooks/useHabits';
import { useLargeText } from '../../hooks/useLargeText';
import { useToday } from '../../hooks/useToday';
import { RECENT_DAYS, recentStates, tally } from '../../rules/habitDays';
import type { Habit } from '../../rules/records/habit';
import { describeWeekdays } from '../../rules/schedule';
import { currentStreak, describeStreak } from '../../rules/streak';
import { radius, space } from '../../theme/tokens';
import { HeatStrip } from './HeatStrip';

const CHECK_TARGET = 52;

export function HabitCard({ habit }: { habit: Habit }) {
  const navigation = useNavigation();
  const largeText = useLargeText();
  const { state, ticked, checkbox } = useHabitCheck(habit, useToday());
  const streak = describeStreak(useHabitFigure(habit, currentStreak));
  const weekdays = describeWeekdays(habit.days, useFirstWeekday());
  const states = useHabitFigure(habit, recentStates);
  const { done, total } = tally(states ?? []);
  const lately = total > 0 ? `, ${done} of ${total} done in the last ${RECENT_DAYS} days` : '';
  const checkable = state !== 'free';

  return (
    <View testID="habit-card">
      <Card
        aria-label={`${habit.name}, ${streak}, ${weekdays}${lately}`}
        onPress={() => navigation.navigate('Habit', { id: habit.id })}
        style={styles.card}
      >
        <Row gap="md" style={[styles.heading, checkable && styles.besideCheck]}>
          {!largeText && <IconTile name={habitIcon(habit)} />}
          <Column fill>
            <Text variant="strong">{habit.name}</Text>
            <Text variant="small" color="muted">
              {streak} · {state === 'rest' ? 'Resting today' : weekdays}
            </Text>
          </Column>
        </Row>
        <HeatStrip states={states} />
      </Card>
      {/* Beside the card's button, since a screen reader can't reach one control inside another. */}
      {checkable && (
        <Touchable {...checkbox} aria-label={`${habit.name} today`} style={styles.check}>
          <CheckMark checked={ticked} />
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  heading: { alignItems: 'flex-start' },
  besideCheck: { paddingRight: CHECK_TARGET - space.md },
  check: {
    position: 'absolute',
    top: space.lg,
    right: space.sm,
    width: CHECK_TARGET,
    height: CHECK_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});
