import { use, useMemo, useState, type ReactNode } from 'react';
import {
  Animated,
  Pressable,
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
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
}

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

/** The base of everything that can be tapped: it springs in, with a light haptic. */
export function Touchable({ onPress, style, ...props }: TouchableProps) {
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
      onPress={() => {
        if (hapticsOn && stores) tapHaptic().catch(stores.activity.logCrash);
        onPress();
      }}
      style={[style, look]}
    />
  );
}
