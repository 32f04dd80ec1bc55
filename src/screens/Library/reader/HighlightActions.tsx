import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { IconTile } from '../../../components/ui/Icon';
import { Text } from '../../../components/ui/Text';
import { Touchable } from '../../../components/ui/Touchable';
import { useStores } from '../../../contexts/stores';
import { useAction } from '../../../hooks/useAction';
import { useLargeText } from '../../../hooks/useLargeText';
import { useQuoteSharing } from '../../../hooks/useQuoteSharing';
import { quoteAsText } from '../../../rules/dailyQuote';
import { newEntry } from '../../../rules/records/entry';
import type { SavedQuote } from '../../../rules/records/reading';
import { radius, space } from '../../../theme/tokens';

export function HighlightActions({ quote, onDone }: { quote: SavedQuote; onDone(): void }) {
  const navigation = useNavigation();
  const { records, services, notices } = useStores();
  const { copy, share } = useQuoteSharing();
  const inPairs = useLargeText();

  async function write() {
    const entry = newEntry({ id: services.newId(), body: `${quoteAsText(quote)}\n\n` });
    await records.entries.put(entry);
    // First, since the editor can't take the keyboard from beneath a sheet.
    onDone();
    navigation.navigate('Entry', { id: entry.id });
  }

  async function remove() {
    onDone();
    if ((await records.savedQuotes.remove([quote.id])) === 'saved')
      notices.show('Highlight removed');
  }

  // iOS presents the share sheet from ours, so ours closes only afterwards.
  const perform = useAction(async (action: (on: SavedQuote) => Promise<void>) => {
    await action(quote);
    onDone();
  });

  const actions = [
    { word: 'Journal', label: 'Start a journal entry', icon: 'create-outline', run: write },
    { word: 'Copy', label: 'Copy highlight', icon: 'copy-outline', run: copy },
    { word: 'Share', label: 'Share highlight', icon: 'share-outline', run: share },
    { word: 'Remove', label: 'Remove highlight', icon: 'trash-outline', run: remove },
  ] as const;

  return (
    <View style={styles.actions}>
      {actions.map(({ word, label, icon, run }) => (
        <Touchable
          key={word}
          aria-label={label}
          onPress={() => perform.run(run)}
          style={[styles.action, inPairs && styles.half]}
        >
          <IconTile name={icon} tone={run === remove ? 'danger' : 'accent'} />
          <Text variant="label" centered>
            {word}
          </Text>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  action: { width: '25%', alignItems: 'center', gap: space.xs, borderRadius: radius.small },
  half: { width: '50%' },
});
