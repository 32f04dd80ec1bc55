import { createContext, use, useMemo } from 'react';
import type { View } from 'react-native';
import { useProfile } from '../../../hooks/useProfile';
import type { Block } from '../../../rules/library/blocks';
import type { Range } from '../../../rules/library/ranges';
import type { SavedQuote } from '../../../rules/records/reading';
import { fonts, typeStyle } from '../../../theme/typography';

const LEADING = 1.62;

/** The block that a quote or a search result leads to, and the words to mark in it. */
export interface Sought {
  block: Block;
  ranges: readonly Range[];
}

export function useReadingStyle() {
  const size = useProfile().readerFontSize;
  return useMemo(() => typeStyle(fonts.serif, size, Math.round(size * LEADING)).style, [size]);
}

/** What the blocks of a chapter need from the reader around them. */
interface ReaderPage {
  title: string;
  textStyle: ReturnType<typeof useReadingStyle>;
  highlights: readonly SavedQuote[];
  sought?: Sought;
  track(block: Block, view: View | null): void;
  onPick(block: Block): void;
}

export const PageContext = createContext<ReaderPage | null>(null);

export function usePage(): ReaderPage {
  const page = use(PageContext);
  if (!page) throw new Error('A block is shown only in the reader');
  return page;
}
