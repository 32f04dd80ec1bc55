import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../../theme/tokens';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

export function Column({ gap, fill, style, ...props }: Props) {
  return <View {...props} style={[gap && { gap: space[gap] }, fill && styles.fill, style]} />;
}

export function Row({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...props
}: Props & { wrap?: boolean; spread?: boolean }) {
  return (
    <Column
      gap={gap}
      {...props}
      style={[styles.row, wrap && styles.wrap, spread && styles.spread, style]}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
