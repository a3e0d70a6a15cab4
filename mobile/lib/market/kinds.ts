import type { Schemas } from "@/lib/api/types";

export type ListingKind = Schemas["ListingKind"];

export const LISTING_KINDS = ["van", "part", "gear", "rental"] as const satisfies ListingKind[];

export function isVehicle(kind: ListingKind): boolean {
  return kind === "van" || kind === "rental";
}
