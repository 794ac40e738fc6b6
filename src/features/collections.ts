/** Returns `items[index]`, or throws a RangeError when there is no such item. */
export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index (${index}) must be from 0 to ${items.length - 1}`);
  }
  return item;
}

/** Groups `items` by key, in order of first appearance. Hermes has no `Map.groupBy`. */
export function groupItems<Item, Key>(items: readonly Item[], getKey: (item: Item) => Key): Map<Key, Item[]> {
  const groups = new Map<Key, Item[]>();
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
