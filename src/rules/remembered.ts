interface Cache<Key, Value> {
  get(key: Key): Value | undefined;
  set(key: Key, value: Value): unknown;
}

/** What a Map or WeakMap holds for a key, made on first use. */
export function remembered<Key, Value>(
  cache: Cache<Key, Value>,
  key: Key,
  make: () => NoInfer<Value>,
): Value {
  const known = cache.get(key);
  if (known !== undefined) return known;
  const value = make();
  cache.set(key, value);
  return value;
}

/** Makes a function that picks a list's items by a key, going through each list only once. */
export function pickerBy<Item, Key>(keyOf: (item: Item) => Key) {
  const grouped = new WeakMap<readonly Item[], Map<Key, Item[]>>();

  function group(list: readonly Item[]) {
    const groups = new Map<Key, Item[]>();
    for (const item of list) remembered(groups, keyOf(item), () => []).push(item);
    return groups;
  }

  return (list: readonly Item[], key: Key): readonly Item[] =>
    remembered(grouped, list, () => group(list)).get(key) ?? [];
}
