import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Layout';
import { themedStyles } from '../../contexts/theme';
import { mark } from '../../theme/mark';
import { space, TOUCH } from '../../theme/tokens';

interface Props {
  /** From 0. */
  step: number;
  count: number;
  onBack(): void;
}

/** The way back, and a tile for each step. */
export function StepBar({ step, count, onBack }: Props) {
  const styles = useStyles();
  return (
    <Row spread style={styles.bar}>
      <View style={styles.side}>
        {step > 0 && <Button label="Back" icon="chevron-back" iconOnly onPress={onBack} />}
      </View>
      <Row accessible role="img" aria-label={`Step ${step + 1} of ${count}`}>
        {Array.from({ length: count }, (_, place) => (
          <View
            key={place}
            style={[styles.tile, place === step && styles.current, place > step && styles.ahead]}
          />
        ))}
      </Row>
      <View style={styles.side} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { paddingHorizontal: space.card, paddingTop: space.md },
  side: { width: TOUCH, height: TOUCH },
  tile: { width: 10, height: 10, borderRadius: 3, backgroundColor: colors.accent },
  current: { backgroundColor: colors.amber },
  ahead: { opacity: mark.aheadOpacity },
}));
