import { tilesExtent, tilesPath, type Cell } from '../../../rules/mosaic';
import { DRAWINGS, LAMP, type Drawing } from './drawings';

export const IVORY = '#F7EEDC';
const AMBER = '#F0AE3F';
const SIDE = 19;
const TILE = { size: 14, gap: 2, radius: 3 };

export const ART_SIZE = tilesExtent(SIDE, TILE);

// No two stones are quite the same shade.
const STONE = [1, 0.9, 0.78];
const OPACITIES: Record<string, number[]> = { '.': [0.04, 0.07, 0.1], '-': [0.18, 0.23, 0.29] };

const hash = (text: string) =>
  [...text].reduce((sum, letter) => Math.imul(sum ^ letter.charCodeAt(0), 16777619), 2166136261) >>>
  8;

/** For a book without a drawing: a floor rosette, whose rings and colours follow from its id. */
function rosette(bookId: string): Drawing {
  const fromCentre = Array.from({ length: SIDE }, (_, at) => Math.abs(at - (SIDE - 1) / 2));
  function tile(x: number, y: number) {
    const ring = Math.min(x + y, Math.round(Math.max(x, y) * 1.4));
    if (ring < 2) return '*';
    if (ring > 9) return x === y ? '-' : '.';
    const choice = ring % 2 ? '#+' : '.-';
    return choice.charAt(hash(`${ring} ${bookId}`) % choice.length);
  }
  return {
    ...([...DRAWINGS.values()][hash(bookId) % DRAWINGS.size] ?? LAMP),
    tiles: fromCentre.map((y) => fromCentre.map((x) => tile(x, y)).join('')).join('\n'),
  };
}

/** A cover's ground, and its picture as one path for each shade. */
export function coverArt(bookId: string) {
  const { ground, second, tiles } = DRAWINGS.get(bookId) ?? rosette(bookId);
  const fills: Record<string, string> = { '+': second, '*': AMBER };
  const shades: Record<string, { fill: string; fillOpacity?: number; cells: Cell[] }> = {};

  for (const [row, line] of tiles.trim().split(/\s+/).entries()) {
    for (const [column, sign] of [...line].entries()) {
      const shade = hash(`${column},${row} stone`) % STONE.length;
      (shades[sign + shade] ??= {
        fill: fills[sign] ?? IVORY,
        fillOpacity: (OPACITIES[sign] ?? STONE)[shade],
        cells: [],
      }).cells.push({ column, row });
    }
  }

  const paths = Object.values(shades).map(({ cells, ...paint }) => ({
    ...paint,
    d: tilesPath(cells, TILE),
  }));
  return { ground, paths };
}
