import { use, useMemo, useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
  type NativeTouchEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { StoresContext } from '../../contexts/stores';
import { useTheme } from '../../contexts/theme';
import { tapHaptic } from '../../services/tapHaptic';
import { motion } from '../../theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress(): void;
  /** Takes quick taps one by one, as a stepper does. Otherwise a double tap counts once. */
  repeats?: boolean;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const DOUBLE_TAP = { ms: 300, distance: 16 };
let lastTap: NativeTouchEvent | undefined;

// Shared by all controls, since the first tap may have put another one under the finger.
function isSecondTap(tap: NativeTouchEvent | undefined) {
  const first = lastTap;
  const second =
    !!first &&
    !!tap &&
    tap.timestamp - first.timestamp < DOUBLE_TAP.ms &&
    Math.hypot(tap.pageX - first.pageX, tap.pageY - first.pageY) < DOUBLE_TAP.distance;
  lastTap = second ? undefined : tap;
  return second;
}

/** The base of everything that can be tapped: it springs in, with a light haptic. */
export function Touchable({ onPress, repeats, style, ...props }: TouchableProps) {
  const { reducedMotion, hapticsOn } = useTheme();
  const stores = use(StoresContext);
  const [pressed] = useState(() => new Animated.Value(0));
  const springTo = (toValue: number) =>
    Animated.spring(pressed, { toValue, speed: 40, useNativeDriver: true }).start();
  const { disabled } = props;
  const look = useMemo(() => {
    const between = (...outputRange: number[]) =>
      pressed.interpolate({ inputRange: [0, 1], outputRange });
    return {
      transform: [{ scale: between(1, reducedMotion ? 1 : motion.pressedScale) }],
      // Animated when disabled too: after one press, iOS ignores a plain opacity on this view.
      opacity: between(disabled ? motion.disabledOpacity : 1, motion.pressedOpacity),
    };
  }, [pressed, reducedMotion, disabled]);

  return (
    <AnimatedPressable
      role="button"
      {...props}
      onPressIn={() => springTo(1)}
      onPressOut={() => springTo(0)}
      onPress={(event) => {
        if (isSecondTap(event?.nativeEvent) && !repeats) return;
        if (hapticsOn && stores) tapHaptic().catch(stores.activity.logCrash);
        onPress();
      }}
      style={[style, look]}
    />
  );
}
