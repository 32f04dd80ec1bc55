import type { Block } from './blocks';

/** How far down the page a block starts. One past the last block, it is the page's height. */
type TopOf = (index: number) => number;

export interface ChapterText {
  blocks: readonly Block[];
  length: number;
}

// By halves, since each look at a block's top is a measurement.
function lastReached(blocks: readonly Block[], isReached: (block: Block) => boolean) {
  let [low, high] = [0, blocks.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    const block = blocks[middle];
    if (block && isReached(block)) low = middle + 1;
    else high = middle;
  }
  return blocks[low - 1];
}

export const blockAt = (blocks: readonly Block[], offset: number) =>
  lastReached(blocks, (block) => block.offset <= offset);

function pointsPerCharacter({ blocks, length }: ChapterText, block: Block, topOf: TopOf) {
  const characters = (blocks[block.index + 1]?.offset ?? length) - block.offset;
  return Math.max(1, topOf(block.index + 1) - topOf(block.index)) / Math.max(1, characters);
}

/** The character that is at the top of the screen when the page is scrolled to `y`. */
export function offsetAtScroll(text: ChapterText, y: number, topOf: TopOf): number {
  const block = lastReached(text.blocks, ({ index }) => topOf(index) <= y);
  if (!block) return 0;
  const into = (y - topOf(block.index)) / pointsPerCharacter(text, block, topOf);
  return Math.min(text.length, block.offset + Math.floor(into));
}

/** How far to scroll to bring a character to the top. The chapter's start shows its title too. */
export function scrollForOffset(text: ChapterText, offset: number, topOf: TopOf): number {
  const block = blockAt(text.blocks, offset);
  if (!block || offset === 0) return 0;
  return topOf(block.index) + (offset - block.offset) * pointsPerCharacter(text, block, topOf);
}

/** Where a link to a block lands: on the heading just above it, or the title above that. */
export function landingOffset(blocks: readonly Block[], block: Block): number {
  const above = blocks[block.index - 1];
  const landing = above?.type === 'heading' ? above : block;
  return landing.index === 0 ? 0 : landing.offset;
}

// About three screens.
const READ_ON = 2000;

/** A look at a quote or a search result must not cost the reader their place. Reading on moves it. */
export const hasReadOn = (start: number, offset: number) => offset - start > READ_ON;
