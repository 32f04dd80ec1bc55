import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useColors } from '../../contexts/theme';

/** A line of tiles. A dashed stroke lays them along its curve, as a mosaic maker would. */
interface Course {
  d: string;
  /** The distance from one tile to the next. */
  pitch?: number;
  amber?: boolean;
  opacity?: number;
}

const TILE = 6;
const GROUT = 2;
const PITCH = TILE + GROUT;

/** Part of a circle, clockwise from its left, in a whole number of tiles. */
function arc(x: number, y: number, r: number, halves: 1 | 2): Course {
  const length = halves * Math.PI * r + (halves === 1 ? GROUT : 0);
  const half = (across: number) => `a${r} ${r} 0 0 1 ${across} 0`;
  return {
    d: `M${x - r} ${y}${half(2 * r)}${halves === 2 ? half(-2 * r) : ''}`,
    pitch: length / Math.round(length / PITCH),
  };
}

const PICTURES = {
  rings: [
    { ...arc(80, 60, 6, 2), amber: true },
    ...[1, 0.65, 0.38, 0.18].map((opacity, ring) => ({
      ...arc(80, 60, 16 + ring * 9, 2),
      opacity,
    })),
  ],
  porch: [
    { d: 'M73 22h14', amber: true },
    { d: 'M57 30h46', opacity: 0.65 },
    { d: 'M41 38h78' },
    ...[50, 70, 90, 110].map((x) => ({ d: `M${x} 43v38`, opacity: 0.65 })),
    { d: 'M41 86h78' },
    { d: 'M33 94h94', opacity: 0.38 },
    { d: 'M25 102h110', opacity: 0.18 },
  ],
  book: [
    ...[0.25, 0.32, 0.4, 0.5, 0.6, 0.72, 1].flatMap((opacity, line) =>
      [-1, 1].map((side) => ({
        d: `M${80 + 5 * side} ${37 + line * 8}q${20 * side} -12 ${45.2 * side} -6`,
        opacity,
      })),
    ),
    { d: 'M80 36v70', amber: true },
  ],
  sunrise: [
    ...[1, 1, 0.7, 0.4, 0.2].map((opacity, ring) => ({
      ...arc(80, 62, 7 + ring * 8.5, 1),
      amber: true,
      opacity,
    })),
    ...[1, 0.65, 0.38, 0.18].map((opacity, wave) => ({
      d: `M${24 + wave * 14} ${71 + wave * 9.5}q7 ${wave % 2 ? 3 : -3} 14 0${'t14 0'.repeat(7 - 2 * wave)}`,
      pitch: 7.3,
      opacity,
    })),
  ],
} satisfies Record<string, Course[]>;

export function Picture({ name }: { name: keyof typeof PICTURES }) {
  const colors = useColors();
  const courses: Course[] = PICTURES[name];
  return (
    <View aria-hidden style={{ backgroundColor: colors.accentSoft }}>
      <Svg width="100%" height={152} viewBox="10 0 140 120">
        {courses.map(({ d, pitch = PITCH, amber, opacity }) => (
          <Path
            key={d}
            d={d}
            fill="none"
            stroke={amber ? colors.amber : colors.accent}
            strokeOpacity={opacity}
            strokeWidth={TILE}
            strokeDasharray={[pitch - GROUT, GROUT]}
          />
        ))}
      </Svg>
    </View>
  );
}
