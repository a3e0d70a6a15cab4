/** Returns `items[index]`, with `index` rounded down and wrapped to the length of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[Math.floor(index) % items.length] as Item;
}

export function mapRange<Item>(count: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => createItem(index));
}
