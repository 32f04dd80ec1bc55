import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { Quote } from '../../../contract/content/quote';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { Column, Row } from '../../components/ui/Layout';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useStores } from '../../contexts/stores';
import { useAction } from '../../hooks/useAction';
import { useQuoteSharing } from '../../hooks/useQuoteSharing';
import { useSelect } from '../../hooks/useSelect';
import { isSameExcerpt } from '../../stores/quotes';
import { space, TOUCH } from '../../theme/tokens';

function Credit({ quote: { id, author, source, passage } }: { quote: Quote }) {
  const navigation = useNavigation();
  const lines = (
    <>
      <Text variant="label">{author}</Text>
      {!!source && (
        <Text variant="small" color={passage ? 'accent' : 'muted'} style={passage && styles.link}>
          {source}
        </Text>
      )}
    </>
  );
  if (!passage) return <Column style={styles.credit}>{lines}</Column>;
  return (
    <Touchable
      accessibilityHint="Opens the passage"
      onPress={() => navigation.navigate('Passage', { ...passage, quoteId: id })}
      style={styles.credit}
    >
      {lines}
    </Touchable>
  );
}

export function DailyQuote({ quote }: { quote: Quote }) {
  const { quotes, records, notices } = useStores();
  const { copy, share } = useQuoteSharing();
  const saved = useSelect(records.savedQuotes, (view) =>
    view.all().find((each) => isSameExcerpt(each, quote)),
  );

  const toggleSaved = useAction(async () => {
    if (saved) return records.savedQuotes.remove([saved.id]);
    if ((await quotes.save({ ...quote, quoteId: quote.id })) === 'saved')
      notices.show('Saved to Mementos');
  });

  return (
    <Card style={styles.card}>
      <Text variant="quote" testID="daily-quote">
        {quote.text}
      </Text>
      <Row wrap>
        <Credit quote={quote} />
        <Row style={styles.actions}>
          <Button
            label={saved ? 'Remove saved quote' : 'Save quote'}
            icon={saved ? 'bookmark' : 'bookmark-outline'}
            iconOnly
            kind="text"
            onPress={toggleSaved.run}
          />
          <Button
            label="Copy quote"
            icon="copy-outline"
            iconOnly
            kind="text"
            onPress={() => copy(quote)}
          />
          <Button
            label="Share quote"
            icon="share-outline"
            iconOnly
            kind="text"
            onPress={() => share(quote)}
          />
        </Row>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.md, paddingBottom: space.md },
  credit: { flexGrow: 1, flexBasis: 140, minHeight: TOUCH, justifyContent: 'center' },
  link: { textDecorationLine: 'underline' },
  actions: { gap: 0, marginRight: -space.md },
});
