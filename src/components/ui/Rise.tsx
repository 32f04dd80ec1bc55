import { useEffect, useState } from 'react';
import { Animated, Easing, type ViewProps } from 'react-native';
import { useTheme } from '../../contexts/theme';
import { motion } from '../../theme/tokens';

/** Fades its content up. It starts readable, so nobody waits for it. */
export function Rise({ style, ...props }: ViewProps) {
  const { reducedMotion } = useTheme();
  const [risen] = useState(() => new Animated.Value(reducedMotion ? 1 : 0));
  const between = (...outputRange: number[]) =>
    risen.interpolate({ inputRange: [0, 1], outputRange });

  useEffect(() => {
    Animated.timing(risen, {
      toValue: 1,
      duration: motion.riseMs,
      easing: Easing.out(Easing.cubic),
      useNativeDriver: true,
    }).start();
  }, [risen]);

  return (
    <Animated.View
      {...props}
      style={[
        style,
        {
          opacity: between(motion.riseOpacity, 1),
          transform: [{ translateY: between(motion.riseDistance, 0) }],
        },
      ]}
    />
  );
}
