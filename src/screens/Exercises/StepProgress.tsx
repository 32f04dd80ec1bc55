import { StyleSheet } from 'react-native';
import { Column, Row } from '../../components/ui/Layout';
import { ProgressBar } from '../../components/ui/ProgressBar';
import { Text } from '../../components/ui/Text';
import { useLargeText } from '../../hooks/useLargeText';
import { placeIn, type Sitting } from '../../rules/sitting';
import { space } from '../../theme/tokens';

export function StepProgress({ sitting }: { sitting: Sitting }) {
  const cramped = useLargeText();
  const { number, count } = placeIn(sitting);
  return (
    <Column gap="sm" style={styles.progress}>
      <Row spread>
        {!cramped && (
          <Text variant="caption" color="muted" style={styles.title}>
            {sitting.title}
          </Text>
        )}
        <Text variant="caption" color="muted">
          {number} of {count}
        </Text>
      </Row>
      <ProgressBar label={sitting.title} share={number / count} />
    </Column>
  );
}

const styles = StyleSheet.create({ progress: { marginTop: space.sm }, title: { flexShrink: 1 } });
