import { calculateSum, getItemAt } from './collections';

/** Returns a uniformly distributed number in [0, 1), like `Math.random`. */
export type Random = () => number;

export function pickItem<Item>(items: readonly Item[], random: Random): Item {
  return getItemAt(items, Math.floor(random() * items.length));
}

/** Picks an item with a probability proportional to its positive weight. */
export function pickWeightedItem<Item>(
  items: readonly Item[],
  getWeight: (item: Item) => number,
  random: Random,
): Item {
  let remainder = random() * calculateSum(items.map(getWeight));
  for (const item of items.slice(0, -1)) {
    remainder -= getWeight(item);
    if (remainder < 0) return item;
  }
  return getItemAt(items, items.length - 1);
}

export function shuffleItems<Item>(items: readonly Item[], random: Random): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ item }) => item);
}
