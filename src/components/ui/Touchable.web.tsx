import type { KeyboardEvent } from 'react';
import { Pressable, StyleSheet, type ViewStyle } from 'react-native';
import { useTheme } from '../../contexts/theme';
import { motion } from '../../theme/tokens';
import type { TouchableProps } from './Touchable';

const isSecondTap = (event: unknown) =>
  event instanceof MouseEvent && event.detail > 0 && event.detail % 2 === 0;

// The browser animates the press itself, where Animated would render on every frame.
export function Touchable({ onPress, repeats, style, role = 'button', ...props }: TouchableProps) {
  const { reducedMotion } = useTheme();

  // react-native-web takes the space bar only for buttons.
  function onKeyDown(event: KeyboardEvent) {
    if (
      event.key !== ' ' ||
      role === 'button' ||
      props.disabled ||
      event.target !== event.currentTarget
    )
      return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      {...{ ...props, role, onKeyDown }}
      onPress={({ nativeEvent }) => (repeats || !isSecondTap(nativeEvent)) && onPress()}
      style={({ pressed }) => [
        styles.eased,
        style,
        pressed && styles.dimmed,
        pressed && !reducedMotion && styles.shrunk,
        props.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  eased: {
    userSelect: 'none',
    transitionProperty: 'transform',
    transitionDuration: '140ms',
  } as ViewStyle,
  dimmed: { opacity: motion.pressedOpacity },
  shrunk: { transform: [{ scale: motion.pressedScale }] },
  disabled: { opacity: motion.disabledOpacity },
});
