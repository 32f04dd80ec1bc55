import { View } from 'react-native';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { themedStyles } from '../../contexts/theme';
import { useLargeText } from '../../hooks/useLargeText';
import { radius, space } from '../../theme/tokens';

interface Choice {
  title: string;
  detail: string;
  /** The spoken name. It holds the visible words, so that voice control finds it. */
  label: string;
  practised: boolean;
  current: boolean;
  disabled?: boolean;
  onPress(): void;
}

const GAP = 6;

/** The grid's tiles at the size of a thumb, for choosing a year or a week. */
export function ChoiceTiles({ choices }: { choices: readonly Choice[] }) {
  const styles = useStyles();
  const width = useLargeText() ? '33.3%' : '20%';
  return (
    <View style={styles.tiles}>
      {choices.map(({ title, detail, label, practised, current, ...control }, place) => (
        <View key={place} style={[styles.place, { width }]}>
          <Touchable
            {...control}
            aria-label={[label, current && 'now', practised && 'with practice']
              .filter(Boolean)
              .join(', ')}
            style={[styles.tile, practised && styles.practised, current && styles.current]}
          >
            <Text variant="strong" color={practised ? 'onAccent' : 'text'}>
              {title}
            </Text>
            <Text variant="small" color={practised ? 'onAccent' : 'muted'}>
              {detail}
            </Text>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
  place: { padding: GAP / 2 },
  tile: {
    alignItems: 'center',
    paddingVertical: space.sm,
    borderRadius: radius.field,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  practised: { borderColor: colors.accent, backgroundColor: colors.accent },
  current: { borderColor: colors.amber },
}));
