/** Groups items with equal keys, in order of first occurrence. */
export function groupBy<Item>(
  items: readonly Item[],
  getKey: (item: Item) => string | number,
): Item[][] {
  const groupByKey = new Map<string | number, Item[]>();
  for (const item of items) {
    const key = getKey(item);
    const group = groupByKey.get(key);
    if (group) group.push(item);
    else groupByKey.set(key, [item]);
  }
  return [...groupByKey.values()];
}
