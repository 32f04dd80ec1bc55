import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { useTheme } from '../../../contexts/theme';
import { useLargeText } from '../../../hooks/useLargeText';
import { FULLNESS, type Breath } from '../../../rules/breathing';
import { radius, space } from '../../../theme/tokens';
import { TileRing } from './TileRing';

const LARGEST = 380;
const SHARE_OF_HEIGHT = { usual: 0.38, besideLargeText: 0.3 };

// From the halo inwards: each disc's size with empty and with full lungs. The halo opens furthest.
const DISCS = [
  { empty: 0.56, full: 0.9, color: 'card', opacity: 0.6 },
  { empty: 0.47, full: 0.76, color: 'accentSoft', opacity: 1 },
  { empty: 0.38, full: 0.6, color: 'accent', opacity: 0.2 },
] as const;

function Disc({
  fullness,
  empty,
  full,
  color,
  opacity,
}: (typeof DISCS)[number] & { fullness: SharedValue<number> }) {
  const { palette, reducedMotion } = useTheme();
  const breathing = useAnimatedStyle(() => {
    const eased = (1 - Math.cos(Math.PI * fullness.get())) / 2;
    // Without motion, the circle keeps its size and deepens in colour instead.
    return reducedMotion
      ? { opacity: opacity * (0.3 + 0.7 * eased), transform: [{ scale: full }] }
      : { opacity, transform: [{ scale: empty + (full - empty) * eased }] };
  });
  return (
    <Animated.View
      testID="breath-disc"
      style={[styles.round, { backgroundColor: palette.colors[color] }, breathing]}
    />
  );
}

interface Props {
  breath: Breath | null;
  moving: boolean;
  /** How much of the session has passed, from 0 to 1. */
  share: number;
  children: ReactNode;
}

/** The circle in its halo. React sets it going once a phase, and Reanimated draws the frames. */
export function Circle({ breath, moving, share, children }: Props) {
  const { width, height } = useWindowDimensions();
  const tallest = height * SHARE_OF_HEIGHT[useLargeText() ? 'besideLargeText' : 'usual'];
  const size = Math.min(LARGEST, width - 2 * space.gutter, tallest);
  const fullness = useSharedValue(0);

  const follow = useEffectEvent(() => {
    if (!breath) return;
    fullness.set(breath.fullness);
    if (!moving) return;
    fullness.set(
      withTiming(FULLNESS[breath.phase].to, {
        duration: breath.phaseMsLeft,
        easing: Easing.linear,
        reduceMotion: ReduceMotion.Never,
      }),
    );
  });
  useEffect(() => follow(), [breath?.cycle, breath?.phase, moving]);

  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      <TileRing share={share} />
      {DISCS.map((disc) => (
        <Disc key={disc.full} fullness={fullness} {...disc} />
      ))}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  round: { position: 'absolute', width: '100%', height: '100%', borderRadius: radius.pill },
});
