import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { useTheme } from '../../contexts/theme';
import { motion } from '../../theme/tokens';

export function Rise({ style, ...props }: ViewProps) {
  return <View {...props} style={[style, !useTheme().reducedMotion && styles.rising]} />;
}

const styles = StyleSheet.create({
  rising: {
    animationKeyframes: [
      { from: { opacity: motion.riseOpacity, transform: `translateY(${motion.riseDistance}px)` } },
    ],
    animationDuration: `${motion.riseMs}ms`,
    animationTimingFunction: 'ease-out',
  } as ViewStyle,
});
