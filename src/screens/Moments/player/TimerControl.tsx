import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/ui/Icon';
import { Row } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useStores } from '../../../contexts/stores';
import { useLargeText } from '../../../hooks/useLargeText';
import { useSelect } from '../../../hooks/useSelect';
import { TIMER_MINUTES } from '../../../rules/listening';
import { radius, space, TOUCH } from '../../../theme/tokens';
import { INK } from '../shade';

export function TimerControl({ onChoose }: { onChoose(minutes: number | null): void }) {
  const chosen = useSelect(useStores().content.sceneChoices, (choices) => choices.timerMinutes);
  const cramped = useLargeText();
  return (
    <Row gap="md">
      {!cramped && <Icon name="timer-outline" />}
      <View role="radiogroup" aria-label="Timer" style={styles.options}>
        {[null, ...TIMER_MINUTES].map((minutes) => (
          <Touchable
            key={minutes}
            role="radio"
            aria-label={minutes ? `${minutes} minutes` : 'Timer off'}
            aria-checked={minutes === chosen}
            onPress={() => onChoose(minutes)}
            style={styles.option}
          >
            <View style={[styles.pill, minutes === chosen && styles.chosen]}>
              <Text variant="label" color={minutes === chosen ? 'onAccent' : 'text'} centered>
                {minutes ? `${minutes} min` : 'Off'}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  options: { flex: 1, flexDirection: 'row', flexWrap: 'wrap' },
  option: { flexGrow: 1, minWidth: TOUCH, minHeight: TOUCH, justifyContent: 'center' },
  pill: { paddingHorizontal: space.xs, paddingVertical: 7, borderRadius: radius.pill },
  chosen: { backgroundColor: INK },
});
