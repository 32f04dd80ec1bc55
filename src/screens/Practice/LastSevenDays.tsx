import { useMemo } from 'react';
import { View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useStores } from '../../contexts/stores';
import { themedStyles } from '../../contexts/theme';
import { useSelect } from '../../hooks/useSelect';
import { useToday } from '../../hooks/useToday';
import { addDays, yearOf } from '../../rules/days';
import { formatCount, formatDay, formatDuration } from '../../rules/format';
import { space } from '../../theme/tokens';

const DAYS = 7;

export function LastSevenDays() {
  const styles = useStyles();
  const today = useToday();
  const view = useSelect(useStores().records.practice);

  const { days, practised, summary } = useMemo(() => {
    const days = Array.from({ length: DAYS }, (_, at) => addDays(today, at + 1 - DAYS));
    const years = [...new Set(days.map(yearOf))];
    if (!years.every(view.isLoaded)) return { days, summary: 'Counting' };
    const logs = years.flatMap(view.inPeriod).filter((log) => days.includes(log.day));
    const practised = new Set(logs.map((log) => log.day));
    const seconds = logs.reduce((sum, log) => sum + log.seconds, 0);
    const total = `${formatDuration(seconds)} on ${formatCount(practised.size, 'day')}`;
    return { days, practised, summary: logs.length > 0 ? total : 'A clear page' };
  }, [view, today]);

  return (
    <Card style={styles.card}>
      <Column>
        <Text variant="small" color="muted">
          Last {DAYS} days
        </Text>
        <Text variant="strong">{summary}</Text>
      </Column>
      <Row gap="xs" aria-hidden>
        {days.map((day) => (
          <Column key={day} gap="xs">
            <View
              style={[
                styles.tile,
                practised?.has(day) && (day === today ? styles.practisedToday : styles.practised),
                day === today && styles.today,
              ]}
            />
            <Text variant="tiny" color="muted" centered>
              {formatDay(day, 'weekdayNarrow')}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    padding: space.lg,
  },
  tile: { width: 17, height: 17, borderRadius: 5, backgroundColor: colors.sunken },
  practised: { backgroundColor: colors.accent },
  practisedToday: { backgroundColor: colors.amber },
  today: { borderWidth: 2, borderColor: colors.amber },
}));
