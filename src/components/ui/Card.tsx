import { View, type ViewProps } from 'react-native';
import { themedStyles } from '../../contexts/theme';
import { CARD_SHADOW, radius, space } from '../../theme/tokens';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  /** Filled with the accent. One to a screen, with `onAccent` text. */
  hero?: boolean;
  /** Without padding, for rows or a picture. */
  flush?: boolean;
  onPress?(): void;
}

export function Card({ hero, flush, onPress, style, ...props }: Props) {
  const styles = useStyles();
  const look = [styles.card, hero && styles.hero, flush && styles.flush, style];
  return onPress ? (
    <Touchable {...props} onPress={onPress} style={look} />
  ) : (
    <View {...props} style={look} />
  );
}

const useStyles = themedStyles((colors) => ({
  card: {
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.card,
    padding: space.card,
    boxShadow: CARD_SHADOW,
  },
  hero: { backgroundColor: colors.accent, borderColor: colors.accent },
  flush: { padding: 0, overflow: 'hidden' },
}));
