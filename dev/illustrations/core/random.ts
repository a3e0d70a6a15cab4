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
