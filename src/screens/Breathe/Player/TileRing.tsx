import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../../contexts/theme';

const COUNT = 64;
const TILE = 4;
const RADIUS = 99;

// Each tile is a short, wide stroke towards the centre. They run clockwise from the top.
const TILES = Array.from({ length: COUNT }, (_, at) => {
  const angle = (2 * Math.PI * at) / COUNT;
  const point = (r: number) =>
    `${(r * Math.sin(angle)).toFixed(2)} ${(-r * Math.cos(angle)).toFixed(2)}`;
  return `M${point(RADIUS)}L${point(RADIUS - TILE)}`;
});

/** The session as a ring of tiles, with an amber one for now. */
export function TileRing({ share }: { share: number }) {
  const { accent, amber } = useColors();
  const now = Math.min(COUNT - 1, Math.floor(share * COUNT));
  return (
    <Svg width="100%" height="100%" viewBox="-100 -100 200 200" style={StyleSheet.absoluteFill}>
      <Path d={TILES.join('')} stroke={accent} strokeOpacity={0.16} strokeWidth={TILE} />
      <Path d={TILES.slice(0, now + 1).join('')} stroke={accent} strokeWidth={TILE} />
      <Path d={TILES[now]} stroke={amber} strokeWidth={TILE} />
    </Svg>
  );
}
