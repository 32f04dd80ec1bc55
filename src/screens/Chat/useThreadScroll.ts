import { useRef } from 'react';
import type { ScrollView, View } from 'react-native';
import { space } from '../../theme/tokens';

/**
 * Follows the end of the conversation, but never past the top of `landmark`. So a long reply is read
 * from its start, and no reply pushes the crisis card out of sight.
 */
export function useThreadScroll(hasMessages: boolean) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const landmark = useRef<View>(null);
  const height = useRef(0);
  const growsUpwards = useRef(false);
  const scrollTo = (y: number) => scroller.current?.scrollTo({ y, animated: false });

  function follow() {
    if (!hasMessages) return;
    if (landmark.current && content.current)
      landmark.current.measureLayout(content.current, (_x, y) => scrollTo(y - space.sm));
    else scroller.current?.scrollToEnd({ animated: false });
  }

  return {
    scroller,
    content,
    landmark,
    follow,
    /** Call before earlier messages are added above. */
    keepPlace() {
      growsUpwards.current = true;
    },
    onContentSizeChange(_width: number, newHeight: number) {
      if (growsUpwards.current) scrollTo(newHeight - height.current);
      else follow();
      growsUpwards.current = false;
      height.current = newHeight;
    },
  };
}
