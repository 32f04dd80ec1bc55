import { tilesExtent, tilesPath } from '../rules/mosaic';

const SHAPE = { size: 30, gap: 5, radius: 8 };

const tiles = (...places: number[]) =>
  tilesPath(
    places.map((place) => ({ column: place % 3, row: Math.floor(place / 3) })),
    SHAPE,
  );

/** Hodie's mark as SVG paths: days lived, today in the middle, and days to come. */
export const mark = {
  extent: tilesExtent(3, SHAPE),
  lived: tiles(0, 1, 2, 3),
  today: tiles(4),
  ahead: tiles(5, 6, 7, 8),
  aheadOpacity: 0.22,
};
