import { View, type ViewStyle } from 'react-native';
import { useTheme } from '../../../contexts/theme';
import type { FadeProps } from './Fade';

export function Fade({ shown, ms, style, ...props }: FadeProps) {
  const fading = {
    opacity: Number(shown),
    transitionProperty: 'opacity',
    transitionDuration: `${useTheme().reducedMotion ? 0 : ms}ms`,
  } as ViewStyle;
  return <View {...props} style={[style, fading]} />;
}
