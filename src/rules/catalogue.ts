/** Bundled content with a pack's laid over it: the same id replaces in place, a new id comes last. */
export const withAdded = <Item extends { id: string }>(
  bundled: readonly Item[],
  added: readonly Item[],
): readonly Item[] =>
  added.length === 0
    ? bundled
    : [...new Map([...bundled, ...added].map((item) => [item.id, item])).values()];
