import { palettes } from '../../theme/palettes';
import { TILE_OPACITY } from '../../theme/tiles';
import type { WIDGET_FONTS } from '../identity';

// A widget is laid out once, as plain data. iOS, Android and the preview each draw these parts.

export type Scheme = 'light' | 'dark';

export function widgetColors(scheme: Scheme) {
  const { card, text, muted, accent, amber, outline } = palettes[scheme].colors;
  return { card, text, muted, accent, amber, outline };
}

export type WidgetColors = ReturnType<typeof widgetColors>;
type Ink = keyof WidgetColors;

interface Text {
  kind: 'text';
  text: string;
  font: keyof typeof WIDGET_FONTS;
  size: number;
  ink: Ink;
  lines: number;
}

export const TICK_SIZE = 16;

export interface Tick {
  kind: 'tick';
  done: boolean;
  size: typeof TICK_SIZE;
  ink: Ink;
}

/** Tiles to come are faint rather than pale, since a tinted home screen keeps only opacity. */
export const TILE_LOOKS = {
  lived: { ink: 'accent', opacity: 1 },
  now: { ink: 'amber', opacity: 1 },
  ahead: { ink: 'outline', opacity: TILE_OPACITY.ahead },
} as const;

export interface Tiles {
  kind: 'tiles';
  rows: (keyof typeof TILE_LOOKS)[][];
  size: number;
  gap: number;
  radius: number;
}

/** A row takes the full width. Columns lie in a row, share its spare width and take its height. */
export type Part =
  { kind: 'row' | 'column'; gap: number; parts: Part[] } | { kind: 'spacer' } | Text | Tick | Tiles;

export interface Face {
  /** What a tap opens. */
  link: string;
  /** What a screen reader says. */
  label: string;
  /** Side by side. */
  parts: Part[];
}

/** The space inside a widget's padding. */
export interface Room {
  width: number;
  height: number;
  wide: boolean;
}

/** A line's height over its font's size, in both of our typefaces. */
export const LEADING = 1.3;

export const spacer: Part = { kind: 'spacer' };

const stack =
  (kind: 'row' | 'column') =>
  (gap: number, ...parts: (Part | false)[]): Part => ({
    kind,
    gap,
    parts: parts.filter((part) => part !== false),
  });

export const row = stack('row');
export const column = stack('column');

export const text = (
  words: string,
  font: Text['font'],
  size: number,
  { ink = 'text', lines = 1 }: Partial<Pick<Text, 'ink' | 'lines'>> = {},
): Part => ({ kind: 'text', text: words, font, size, ink, lines });

/** A mosaic of `count` tiles, of which the one after those lived is amber. */
export function tiles(grid: {
  count: number;
  lived: number;
  columns: number;
  step: number;
}): Tiles {
  const { count, lived, columns, step } = grid;
  const rows: Tiles['rows'] = [];
  for (let at = 0; at < count; at++) {
    (rows[Math.floor(at / columns)] ??= []).push(
      at < lived ? 'lived' : at === lived ? 'now' : 'ahead',
    );
  }
  const gap = Math.max(1, Math.round(step / 5));
  return { kind: 'tiles', rows, size: step - gap, gap, radius: (step - gap) / 4 };
}
