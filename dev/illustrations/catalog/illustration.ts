import { type LightingName, LIGHTINGS } from "../core/lighting";
import { createRandom } from "../core/random";
import type { Svg } from "../core/svg";
import type { LandscapeName, Setting } from "../landscape";

/** Draws one image. `seed` is the image's file name. */
export type Illustration = (seed: string) => Svg;

/** Binds `draw` to a landscape, a lighting and its remaining arguments. */
export function defineImage<Options extends unknown[]>(
  landscape: LandscapeName,
  lighting: LightingName,
  draw: (setting: Setting, ...options: Options) => Svg,
  ...options: Options
): Illustration {
  return (seed) =>
    draw({ landscape, lighting: LIGHTINGS[lighting], random: createRandom(seed) }, ...options);
}
