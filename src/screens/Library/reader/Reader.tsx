import { useNavigation, type ParamListBase } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import { useDeferredValue, useEffect, useLayoutEffect, useMemo, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Page, pageContent } from '../../../components/ui/Page';
import type { Block } from '../../../rules/library/blocks';
import {
  chapterLength,
  chapterTreatsSuicide,
  type Book,
  type Chapter,
} from '../../../rules/library/book';
import { blockAt, hasReadOn, landingOffset } from '../../../rules/library/place';
import { space } from '../../../theme/tokens';
import { CareNote } from '../CareNote';
import { ChapterBody } from './ChapterBody';
import { ChapterEnd } from './ChapterEnd';
import { ChapterTitle } from './ChapterTitle';
import { HighlightSheet } from './HighlightSheet';
import { PageContext, useReadingStyle, type Sought } from './page';
import { ReaderBar } from './ReaderBar';
import { useHighlights } from './useHighlights';
import { useReadingPlace } from './useReadingPlace';
import { useSavePosition } from './useSavePosition';

// Characters past the start that are drawn at once. The rest follows behind the first frame.
const FIRST_SCREENS = 2500;

interface Props {
  book: Book;
  chapter: Chapter;
  blocks: readonly Block[];
  /** Opens there rather than at `resumeAt`. */
  sought?: Sought;
  resumeAt?: number;
}

export function Reader({ book, chapter, blocks, sought, resumeAt = 0 }: Props) {
  const start = sought ? landingOffset(blocks, sought.block) : resumeAt;
  const text = useMemo(() => ({ blocks, length: chapterLength(chapter) }), [blocks, chapter]);
  const { offset, scrollRef, pageRef, track, hold, onScroll, moveFocus } = useReadingPlace(
    text,
    start,
  );
  const onlyLooking = sought && !hasReadOn(start, offset);
  const save = useSavePosition(book.id, chapter.id, onlyLooking ? null : offset);

  const whole = useDeferredValue(true, false);
  const firstPart = (blockAt(blocks, start + FIRST_SCREENS)?.index ?? 0) + 1;
  const textStyle = useReadingStyle();
  const { highlights, picked, onPick, putDown } = useHighlights(book);
  const page = useMemo(
    () => ({ title: chapter.title, textStyle, highlights, sought, track, onPick }),
    [chapter, textStyle, highlights, sought, track, onPick],
  );

  // Whoever arrives mid-chapter would miss the note at its top, so it is pinned until dismissed.
  const needsNote = chapterTreatsSuicide(chapter);
  const [notePinned, setNotePinned] = useState(needsNote && start > 0);

  useLayoutEffect(hold, [hold, textStyle, notePinned, whole, highlights]);

  // Again once the screen has slid in, which is when a phone puts the focus on its first control.
  const navigation = useNavigation<NativeStackNavigationProp<ParamListBase>>();
  useEffect(() => {
    if (notePinned) return;
    moveFocus();
    return navigation.addListener('transitionEnd', ({ data }) => data.closing || moveFocus());
  }, [notePinned, moveFocus, navigation]);

  return (
    <Page fixed bar={<ReaderBar {...{ book, chapter, blocks, offset }} />}>
      {notePinned && (
        <View style={styles.pinned}>
          <CareNote about="chapter" onDismiss={() => setNotePinned(false)} />
        </View>
      )}
      <ScrollView
        ref={scrollRef}
        testID="reader"
        tabIndex={0}
        onScroll={onScroll}
        onScrollEndDrag={onScroll}
        onMomentumScrollEnd={onScroll}
        onContentSizeChange={hold}
        scrollEventThrottle={100}
      >
        <View ref={pageRef} style={pageContent}>
          <ChapterTitle book={book} chapter={chapter} hint={highlights.length === 0} />
          {needsNote && !notePinned && <CareNote about="chapter" />}
          <PageContext value={page}>
            <ChapterBody blocks={blocks} to={firstPart} />
            {whole && <ChapterBody blocks={blocks} from={firstPart} />}
          </PageContext>
          {(whole || firstPart >= blocks.length) && (
            <ChapterEnd book={book} chapter={chapter} onFinish={() => save(text.length)} />
          )}
        </View>
      </ScrollView>
      {picked && (
        <HighlightSheet book={book} block={picked} highlights={highlights} onClose={putDown} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  pinned: { paddingHorizontal: space.gutter, paddingTop: space.md, paddingBottom: space.xs },
});
