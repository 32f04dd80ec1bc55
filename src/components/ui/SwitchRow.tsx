import { View } from 'react-native';
import { themedStyles } from '../../contexts/theme';
import { radius } from '../../theme/tokens';
import { ListRow, type ListRowProps } from './ListRow';

interface Props extends Omit<ListRowProps, 'onPress' | 'trailing'> {
  value: boolean;
  onChange(value: boolean): void;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...props }: Props) {
  const styles = useStyles();
  return (
    <ListRow
      {...props}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.on]}>
          <View style={styles.thumb} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: { width: 48, padding: 3, borderRadius: radius.pill, backgroundColor: colors.outline },
  on: { alignItems: 'flex-end', backgroundColor: colors.accent },
  thumb: { width: 22, height: 22, borderRadius: radius.pill, backgroundColor: colors.card },
}));
