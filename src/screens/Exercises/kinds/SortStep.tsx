import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/ui/Banner';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Column, Row } from '../../../components/ui/Layout';
import { RowGroup } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { Text } from '../../../components/ui/Text';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { SIDE_NAMES, SIDES, type Item } from '../../../rules/sitting';
import { space } from '../../../theme/tokens';
import { SortedWorry } from './SortedWorry';

interface Props {
  items: Item[];
  onChange(answer: { items: Item[] }): void;
}

/** Deals the worries out one at a time, onto two piles. */
export function SortStep({ items, onChange }: Props) {
  const unsorted = items.filter((item) => !item.side);
  const [next] = unsorted;
  const replace = (changed: Item) =>
    onChange({ items: items.map((item) => (item.id === changed.id ? changed : item)) });
  useAnnouncement(next?.text);

  if (items.length === 0)
    return <Banner message="There is nothing to sort yet. Go back a step to list a worry." />;

  return (
    <View style={styles.piles}>
      {next && (
        <Card style={styles.card}>
          <Column gap="sm" role="status">
            <Text variant="caption" color="amberText" centered>
              {unsorted.length} to sort
            </Text>
            <Text variant="quote" centered>
              {next.text}
            </Text>
          </Column>
          <Row wrap>
            {SIDES.map((side) => (
              <Button
                key={side}
                label={SIDE_NAMES[side]}
                kind="outlined"
                size="small"
                onPress={() => replace({ ...next, side })}
                style={styles.choice}
              />
            ))}
          </Row>
        </Card>
      )}
      {SIDES.map((side) => {
        const pile = items.filter((item) => item.side === side);
        return (
          pile.length > 0 && (
            <Section key={side} title={SIDE_NAMES[side]}>
              <RowGroup>
                {pile.map((item) => (
                  <SortedWorry key={item.id} item={item} onChange={replace} />
                ))}
              </RowGroup>
            </Section>
          )
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  piles: { gap: space.lg },
  card: { gap: space.card },
  choice: { flexGrow: 1 },
});
