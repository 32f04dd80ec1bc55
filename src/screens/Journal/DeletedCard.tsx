import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Badge } from '../../components/ui/Chip';
import { Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import { useSelect } from '../../hooks/useSelect';
import { formatCount, formatDay } from '../../rules/format';
import type { Entry } from '../../rules/records/entry';
import { space } from '../../theme/tokens';
import { EntrySummary } from './EntrySummary';

export function DeletedCard({ entry, onErase }: { entry: Entry; onErase(): void }) {
  const { records, journal, notices } = useStores();
  const daysLeft = useSelect(journal.stays, () => journal.daysLeft(entry));
  const restore = useAction(async () => {
    const outcome = await records.entries.update(entry.id, { deletedAt: null });
    if (outcome === 'saved') notices.show(`Restored to ${formatDay(entry.day)}`);
  });

  return (
    <Card testID="deleted-entry" style={styles.card}>
      <Row spread wrap style={styles.heading}>
        <Text variant="caption" color="muted" level={2}>
          {formatDay(entry.day)}
        </Text>
        <Badge tone="muted" label={`${formatCount(daysLeft, 'day')} left`} />
      </Row>
      <EntrySummary entry={entry} />
      <Row wrap style={styles.actions}>
        <Button label="Restore" kind="outlined" size="small" onPress={restore.run} />
        <Button label="Erase" kind="text" size="small" danger onPress={onErase} />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  heading: { marginBottom: space.xs },
  actions: { marginTop: space.md },
});
