import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../contexts/theme';
import { RECENT_DAYS, type DayState } from '../../rules/habitDays';
import { tilesExtent, tilesPath } from '../../rules/mosaic';
import type { Colors } from '../../theme/palettes';

const TILE = { size: 8, gap: 2, radius: 2.5 };
// On the same pitch, so a day that was not due differs from a miss in size as well as colour.
const DOT = { size: 4, gap: 6, radius: 2 };
const WIDTH = tilesExtent(RECENT_DAYS, TILE);

const LAYERS: { shows: DayState[]; color: keyof Colors; shape: typeof TILE }[] = [
  { shows: ['done', 'extra'], color: 'accent', shape: TILE },
  { shows: ['missed'], color: 'sunken', shape: TILE },
  { shows: ['open'], color: 'amber', shape: TILE },
  { shows: ['rest'], color: 'accent', shape: DOT },
  { shows: ['free'], color: 'hairline', shape: DOT },
];

/** A tile a day, with today on the right. It keeps its room while the days are loading. */
export function HeatStrip({ states = [] }: { states?: readonly DayState[] }) {
  const colors = useColors();
  return (
    <View aria-hidden style={styles.strip}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${WIDTH} ${TILE.size}`}>
        {LAYERS.map(({ shows, color, shape }) => {
          const inset = (TILE.size - shape.size) / 2 / (TILE.size + TILE.gap);
          const cells = states.flatMap((state, day) =>
            shows.includes(state) ? { column: day + inset, row: inset } : [],
          );
          return (
            cells.length > 0 && (
              <Path
                key={shows[0]}
                testID={`heat-${shows[0]}`}
                d={tilesPath(cells, shape)}
                fill={colors[color]}
              />
            )
          );
        })}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({ strip: { width: '100%', aspectRatio: WIDTH / TILE.size } });
