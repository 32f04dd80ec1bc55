import { useMemo } from 'react';
import { Animated, StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { useColors } from '../../contexts/theme';
import { formatCount } from '../../rules/format';
import type { LifeYear } from '../../rules/lifeWeeks';
import { tilesExtent, tilesPath, type Cell } from '../../rules/mosaic';
import { TILE_OPACITY } from '../../theme/tiles';
import { Text } from '../ui/Text';

const TILE = { size: 8, gap: 2, radius: 2 };
const STEP = TILE.size + TILE.gap;
const HALO = 16;
const AGES_WIDTH = 42;
const COLUMNS = 52;
const WIDTH = AGES_WIDTH + tilesExtent(COLUMNS, TILE) + HALO;

/** An empty row parts the decades. */
const rowOf = (age: number) => age + Math.floor(age / 10);

/** A year of 53 weeks is set a little tighter, which keeps the edge straight. */
const columnOf = (place: number, count: number) => (place * (COLUMNS - 1)) / (count - 1);

const heightOf = (years: readonly LifeYear[]) =>
  tilesExtent(rowOf(years.length - 1) + 1, TILE) + 2 * HALO;

/** The age that is drawn at a share of the grid's height. */
export function ageAt(years: readonly LifeYear[], share: number): number {
  const row = Math.floor((share * heightOf(years) - HALO) / STEP);
  return years.find(({ age }) => rowOf(age) >= row)?.age ?? years.length - 1;
}

function cellsOf(years: readonly LifeYear[], includes: (week: number) => boolean) {
  const cells: Cell[] = [];
  for (const { age, weeks } of years) {
    weeks.forEach((week, place) => {
      if (includes(week)) cells.push({ column: columnOf(place, weeks.length), row: rowOf(age) });
    });
  }
  return cells;
}

const pathOf = (...choice: Parameters<typeof cellsOf>) => tilesPath(cellsOf(...choice), TILE);

interface Props {
  years: readonly LifeYear[];
  thisWeek: number;
  /** Given, these weeks keep the full colour and the other lived ones are paler. */
  practised?: ReadonlySet<number>;
  /** Runs from 0 to 1 to fill the lived weeks in from the top. */
  filling?: Animated.Value;
}

/** A life in tiles: one for each week, and a row for each year. */
export function WeekGrid({ years, thisWeek, practised, filling }: Props) {
  const colors = useColors();
  const { lived, ahead, now } = useMemo(
    () => ({
      lived: pathOf(years, (week) => week < thisWeek),
      ahead: pathOf(years, (week) => week > thisWeek),
      now: cellsOf(years, (week) => week === thisWeek),
    }),
    [years, thisWeek],
  );
  const tinted = useMemo(
    () => (practised?.size ? pathOf(years, (week) => week < thisWeek && practised.has(week)) : ''),
    [years, thisWeek, practised],
  );

  const height = heightOf(years);
  const shape = { width: '100%', aspectRatio: WIDTH / height } as const;
  const viewBox = `${-AGES_WIDTH} ${-HALO} ${WIDTH} ${height}`;
  const downTo = (row: number) => `${(100 * (HALO + row * STEP)) / height}%` as const;
  const { column, row } = now[0] ?? { column: 0, row: 0 };
  const halo = { cx: column * STEP + TILE.size / 2, cy: row * STEP + TILE.size / 2, r: HALO - 1 };
  const weeksAhead = (years.at(-1)?.weeks.at(-1) ?? thisWeek) - thisWeek;
  const facts = [
    `${formatCount(thisWeek, 'week')} lived`,
    practised?.size && `${formatCount(practised.size, 'week')} with practice`,
    `${formatCount(weeksAhead, 'week')} drawn ahead`,
  ];
  const filled = filling?.interpolate({ inputRange: [0, 1], outputRange: ['0%', downTo(row + 2)] });

  return (
    <View
      accessible
      role="img"
      aria-label={`Your life in weeks: ${facts.filter(Boolean).join(', ')}.`}
      style={shape}
    >
      <Svg width="100%" height="100%" viewBox={viewBox}>
        <Path
          d={filling ? lived + ahead : ahead}
          fill={colors.outline}
          fillOpacity={TILE_OPACITY.ahead}
        />
      </Svg>
      <Animated.View style={[styles.past, { height: filled ?? '100%' }]}>
        <View style={shape}>
          <Svg width="100%" height="100%" viewBox={viewBox}>
            <Path
              testID="weeks-lived"
              d={lived}
              fill={colors.accent}
              fillOpacity={practised ? TILE_OPACITY.lived : 1}
            />
            <Path testID="weeks-practised" d={tinted} fill={colors.accent} />
            <Circle
              {...halo}
              fill={colors.amber}
              fillOpacity={0.25}
              stroke={colors.amber}
              strokeWidth={2}
            />
            <Path
              d={tilesPath(now, TILE)}
              fill={colors.amber}
              stroke={colors.amber}
              strokeWidth={4}
            />
          </Svg>
        </View>
      </Animated.View>
      {years
        .filter(({ age }) => age % 10 === 0)
        .map(({ age }) => (
          <Text
            key={age}
            variant="tiny"
            color="muted"
            style={[styles.age, { top: downTo(rowOf(age)) }]}
          >
            {age}
          </Text>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  past: { position: 'absolute', top: 0, left: 0, right: 0, overflow: 'hidden' },
  age: {
    position: 'absolute',
    right: `${100 - (100 * AGES_WIDTH) / WIDTH}%`,
    marginRight: 6,
    marginTop: -3,
  },
});
