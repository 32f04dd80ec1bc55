import { StyleSheet } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { formatPercentUsed, formatTimeLeft, type LifeClock } from '../../rules/clock';
import { formatNumber } from '../../rules/format';
import { space } from '../../theme/tokens';

const Figure = ({ value, words }: { value: string; words: string }) => (
  <Column accessible>
    <Text variant="serifHeading" color="onAccent">
      {value}{' '}
    </Text>
    <Text variant="small" color="onAccent">
      {words}
    </Text>
  </Column>
);

const unit = (count: number, one: string) => (count === 1 ? one : `${one}s`);

export function ClockFigures({ clock }: { clock: LifeClock }) {
  const { yearsLived, daysLived, daysLeft, bonusDays } = clock;
  return (
    <Card hero style={styles.card}>
      {bonusDays > 0 ? (
        <Text variant="title" color="onAccent">
          {formatTimeLeft(clock)}
        </Text>
      ) : (
        <Row accessible wrap style={styles.headline}>
          <Text variant="figure" color="onAccent">
            {formatNumber(daysLeft)}{' '}
          </Text>
          <Text variant="quote" color="onAccent">
            {unit(daysLeft, 'day')} left
          </Text>
        </Row>
      )}
      <Row wrap spread gap="md">
        <Figure value={formatNumber(yearsLived)} words={`${unit(yearsLived, 'year')} lived`} />
        <Figure value={formatNumber(daysLived)} words={`${unit(daysLived, 'day')} lived`} />
        <Figure value={formatPercentUsed(clock)} words="of life used" />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, paddingHorizontal: space.gutter },
  headline: { alignItems: 'baseline', gap: 0 },
});
