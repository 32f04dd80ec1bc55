import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { useLargeText } from '../../hooks/useLargeText';
import { useToday } from '../../hooks/useToday';
import { formatDay } from '../../rules/format';
import type { Entry } from '../../rules/records/entry';
import { space } from '../../theme/tokens';
import { EntrySummary } from './EntrySummary';

interface Props {
  entry: Entry;
  words: readonly string[];
}

export const EntryCard = memo(function EntryCard({ entry, words }: Props) {
  const navigation = useNavigation();
  const stacked = useLargeText();
  const isToday = useToday() === entry.day;

  function open() {
    Keyboard.dismiss();
    navigation.navigate('Entry', { id: entry.id });
  }

  return (
    <Card testID="entry" onPress={open} style={[styles.card, !stacked && styles.sideBySide]}>
      <View
        role="img"
        aria-label={formatDay(entry.day, 'full')}
        style={stacked ? styles.dateLine : styles.dateBlock}
      >
        <Text variant="serifHeading" color={isToday ? 'amberText' : 'accent'}>
          {Number(entry.day.slice(8))}
        </Text>
        <Text variant="caption" color={isToday ? 'amberText' : 'muted'}>
          {formatDay(entry.day, 'weekdayShort')}
        </Text>
      </View>
      <Column gap="xs" fill={!stacked} style={styles.summary}>
        <EntrySummary entry={entry} words={words} />
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { gap: space.xs, padding: space.lg, marginBottom: space.md },
  sideBySide: { flexDirection: 'row', gap: space.md },
  dateBlock: { minWidth: 40, alignItems: 'center', marginTop: -2 },
  dateLine: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  summary: { justifyContent: 'center' },
});
