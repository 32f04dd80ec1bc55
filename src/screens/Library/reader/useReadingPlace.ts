import { useCallback, useRef, useState } from 'react';
import type { NativeScrollEvent, NativeSyntheticEvent, ScrollView, View } from 'react-native';
import type { Block } from '../../../rules/library/blocks';
import {
  blockAt,
  offsetAtScroll,
  scrollForOffset,
  type ChapterText,
} from '../../../rules/library/place';
import { readFrom } from './readFrom';

// Layout rounds to whole pixels.
const isNear = (a: number, b: number) => Math.abs(a - b) < 2;

/**
 * Ties the scroll to a character of the chapter. Scrolling moves the character. When the text
 * reflows, `hold` moves the scroll instead.
 */
export function useReadingPlace(text: ChapterText, start: number) {
  const scrollRef = useRef<ScrollView>(null);
  const pageRef = useRef<View>(null);
  const views = useRef<(View | null)[]>([]);
  const held = useRef({ offset: start, y: 0, height: 0 });
  const [offset, setOffset] = useState(start);

  const track = useCallback((block: Block, view: View | null) => {
    views.current[block.index] = view;
  }, []);

  const measure = useCallback(() => {
    const { top = 0, height = 0 } = pageRef.current?.getBoundingClientRect() ?? {};
    const topOf = (index: number) =>
      (views.current[index]?.getBoundingClientRect().top ?? top + height) - top;
    return { height, topOf };
  }, []);

  const hold = useCallback(() => {
    const { height, topOf } = measure();
    // On the web, a screen beneath another has no size.
    if (height === 0) return;
    const y = scrollForOffset(text, held.current.offset, topOf);
    held.current = { ...held.current, y, height };
    scrollRef.current?.scrollTo({ y, animated: false });
  }, [text, measure]);

  const moveFocus = useCallback(() => {
    const { offset: at } = held.current;
    const paragraph = text.blocks
      .slice(blockAt(text.blocks, at)?.index)
      .find(({ type }) => type === 'paragraph');
    const view = paragraph && views.current[paragraph.index];
    if (view && at > 0) readFrom(view);
  }, [text]);

  function onScroll({ nativeEvent }: NativeSyntheticEvent<NativeScrollEvent>) {
    const { height, topOf } = measure();
    const { y } = nativeEvent.contentOffset;
    const furthest = nativeEvent.contentSize.height - nativeEvent.layoutMeasurement.height;
    const reflowing = !isNear(height, held.current.height);
    if (reflowing || isNear(y, Math.min(held.current.y, furthest))) return;

    const atEnd = isNear(Math.min(y, furthest), furthest) && views.current[text.blocks.length - 1];
    const reached = atEnd ? text.length : offsetAtScroll(text, y, topOf);
    held.current = { offset: reached, y, height };
    setOffset(reached);
  }

  return { offset, scrollRef, pageRef, track, hold, onScroll, moveFocus };
}
