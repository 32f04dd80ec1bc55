import { BlurView } from 'expo-blur';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { Card } from '../../components/ui/Card';
import { Text } from '../../components/ui/Text';
import { useTheme } from '../../contexts/theme';
import { tilesExtent, tilesPath } from '../../rules/mosaic';
import { space } from '../../theme/tokens';

const SHAPE = { size: 20, gap: 4, radius: 6 };
const [COLUMNS, ROWS] = [23, 8];
const SHADES = [0.08, 0.16, 0.28];
const TODAY = tilesPath([{ column: 15, row: 1 }], SHAPE);

const cells = Array.from({ length: COLUMNS * ROWS }, (_, place) => ({
  column: place % COLUMNS,
  row: Math.floor(place / COLUMNS),
}));
const layers = SHADES.map((opacity, shade) => ({
  opacity,
  path: tilesPath(
    cells.filter(
      ({ column, row }) =>
        ((column * column + row * 5 + column * row) % 7) % SHADES.length === shade,
    ),
    SHAPE,
  ),
}));

/** The headline on frosted glass, over a wall of tiles. */
export function PaywallHeadline({ subtitle }: { subtitle: string }) {
  const { colors, dark } = useTheme().palette;
  return (
    <Card hero flush>
      <View aria-hidden style={StyleSheet.absoluteFill}>
        <Svg
          width="100%"
          height="100%"
          viewBox={`0 0 ${tilesExtent(COLUMNS, SHAPE)} ${tilesExtent(ROWS, SHAPE)}`}
          preserveAspectRatio="xMidYMin slice"
        >
          {layers.map(({ opacity, path }) => (
            <Path key={opacity} d={path} fill={colors.onAccent} opacity={opacity} />
          ))}
          <Path d={TODAY} fill={colors.amber} />
        </Svg>
      </View>
      <BlurView intensity={30} tint={dark ? 'light' : 'dark'} style={styles.glass}>
        <View style={[StyleSheet.absoluteFill, styles.wash, { backgroundColor: colors.accent }]} />
        <Text variant="title" color="onAccent" level={1}>
          Hodie Plus
        </Text>
        <Text color="onAccent">{subtitle}</Text>
      </BlurView>
    </Card>
  );
}

const styles = StyleSheet.create({
  glass: { marginTop: 56, paddingHorizontal: space.card, paddingVertical: space.lg },
  wash: { opacity: 0.7 },
});
