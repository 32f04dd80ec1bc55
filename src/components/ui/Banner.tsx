import { StyleSheet, View } from 'react-native';
import { useColors } from '../../contexts/theme';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { radius, space } from '../../theme/tokens';
import { Button } from './Button';
import { Icon, TONES, type IconName, type Tone } from './Icon';
import { Column } from './Layout';
import { Text } from './Text';

interface Props {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
}

/** A message that stays on the screen for as long as it holds. */
export function Banner({ message, tone = 'amber', icon, action }: Props) {
  const { ground, ink } = TONES[tone];
  const colors = useColors();
  const urgent = tone === 'danger';
  useAnnouncement(urgent ? message : undefined);
  return (
    <View
      role={urgent ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[ground], borderColor: `${colors[ink]}33` }]}
    >
      <Icon
        name={icon ?? (urgent ? 'alert-circle-outline' : 'information-circle-outline')}
        color={ink}
      />
      <Column fill>
        <Text variant="small">{message}</Text>
        {action && (
          <Button {...action} kind="text" size="small" danger={urgent} style={styles.action} />
        )}
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: space.md,
    padding: space.lg,
    borderWidth: 1,
    borderRadius: radius.field,
  },
  action: { alignSelf: 'flex-start', marginLeft: -space.lg, marginBottom: -space.md },
});
