import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useLargeText } from '../../hooks/useLargeText';
import { space } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { Badge } from '../ui/Chip';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Layout';
import { Text } from '../ui/Text';
import { LockMark } from './LockMark';

interface Props {
  title: string;
  detail?: string;
  picture: ReactNode;
  status?: string;
  locked?: boolean;
  onPress(): void;
}

/** A pattern, an exercise or a routine in its list. */
export function PracticeCard({ title, detail, picture, status, locked, onPress }: Props) {
  const cramped = useLargeText();
  return (
    <Card onPress={onPress} style={styles.card}>
      {!cramped && picture}
      <Column fill style={styles.words}>
        <Text variant="strong">{title}</Text>
        {!!detail && (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        )}
        {!!status && (
          <Row style={styles.status}>
            <Badge label={status} />
          </Row>
        )}
      </Column>
      {locked ? <LockMark /> : <Icon name="chevron-forward" size={18} color="outline" />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg, padding: space.lg },
  words: { gap: 2 },
  status: { marginTop: space.xs },
});
