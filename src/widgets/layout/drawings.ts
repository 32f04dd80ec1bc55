import { tilesExtent, tilesPath } from '../../rules/mosaic';
import { TICK_SIZE, TILE_LOOKS, type Tick, type Tiles, type WidgetColors } from './parts';

// Each second outline runs against the disc's, which cuts it out.
const DISC = 'M8 0a8 8 0 0 1 0 16A8 8 0 0 1 8 0z';
const HOLE = 'M8 1.3a6.7 6.7 0 0 0 0 13.4A6.7 6.7 0 0 0 8 1.3z';
const CHECK = 'M4 8.5l3 3.1l5.1-6.1l-1.1-.9l-4.1 4.9L5 7.5z';

const tickDrawing = ({ done, ink }: Tick, colors: WidgetColors) => ({
  width: TICK_SIZE,
  height: TICK_SIZE,
  paths: [{ d: DISC + (done ? CHECK : HOLE), fill: colors[ink], opacity: 1 }],
});

function tilesDrawing(tiles: Tiles, colors: WidgetColors) {
  const cells = tiles.rows.flatMap((looks, row) =>
    looks.map((look, column) => ({ look, row, column })),
  );
  return {
    width: tilesExtent(tiles.rows[0]?.length ?? 1, tiles),
    height: tilesExtent(tiles.rows.length, tiles),
    paths: Object.entries(TILE_LOOKS).flatMap(([look, { ink, opacity }]) => {
      const alike = cells.filter((cell) => cell.look === look);
      return alike.length > 0 ? { d: tilesPath(alike, tiles), fill: colors[ink], opacity } : [];
    }),
  };
}

/** A tick or a mosaic as a few SVG paths. */
export const drawingOf = (part: Tick | Tiles, colors: WidgetColors) =>
  part.kind === 'tick' ? tickDrawing(part, colors) : tilesDrawing(part, colors);
