export interface TileShape {
  size: number;
  gap: number;
  radius: number;
}

export interface Cell {
  column: number;
  row: number;
}

/** One SVG path for any number of rounded tiles. */
export function tilesPath(cells: readonly Cell[], { size, gap, radius: r }: TileShape): string {
  const side = size - 2 * r;
  const outline =
    `h${side}q${r} 0 ${r} ${r}v${side}q0 ${r} ${-r} ${r}` +
    `h${-side}q${-r} 0 ${-r} ${-r}v${-side}q0 ${-r} ${r} ${-r}z`;
  const step = size + gap;
  return cells.map(({ column, row }) => `M${column * step + r} ${row * step}${outline}`).join('');
}

/** How far a run of tiles reaches. */
export const tilesExtent = (count: number, { size, gap }: TileShape) => count * (size + gap) - gap;
