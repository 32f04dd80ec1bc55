import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useStores } from '../../contexts/stores';
import { themedStyles } from '../../contexts/theme';
import { ROUTINES } from '../../data/routines';
import { useLargeText } from '../../hooks/useLargeText';
import { useRoutineEntry } from '../../hooks/useRoutineEntry';
import { useSelect } from '../../hooks/useSelect';
import { formatClockTime } from '../../rules/format';
import { EVENING_FROM_HOUR, routineFor, sittingToResume } from '../../rules/routines';
import { radius, space, TOUCH } from '../../theme/tokens';

export function RoutineCard() {
  const styles = useStyles();
  const { navigate } = useNavigation();
  const { exercises, calendar } = useStores();
  const cramped = useLargeText();
  const now = useSelect(calendar);
  const sittings = useSelect(exercises.sittings, (view) => view.all());
  const id = routineFor(sittings, now);
  const { title, summary, icon } = ROUTINES[id];
  const begun = sittingToResume(sittings, id, now);
  const entry = useRoutineEntry(id);
  const done = begun ? undefined : entry;

  function words() {
    if (begun)
      return {
        caption: 'Resume',
        detail: `You are on step ${begun.at + 1} of ${begun.steps.length}`,
      };
    if (!done) return { caption: 'Your five minutes', detail: summary };
    const next = `Evening review from ${formatClockTime(`${EVENING_FROM_HOUR}:00`)}`;
    return { caption: 'Done', detail: id === 'morning' ? next : 'The day is written. Rest well.' };
  }

  const { caption, detail } = words();
  const ink = done ? 'accent' : 'onAccent';
  return (
    <Card
      hero={!done}
      testID="routine-card"
      accessibilityHint={done && 'Opens the entry'}
      onPress={() => (done ? navigate('Entry', { id: done.id }) : navigate('Routine', { id }))}
      style={[styles.card, done && styles.done]}
    >
      <Column fill style={styles.words}>
        <Row style={styles.caption}>
          <Icon name={icon} size={14} color={ink} />
          <Text variant="caption" color={ink} style={styles.shrinks}>
            {caption}
          </Text>
        </Row>
        <Text variant="serifHeading" color={ink}>
          {title}
        </Text>
        <Text variant="small" color={ink}>
          {detail}
        </Text>
      </Column>
      {!cramped && (
        <View style={[styles.disc, done && styles.ticked]}>
          <Icon
            name={done ? 'checkmark' : 'arrow-forward'}
            size={22}
            color={done ? 'onAccent' : 'accent'}
          />
        </View>
      )}
    </Card>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.lg },
  done: { backgroundColor: colors.accentSoft },
  words: { gap: 2 },
  caption: { gap: 6 },
  shrinks: { flexShrink: 1 },
  disc: {
    width: TOUCH,
    height: TOUCH,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onAccent,
  },
  ticked: { backgroundColor: colors.accent },
}));
