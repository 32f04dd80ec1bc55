import { View } from 'react-native';
import { themedStyles } from '../../contexts/theme';
import { radius } from '../../theme/tokens';
import { Icon } from './Icon';

/** The look of a checkbox or a radio. The row around it takes the tap and the role. */
export function CheckMark({ checked }: { checked: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.ring, checked && styles.checked]}>
      {checked && <Icon name="checkmark" size={18} color="onAccent" />}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  ring: {
    width: 28,
    height: 28,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
  },
  checked: { borderColor: colors.accent, backgroundColor: colors.accent },
}));
