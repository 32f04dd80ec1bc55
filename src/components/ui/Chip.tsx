import { View } from 'react-native';
import { themedStyles, useColors } from '../../contexts/theme';
import { radius, space, TOUCH } from '../../theme/tokens';
import { Icon, TONES, type IconName, type Tone } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon?: IconName;
  /** Given, the chip is a checkbox, or a radio with `role="radio"`. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, style, ...props }: ChipProps) {
  const styles = useStyles();
  const ink = selected ? 'onAccent' : 'accent';
  return (
    <Touchable
      aria-label={label}
      {...(selected !== undefined && { role: 'checkbox', 'aria-checked': selected })}
      {...props}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={15} color={ink} />}
        <Text variant="label" color={ink} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** A small tinted label that can't be tapped. */
export function Badge({
  label,
  icon,
  tone = 'accent',
}: {
  label: string;
  icon?: IconName;
  tone?: Tone;
}) {
  const styles = useStyles();
  const { ground, ink } = TONES[tone];
  return (
    <View style={[styles.pill, styles.badge, { backgroundColor: useColors()[ground] }]}>
      {icon && <Icon name={icon} size={13} color={ink} />}
      <Text variant="label" color={ink} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  target: {
    minHeight: TOUCH,
    minWidth: TOUCH,
    maxWidth: '100%',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
  chip: {
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: space.sm,
    backgroundColor: colors.accentSoft,
  },
  selected: { backgroundColor: colors.accent },
  badge: { gap: space.xs, paddingHorizontal: 10, paddingVertical: 3, maxWidth: '100%' },
  label: { flexShrink: 1 },
}));
