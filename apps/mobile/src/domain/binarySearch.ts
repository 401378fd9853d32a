/**
 * Returns the index of the first item that satisfies `predicate`, or `items.length`. Every item
 * after such an item must satisfy it too.
 */
export function findPartitionPoint<Item>(
  items: readonly Item[],
  predicate: (item: Item) => boolean,
): number {
  let lowIndex = 0;
  let highIndex = items.length;
  while (lowIndex < highIndex) {
    const middleIndex = (lowIndex + highIndex) >>> 1;
    if (predicate(items[middleIndex]!)) highIndex = middleIndex;
    else lowIndex = middleIndex + 1;
  }
  return lowIndex;
}
