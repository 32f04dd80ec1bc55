import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import { ageAt, WeekGrid } from '../../components/domain/WeekGrid';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useColors } from '../../contexts/theme';
import { useToday } from '../../hooks/useToday';
import { lifeClock, type Life } from '../../rules/clock';
import { formatCount } from '../../rules/format';
import { lifeYears } from '../../rules/lifeWeeks';
import { TILE_OPACITY } from '../../theme/tiles';
import { space } from '../../theme/tokens';
import { usePractisedWeeks } from './usePractisedWeeks';

const NO_WEEKS: ReadonlySet<number> = new Set();

export function LifeCard({ birthDate, lifespanYears }: Life) {
  const navigation = useNavigation();
  const { accent, amber } = useColors();
  const today = useToday();
  const { weeksLived } = lifeClock({ birthDate, lifespanYears }, today);
  const years = useMemo(
    () => lifeYears({ birthDate, lifespanYears }, weeksLived),
    [birthDate, lifespanYears, weeksLived],
  );
  const practised = usePractisedWeeks(birthDate, { from: birthDate, to: today });
  const grid = useRef<View>(null);
  const thisYear = years.findIndex(({ weeks }) => weeks.includes(weeksLived));

  const openYear = (age: number) =>
    navigation.navigate('LifeYear', { age: String(Math.min(age, thisYear)) });
  const openTouchedYear = ({ nativeEvent: { locationY } }: GestureResponderEvent) =>
    grid.current?.measure((_x, _y, _width, height) => openYear(ageAt(years, locationY / height)));

  const legend = [
    { name: 'Lived', backgroundColor: accent, opacity: TILE_OPACITY.lived },
    { name: 'With practice', backgroundColor: accent },
    { name: 'This week', backgroundColor: amber },
  ];

  return (
    <Card style={styles.card}>
      <Text variant="serifHeading" level={2}>
        {formatCount(weeksLived, 'week')} so far
      </Text>
      <View style={styles.legend}>
        {legend.map(({ name, ...look }) => (
          <Row key={name} style={styles.key}>
            <View style={[styles.tile, look]} />
            <Text variant="small" color="muted">
              {name}
            </Text>
          </Row>
        ))}
      </View>
      {/* A short cut for fingers. The button below leads to every year too. */}
      <View
        ref={grid}
        onStartShouldSetResponder={() => true}
        onResponderRelease={openTouchedYear}
        style={styles.grid}
      >
        <WeekGrid years={years} thisWeek={weeksLived} practised={practised ?? NO_WEEKS} />
      </View>
      <Button label="Revisit a week" kind="outlined" onPress={() => openYear(thisYear)} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md },
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.lg, marginTop: -space.sm },
  key: { gap: 6 },
  tile: { width: 10, height: 10, borderRadius: 3 },
  grid: { marginRight: -space.sm, pointerEvents: 'box-only' },
});
