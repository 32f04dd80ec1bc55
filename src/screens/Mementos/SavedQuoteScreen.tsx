import { useNavigation } from '@react-navigation/native';
import { Card } from '../../components/ui/Card';
import { Column } from '../../components/ui/Layout';
import { ListRow, RowGroup } from '../../components/ui/ListRow';
import { ScreenTitle } from '../../components/ui/Screen';
import { Text } from '../../components/ui/Text';
import { useStores } from '../../contexts/stores';
import { useQuoteSharing } from '../../hooks/useQuoteSharing';
import { formatDay } from '../../rules/format';
import type { SavedQuote } from '../../rules/records/reading';
import { RecordScreen } from './RecordScreen';

function Quote({ quote }: { quote: SavedQuote }) {
  const navigation = useNavigation();
  const { copy, share } = useQuoteSharing();
  const { text, author, source, passage, quoteId, day } = quote;
  return (
    <>
      <ScreenTitle title="Saved quote" subtitle={formatDay(day, 'full')} />
      <Card>
        <Column gap="md">
          <Text variant="quote" selectable>
            {text}
          </Text>
          <Column>
            {!!author && <Text variant="label">{author}</Text>}
            {!!source && (
              <Text variant="small" color="muted">
                {source}
              </Text>
            )}
          </Column>
        </Column>
      </Card>
      <RowGroup>
        {passage && (
          <ListRow
            icon="library-outline"
            title="Read the passage"
            onPress={() =>
              navigation.navigate('Passage', { ...passage, quoteId: quoteId ?? quote.id })
            }
          />
        )}
        <ListRow icon="copy-outline" title="Copy" trailing={false} onPress={() => copy(quote)} />
        <ListRow icon="share-outline" title="Share" trailing={false} onPress={() => share(quote)} />
      </RowGroup>
    </>
  );
}

export default function SavedQuoteScreen() {
  return (
    <RecordScreen
      collection={useStores().records.savedQuotes}
      what="quote"
      consequence="It will leave Mementos, and lose its highlight if it has one."
    >
      {(quote) => <Quote quote={quote} />}
    </RecordScreen>
  );
}
