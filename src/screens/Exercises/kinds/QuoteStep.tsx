import { StyleSheet } from 'react-native';
import { Mark } from '../../../components/domain/Mark';
import { Column } from '../../../components/ui/Layout';
import { Text } from '../../../components/ui/Text';
import { useStores } from '../../../contexts/stores';
import type { Day } from '../../../rules/days';
import { space } from '../../../theme/tokens';
import { usePlayerPreload } from '../../Breathe/LazyPlayer';

export function QuoteStep({ day }: { day: Day }) {
  const quote = useStores().quotes.forDay(day);
  usePlayerPreload();
  if (!quote) return null;
  return (
    <Column gap="gutter" style={styles.centre}>
      <Mark size={28} />
      <Text variant="quote" centered>
        {quote.text}
      </Text>
      <Column>
        <Text variant="label" centered>
          {quote.author}
        </Text>
        <Text variant="small" color="muted" centered>
          {quote.source}
        </Text>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  centre: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: space.md },
});
