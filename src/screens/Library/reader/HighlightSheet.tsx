import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/ui/Button';
import { Card } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Layout';
import { Sheet } from '../../../components/ui/Sheet';
import { Text } from '../../../components/ui/Text';
import { useStores } from '../../../contexts/stores';
import { useAction } from '../../../hooks/useAction';
import type { Block } from '../../../rules/library/blocks';
import { citation, type Book } from '../../../rules/library/book';
import { highlightsIn } from '../../../rules/library/excerpts';
import type { SavedQuote } from '../../../rules/records/reading';
import { space } from '../../../theme/tokens';
import { MarkedText } from '../MarkedText';
import { HighlightActions } from './HighlightActions';
import { SentencePicker } from './SentencePicker';

interface Props {
  book: Book;
  block: Block;
  /** Those of the whole book. */
  highlights: readonly SavedQuote[];
  onClose(): void;
}

/** A paragraph's highlights with what can be done with them, or its sentences to choose from. */
export function HighlightSheet({ book, block, highlights, onClose }: Props) {
  const { quotes, notices } = useStores();
  const saved = highlightsIn(block, highlights);
  const [choosing, setChoosing] = useState(saved.length === 0);
  const source = citation(book, block.reference);

  const save = useAction(async (text: string) => {
    const passage = { bookId: book.id, reference: block.reference };
    const outcome = await quotes.save({
      quoteId: null,
      text,
      author: book.author,
      source,
      passage,
    });
    if (outcome === 'saved') notices.show('Saved to Mementos');
    setChoosing(false);
  });

  return (
    <Sheet visible title={source} onClose={onClose}>
      {choosing ? (
        <SentencePicker paragraph={block.text} onSave={save.run} />
      ) : (
        <View style={styles.saved}>
          {saved.map((quote) => (
            <Card key={quote.id}>
              <Column gap="lg">
                <Text variant="reading" numberOfLines={6}>
                  <MarkedText text={quote.text} saved={[{ start: 0, end: quote.text.length }]} />
                </Text>
                <HighlightActions quote={quote} onDone={onClose} />
              </Column>
            </Card>
          ))}
          {saved.every(({ text }) => text !== block.text) && (
            <Button
              label="Highlight more"
              icon="add"
              kind="text"
              onPress={() => setChoosing(true)}
            />
          )}
        </View>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ saved: { gap: space.lg } });
