import { Text as NativeText, StyleSheet, type TextProps, type TextStyle } from 'react-native';
import { themedStyles } from '../../contexts/theme';
import { typography, type TextVariant } from '../../theme/typography';

export type Ink = 'text' | 'muted' | 'accent' | 'onAccent' | 'amberText' | 'danger';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: Ink;
  centered?: boolean;
  /** Makes this a heading for screen readers. */
  level?: 1 | 2 | 3;
}

export function Text({
  variant = 'body',
  color = 'text',
  centered,
  level,
  style,
  ...props
}: Props) {
  const inks = useInks();
  return (
    <NativeText
      maxFontSizeMultiplier={typography[variant].maxScale}
      {...(level && { role: 'heading', 'aria-level': level })}
      {...props}
      style={[variants[variant], inks[color], centered && inks.centered, style]}
    />
  );
}

const variants = StyleSheet.create<Record<string, TextStyle>>(
  Object.fromEntries(Object.entries(typography).map(([name, { style }]) => [name, style])),
);

const useInks = themedStyles((colors) => ({
  text: { color: colors.text },
  muted: { color: colors.muted },
  accent: { color: colors.accent },
  onAccent: { color: colors.onAccent },
  amberText: { color: colors.amberText },
  danger: { color: colors.danger },
  centered: { textAlign: 'center' },
}));
