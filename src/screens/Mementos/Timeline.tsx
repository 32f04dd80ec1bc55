import { useScrollToTop } from '@react-navigation/native';
import { useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { MonthHeading } from '../../components/domain/MonthHeading';
import { Loading } from '../../components/ui/EmptyState';
import { pageContent } from '../../components/ui/Page';
import { monthOf } from '../../rules/days';
import type { Memento } from '../../rules/mementos';
import { MementoRow } from './MementoRow';

interface Props {
  mementos: readonly Memento[];
  /** Older ones may follow. */
  more: boolean;
  header: ReactElement;
  empty: ReactElement;
  onEndReached?(): void;
}

const keyOf = ({ of, record }: Memento) => `${of}/${record.id}`;

/** Mementos under the names of their months. */
export function Timeline({ mementos, more, header, empty, onEndReached }: Props) {
  const list = useRef<FlatList<Memento>>(null);
  useScrollToTop(list);

  function renderItem({ item, index }: { item: Memento; index: number }) {
    const newer = mementos[index - 1];
    return (
      <>
        {(!newer || monthOf(newer.day) !== monthOf(item.day)) && <MonthHeading day={item.day} />}
        <MementoRow {...item} />
      </>
    );
  }

  return (
    <FlatList
      ref={list}
      tabIndex={0}
      data={mementos}
      keyExtractor={keyOf}
      renderItem={renderItem}
      initialNumToRender={6}
      windowSize={7}
      onEndReached={onEndReached}
      ListHeaderComponent={header}
      ListEmptyComponent={more ? null : empty}
      ListFooterComponent={more ? <Loading /> : null}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { ...pageContent, flexGrow: 1 },
});
