/** How strongly the clock draws time lived without practice (in the accent) and time ahead. */
export const TILE_OPACITY = { lived: 0.55, ahead: 0.28 };
