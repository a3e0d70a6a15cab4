import type { Locator, Page } from "@playwright/test";

import { createPlace } from "@/lib/api/places";
import type { Schemas } from "@/lib/api/types";
import { METRES_PER_DEGREE, type Position } from "@/lib/geo/position";

import { createMember } from "./members";
import { moderateItem } from "./moderation";

export async function createApprovedPlace(input: Schemas["PlaceInput"]): Promise<Schemas["Place"]> {
  const place = await createPlace((await createMember()).api, input);
  await moderateItem({ action: "approve", targetType: "place", targetId: place.id });
  return place;
}

export function moveNorth({ lat, lon }: Position, distanceM: number): Position {
  return { lat: lat + distanceM / METRES_PER_DEGREE, lon };
}

export function getNearbyRows(page: Page): Locator {
  return page.getByTestId("nearby-list").getByRole("button", { name: /\d km/ });
}

/** Waits until the topmost map has drawn its tiles and markers, and returns it. */
export async function waitForMap(page: Page): Promise<Locator> {
  const map = page.getByTestId("map").last();
  await map.and(page.locator("[data-idle=true]")).waitFor({ timeout: 90_000 });
  return map;
}
