import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useColors } from '../../contexts/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { useProfile } from '../../hooks/useProfile';
import { useToday } from '../../hooks/useToday';
import { formatPercentUsed, formatTimeLeft, lifeClock } from '../../rules/clock';
import { formatCount } from '../../rules/format';
import { tilesExtent, tilesPath } from '../../rules/mosaic';
import { TILE_OPACITY } from '../../theme/tiles';
import { space } from '../../theme/tokens';

const TILE = { size: 5, gap: 1.5, radius: 1.5 };
const DECADE = 10;

/** A tile for each year, in rows of ten. */
function YearTiles({ age, lifespan }: { age: number; lifespan: number }) {
  const colors = useColors();
  const cells = Array.from({ length: Math.max(lifespan, age + 1) }, (_, year) => ({
    column: year % DECADE,
    row: Math.floor(year / DECADE),
  }));
  const tiles = (from: number, to?: number) => tilesPath(cells.slice(from, to), TILE);
  return (
    <Svg
      aria-hidden
      width={tilesExtent(DECADE, TILE)}
      height={tilesExtent(Math.ceil(cells.length / DECADE), TILE)}
    >
      <Path d={tiles(0, age)} fill={colors.accent} />
      <Path d={tiles(age, age + 1)} fill={colors.amber} />
      <Path d={tiles(age + 1)} fill={colors.outline} fillOpacity={TILE_OPACITY.ahead} />
    </Svg>
  );
}

export function ClockCard() {
  const navigation = useNavigation();
  const profile = useProfile();
  const clock = lifeClock(profile, useToday());
  const largeText = useLargeText();
  if (!profile.showClock) return null;

  return (
    <Card
      accessibilityHint="Opens the mortality clock"
      onPress={() => navigation.navigate('Clock')}
      style={styles.card}
    >
      <Column fill gap="xs">
        <Text variant="serifHeading">{formatTimeLeft(clock)}</Text>
        <Text variant="small" color="muted">
          {formatCount(clock.yearsLived, 'year')} lived · {formatPercentUsed(clock)}
        </Text>
      </Column>
      {!largeText && <YearTiles age={clock.yearsLived} lifespan={profile.lifespanYears} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg },
});
