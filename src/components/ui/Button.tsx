import { ActivityIndicator } from 'react-native';
import { themedStyles, useColors } from '../../contexts/theme';
import { radius, space, TOUCH } from '../../theme/tokens';
import { Icon, type IconName } from './Icon';
import { Text, type Ink } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: 'filled' | 'outlined' | 'text';
  size?: keyof typeof HEIGHTS;
  icon?: IconName;
  /** A round button. The label is then only for screen readers. */
  iconOnly?: boolean;
  danger?: boolean;
  busy?: boolean;
}

const HEIGHTS = { small: TOUCH, medium: 48, large: 56 };

export function Button({
  label,
  icon,
  iconOnly,
  kind = iconOnly ? 'outlined' : 'filled',
  size = iconOnly ? 'small' : 'medium',
  danger,
  busy,
  onPress,
  style,
  ...props
}: Props) {
  const styles = useStyles();
  const colors = useColors();
  const tint = danger ? 'danger' : 'accent';
  const ink: Ink = kind === 'filled' ? 'onAccent' : tint;
  const side = HEIGHTS[size];

  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      {...props}
      onPress={() => busy || onPress()}
      style={[
        styles.button,
        { minHeight: side, minWidth: side },
        !iconOnly && (size === 'small' || kind === 'text' ? styles.narrow : styles.wide),
        kind === 'filled' && { backgroundColor: colors[tint] },
        kind === 'outlined' && styles.outlined,
        kind === 'outlined' && iconOnly && styles.round,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon name={icon} color={ink} size={iconOnly ? 21 : 18} />
      )}
      {!iconOnly && (
        <Text
          variant={size === 'small' ? 'label' : 'strong'}
          color={ink}
          centered
          style={styles.label}
        >
          {label}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    borderRadius: radius.pill,
    maxWidth: '100%',
  },
  narrow: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  wide: { paddingHorizontal: space.gutter, paddingVertical: space.sm },
  outlined: { borderWidth: 1, borderColor: colors.outline },
  round: { borderColor: colors.hairline, backgroundColor: colors.card },
  label: { flexShrink: 1 },
}));
