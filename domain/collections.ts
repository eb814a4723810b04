/** Returns the integers from `first` to `last`, both inclusive. */
export function createRange(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

export function getItemAt<Item>(items: readonly Item[], index: number): Item {
  const item = items[index];
  if (item === undefined) {
    throw new RangeError(`index ${index} is outside a list of ${items.length} items`);
  }
  return item;
}

export function calculateSum(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Adds `item` to `selection` or removes it. The result follows the order of `allItems`. */
export function toggleItem<Item>(
  allItems: readonly Item[],
  selection: readonly Item[],
  item: Item,
): Item[] {
  return allItems.filter((candidate) =>
    candidate === item ? !selection.includes(item) : selection.includes(candidate),
  );
}
