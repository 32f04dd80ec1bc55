import { View } from 'react-native';
import { themedStyles, useTheme } from '../../contexts/theme';
import { MOOD_NAMES, MOODS, type Mood } from '../../rules/records/entry';
import { radius, space, TOUCH } from '../../theme/tokens';
import { Icon, type IconName } from '../ui/Icon';
import { Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const MOOD_ICONS: Record<Mood, IconName> = {
  1: 'thunderstorm-outline',
  2: 'rainy-outline',
  3: 'cloud-outline',
  4: 'partly-sunny-outline',
  5: 'sunny-outline',
};

/** Tapping the chosen mood again clears it. */
export function MoodPicker({
  value,
  onChange,
}: {
  value: Mood | null;
  onChange(mood: Mood | null): void;
}) {
  const styles = useStyles();
  return (
    <Row gap="xs" wrap role="radiogroup" aria-label="Mood">
      {MOODS.map((mood) => {
        const chosen = mood === value;
        const ink = chosen ? 'onAccent' : 'muted';
        return (
          <Touchable
            key={mood}
            role="radio"
            aria-checked={chosen}
            aria-label={`${MOOD_NAMES[mood]}, mood ${mood} of 5`}
            onPress={() => onChange(chosen ? null : mood)}
            style={[styles.option, chosen && styles.chosen]}
          >
            <Icon name={MOOD_ICONS[mood]} size={22} color={ink} />
            <Text variant="small" color={ink}>
              {MOOD_NAMES[mood]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

/** A mood's tile and name, for rows and legends. */
export function MoodLabel({ mood }: { mood: Mood }) {
  const backgroundColor = useTheme().palette.moods[mood];
  return (
    <Row gap="xs">
      <View style={[useStyles().tile, { backgroundColor }]} />
      <Text variant="small" color="muted">
        {MOOD_NAMES[mood]}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    flexGrow: 1,
    minWidth: TOUCH + space.xs,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.field,
  },
  chosen: { backgroundColor: colors.accent },
  tile: { width: 10, height: 10, borderRadius: 3, marginRight: 2 },
}));
