import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { percent } from '../../components/domain/ChartFrame';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../contexts/theme';
import { useFirstWeekday } from '../../hooks/useFirstWeekday';
import { useToday } from '../../hooks/useToday';
import { yearOf, type Day } from '../../rules/days';
import { formatCount, formatDay } from '../../rules/format';
import { nearestMood, type DayMoods } from '../../rules/insights';
import { tilesPath } from '../../rules/mosaic';
import { MOOD_NAMES, MOODS } from '../../rules/records/entry';
import { YEAR_MOSAIC, yearMosaic } from '../../rules/yearMosaic';

const TILE = { size: 17, gap: 3, radius: 5 };
const STEP = TILE.size + TILE.gap;
const { columns, rows } = YEAR_MOSAIC;
const VIEW_BOX = `${-TILE.gap / 2} ${-TILE.gap / 2} ${columns * STEP} ${rows * STEP}`;

/** A tile for each day of the year, in the colour of its mood. */
export function MoodMosaic({ newYear, moods }: { newYear: Day; moods: DayMoods }) {
  const { palette } = useTheme();
  const today = useToday();
  const firstWeekday = useFirstWeekday();
  const months = useMemo(() => yearMosaic(newYear, firstWeekday), [newYear, firstWeekday]);
  const cells = months.flatMap((month) => month.cells);
  const where = (includes: (day: Day) => boolean) => cells.filter(({ day }) => includes(day));
  const groups = MOODS.map((mood) => ({
    mood,
    days: where((day) => nearestMood(moods.get(day) ?? 0) === mood),
  }));
  const counts = groups.map(
    ({ mood, days }) => `${MOOD_NAMES[mood]}: ${formatCount(days.length, 'day')}`,
  );
  const blank = where((day) => !moods.has(day));
  const now = where((day) => day === today);

  return (
    <View
      accessible
      role="img"
      aria-label={`Moods in ${yearOf(newYear)}. ${counts.join('; ')}.`}
      style={styles.mosaic}
    >
      <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
        <Path d={tilesPath(blank, TILE)} fill={palette.colors.sunken} />
        {groups.map(({ mood, days }) => (
          <Path key={mood} d={tilesPath(days, TILE)} fill={palette.moods[mood]} />
        ))}
        <Path
          d={tilesPath(now, TILE)}
          fill="none"
          stroke={palette.colors.amberText}
          strokeWidth={TILE.gap}
        />
      </Svg>
      {months.map(({ first, column, row }) => (
        <Text
          key={first}
          variant="tiny"
          color="muted"
          style={[styles.month, { left: percent(column / columns), top: percent(row / rows) }]}
        >
          {formatDay(first, 'monthShort')}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { width: '100%', aspectRatio: columns / rows },
  month: { position: 'absolute' },
});
