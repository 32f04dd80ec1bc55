import { useScrollToTop } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { MonthHeading } from '../../components/domain/MonthHeading';
import { Loading } from '../../components/ui/EmptyState';
import { Page, pageContent } from '../../components/ui/Page';
import { startOfMonth, type Day } from '../../rules/days';
import type { Entry } from '../../rules/records/entry';
import { EntryCard } from './EntryCard';
import { JournalHeader } from './JournalHeader';
import { NewChooser } from './NewChooser';
import { NothingFound } from './NothingFound';
import { useBrowsing } from './useBrowsing';

/** An entry, or the first day of a month for that month's heading. */
type Item = Entry | Day;

const underMonths = (entries: Entry[]): Item[] => [
  ...new Set(entries.flatMap((entry) => [startOfMonth(entry.day), entry])),
];

const SCREENFUL = 6;

export default function JournalScreen() {
  const browsing = useBrowsing();
  const { found, words, calendar } = browsing;
  const items = useMemo(() => underMonths(found.entries), [found]);
  const [choosing, setChoosing] = useState(false);
  const list = useRef<FlatList<Item>>(null);
  const shared = { browsing, onNew: () => setChoosing(true) };
  useScrollToTop(list);

  return (
    <Page fixed>
      {/* FlashList loses its place in a browser while the editor covers it. */}
      <FlatList
        ref={list}
        data={items}
        keyExtractor={(item) => (typeof item === 'string' ? item : `entry/${item.id}`)}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <MonthHeading day={item} />
          ) : (
            <EntryCard entry={item} words={words} />
          )
        }
        ListHeaderComponent={<JournalHeader {...shared} />}
        ListEmptyComponent={found.rest === 'none' ? <NothingFound {...shared} /> : null}
        ListFooterComponent={found.rest === 'loading' ? <Loading label="Loading entries" /> : null}
        onEndReached={browsing.showMore}
        onEndReachedThreshold={2}
        initialNumToRender={SCREENFUL}
        maxToRenderPerBatch={SCREENFUL}
        windowSize={5}
        // On Android, clipping can take the focus from the search field.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
      {choosing && <NewChooser day={calendar?.day} onClose={() => setChoosing(false)} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  content: { ...pageContent, flexGrow: 1 },
});
