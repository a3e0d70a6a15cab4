import { randomUUID } from "node:crypto";

import type { Page } from "@playwright/test";

import { computeRoute, saveTrip } from "@/lib/api/trips";
import { type Stop, toTripInput } from "@/lib/trips/trip";

import type { Member } from "./members";

export type Town = [label: string, lat: number, lon: number];

export const ALPINE_TOWNS: Town[] = [
  ["München", 48.137, 11.575],
  ["Innsbruck", 47.269, 11.404],
  ["Bolzano", 46.498, 11.354],
  ["Verona", 45.438, 10.992],
  ["Trieste", 45.649, 13.777],
  ["Bled", 46.369, 14.114],
  ["Salzburg", 47.8, 13.045],
];

/** Saves a routed trip in the member's account and resolves to its id. */
export async function createTrip({ api }: Member, name: string, towns: Town[]): Promise<string> {
  const id = randomUUID();
  const stops = towns.map(([label, lat, lon]): Stop => ({ label, lat, lon, refType: "address" }));
  const route = await computeRoute(api, stops);
  await saveTrip(api, id, toTripInput({ id, name, stops, route, updatedAt: "" }, 0, randomUUID()));
  return id;
}

export async function addStopBySearch(page: Page, town: string): Promise<void> {
  await page.getByRole("button", { name: "Add stop" }).click();
  await page.getByPlaceholder("Town, address, place or event").fill(town);
  await page.getByText("Choose on the map").waitFor({ state: "detached" });
  await page.getByRole("dialog").getByText(town, { exact: true }).first().click();
}
