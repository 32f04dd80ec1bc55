import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useColors } from '../../contexts/theme';
import { space } from '../../theme/tokens';
import { Button } from './Button';
import { IconTile, type IconName, type Tone } from './Icon';
import { Text } from './Text';

export interface EmptyStateProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
  action?: { label: string; onPress(): void; busy?: boolean };
  /** 1 where it is all that the screen shows. */
  level?: 1 | 2;
}

export function EmptyState({ icon, tone, title, message, action, level = 2 }: EmptyStateProps) {
  return (
    <View style={styles.centre}>
      <IconTile name={icon} tone={tone} size={64} />
      <Text variant="serifHeading" level={level} centered style={styles.apart}>
        {title}
      </Text>
      <Text color="muted" centered style={styles.message}>
        {message}
      </Text>
      {action && <Button {...action} style={styles.apart} />}
    </View>
  );
}

export function Loading({ label = 'Loading' }: { label?: string }) {
  return (
    <View style={styles.centre}>
      <ActivityIndicator aria-label={label} color={useColors().accent} />
    </View>
  );
}

const styles = StyleSheet.create({
  centre: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.gutter,
  },
  apart: { marginTop: space.md },
  message: { maxWidth: 320 },
});
