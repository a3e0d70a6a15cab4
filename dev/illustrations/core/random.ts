import { createHash } from "node:crypto";

/** Returns the next number in [minimum, maximum). */
export type Random = (minimum: number, maximum: number) => number;

/** A linear congruential generator, so that one `seed` always gives one image. */
export function createRandom(seed: string): Random {
  let state = createHash("sha256").update(seed).digest().readUInt32BE();
  return (minimum, maximum) => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return minimum + (state / 2 ** 32) * (maximum - minimum);
  };
}

/** Returns `items[index]`, with `index` rounded down and wrapped to the length of `items`. */
export function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[Math.floor(index) % items.length] as Item;
}

export function mapRange<Item>(count: number, createItem: (index: number) => Item): Item[] {
  return Array.from({ length: count }, (_, index) => createItem(index));
}
