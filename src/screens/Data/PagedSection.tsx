import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Section } from '../../components/ui/Section';
import { Text } from '../../components/ui/Text';
import { formatNumber } from '../../rules/format';
import { space } from '../../theme/tokens';

interface Props<Item> {
  title: string;
  lead: string;
  items: readonly Item[];
  pageSize: number;
  children(item: Item): ReactNode;
}

/** The first few of a list that is usually short, and a button for more. */
export function PagedSection<Item>({ title, lead, items, pageSize, children }: Props<Item>) {
  const [shown, setShown] = useState(pageSize);
  return (
    <Section title={title}>
      <Text variant="small" color="muted" style={styles.lead}>
        {lead}
      </Text>
      {items.slice(0, shown).map(children)}
      {items.length > shown && (
        <Button
          label={`Show more (${formatNumber(items.length - shown)} left)`}
          kind="text"
          size="small"
          onPress={() => setShown(shown * 2)}
        />
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ lead: { marginHorizontal: space.xs, marginTop: -space.xs } });
