/** Returns the fraction of `items` that satisfy `predicate`, or 0 when there are none. */
export function getShare<Item>(items: readonly Item[], predicate: (item: Item) => boolean): number {
  return items.filter(predicate).length / Math.max(1, items.length);
}
