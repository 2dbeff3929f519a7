export type NonEmptyArray<Item> = [Item, ...Item[]];

/**
 * `Map.groupBy`, which Hermes lacks. Unlike a `groupBy` into an object, it keeps the type and
 * insertion order of keys, and is safe for typed text such as `__proto__`.
 */
export function groupByKey<Item, Key>(
  items: readonly Item[],
  getKey: (item: Item) => Key,
): Map<Key, NonEmptyArray<Item>> {
  const groups = new Map<Key, NonEmptyArray<Item>>();
  for (const item of items) {
    const key = getKey(item);
    const group = groups.get(key);
    if (group) {
      group.push(item);
    } else {
      groups.set(key, [item]);
    }
  }
  return groups;
}
