import { linkTo } from '../../rules/links';
import type { WidgetDay } from '../../rules/widgetSnapshot';
import { column, LEADING, spacer, text, type Face, type Room } from './parts';

const SIZES = [19, 17, 16, 15, 14, 13, 12, 11];
const SMALLEST = 11;
const AUTHOR_HEIGHT = 18;

// Widgets can't measure text. This is a little over the mean width of Lora's letters.
const LETTER_EMS = 0.51;

function linesNeeded(words: string, lettersInLine: number) {
  let [lines, used] = [1, -1];
  for (const { length } of words.split(/\s+/)) {
    used += length + 1;
    if (used > lettersInLine) [lines, used] = [lines + 1, length];
  }
  return lines;
}

const linesIn = (height: number, size: number) =>
  Math.max(1, Math.floor(height / (size * LEADING)));

/** As large as fits. A quote too long for that takes its author's line, then ends in an ellipsis. */
export function quoteFace(quote: NonNullable<WidgetDay['quote']>, { width, height }: Room): Face {
  const size = SIZES.find(
    (each) =>
      linesNeeded(quote.text, width / (each * LETTER_EMS)) <= linesIn(height - AUTHOR_HEIGHT, each),
  );
  const parts = size
    ? [
        text(quote.text, 'serif', size, { lines: linesIn(height - AUTHOR_HEIGHT, size) }),
        spacer,
        text(quote.author, 'sansBold', SMALLEST, { ink: 'accent' }),
      ]
    : [text(quote.text, 'serif', SMALLEST, { lines: linesIn(height, SMALLEST) })];
  return {
    link: linkTo('today'),
    label: `${quote.text} ${quote.author}`,
    parts: [column(0, ...parts)],
  };
}
