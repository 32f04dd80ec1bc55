import { useNavigation } from '@react-navigation/native';
import { memo, useEffect, useMemo, useRef } from 'react';
import { FlatList, Keyboard, StyleSheet, View } from 'react-native';
import { Banner } from '../../components/ui/Banner';
import { Card } from '../../components/ui/Card';
import { EmptyState } from '../../components/ui/EmptyState';
import { pageContent } from '../../components/ui/Page';
import { Text } from '../../components/ui/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { formatCount } from '../../rules/format';
import { citation } from '../../rules/library/book';
import {
  matchesIn,
  searchLibrary,
  searchTerms,
  snippetOf,
  type Searchable,
} from '../../rules/library/search';
import { space } from '../../theme/tokens';
import { CareNote } from './CareNote';
import { MarkedText } from './MarkedText';
import { useBooks, useUnlockedBooks } from './useBooks';

function Result({ book, chapter, block, query }: Searchable & { query: string }) {
  const navigation = useNavigation();
  const terms = searchTerms(query);
  const snippet = snippetOf(block.text, terms);
  const place = { bookId: book.id, chapterId: chapter.id, at: block.offset, find: query };
  return (
    <Card
      testID="result"
      onPress={() => navigation.navigate('Reader', place)}
      style={styles.result}
    >
      <Text variant="label" color="accent">
        {citation(book, block.reference)}
      </Text>
      <Text variant="reading">
        <MarkedText text={snippet} found={matchesIn(snippet, terms)} />
      </Text>
    </Card>
  );
}

function LockedBooksNote() {
  const navigation = useNavigation();
  const locked = useBooks().length - useUnlockedBooks().length;
  if (locked === 0) return null;
  return (
    <Banner
      icon="lock-closed-outline"
      message={`With Hodie Plus, this also searches ${formatCount(locked, 'more book')}.`}
      action={{ label: 'See Hodie Plus', onPress: () => navigation.navigate('Paywall') }}
    />
  );
}

const NothingFound = () => (
  <EmptyState
    icon="search-outline"
    tone="muted"
    title="Nothing found"
    message="Try fewer words. A saying that you know may be worded differently here."
  />
);

interface Props {
  index: readonly Searchable[];
  query: string;
}

export const SearchResults = memo(function SearchResults({ index, query }: Props) {
  const list = useRef<FlatList<Searchable>>(null);
  const results = useMemo(() => searchLibrary(index, searchTerms(query)), [index, query]);
  const count = formatCount(results.length, 'result');
  const firstOnSuicide = results.find(({ treatsSuicide }) => treatsSuicide);
  useAnnouncement(count);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [results]);

  return (
    <FlatList
      ref={list}
      data={results}
      renderItem={({ item }) => (
        <View style={styles.item}>
          {item === firstOnSuicide && <CareNote about="results" />}
          <Result {...item} query={query} />
        </View>
      )}
      ListHeaderComponent={
        <Text role="status" variant="caption" color="muted" style={styles.count}>
          {count}
        </Text>
      }
      ListEmptyComponent={NothingFound}
      ListFooterComponent={LockedBooksNote}
      initialNumToRender={5}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      onScrollBeginDrag={Keyboard.dismiss}
      contentContainerStyle={pageContent}
    />
  );
});

const styles = StyleSheet.create({
  count: { marginLeft: space.xs, paddingVertical: space.md },
  item: { gap: space.md, paddingBottom: space.md },
  result: { gap: space.xs },
});
