import type { Schemas } from "@/lib/api/types";

/** In the order of the feed's chips. */
export const BUILD_CATEGORY_ICONS = {
  kitchen: "restaurant-outline",
  heating: "flame-outline",
  solar: "sunny-outline",
  ventilation: "mci:fan",
  sleeping: "bed-outline",
  security: "lock-closed-outline",
  electrical: "flash-outline",
  water: "water-outline",
  insulation: "layers-outline",
  other: "construct-outline",
} as const satisfies Record<Schemas["BuildCategory"], string>;

export const BUILD_CATEGORIES = Object.keys(BUILD_CATEGORY_ICONS) as Schemas["BuildCategory"][];
