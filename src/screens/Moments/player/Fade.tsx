import { useEffect } from 'react';
import { Animated, useAnimatedValue, type ViewProps } from 'react-native';
import { useTheme } from '../../../contexts/theme';

export interface FadeProps extends ViewProps {
  shown: boolean;
  ms: number;
}

export function Fade({ shown, ms, style, ...props }: FadeProps) {
  const duration = useTheme().reducedMotion ? 0 : ms;
  const opacity = useAnimatedValue(Number(shown));
  useEffect(() => {
    Animated.timing(opacity, { toValue: Number(shown), duration, useNativeDriver: true }).start();
  }, [opacity, shown, duration]);
  return <Animated.View {...props} style={[style, { opacity }]} />;
}
