import { expect, type Locator, type Page } from "@playwright/test";

import { createEvent } from "@/lib/api/events";
import type { Schemas } from "@/lib/api/types";
import { addCalendarDays, getToday } from "@/lib/format/calendarDate";

import { createMember, type Member } from "./members";
import { moderateItem } from "./moderation";

type EventFields = Partial<Schemas["EventInput"]> & { name: string };

export function submitEvent({ api }: Member, fields: EventFields): Promise<Schemas["Event"]> {
  const startDate = addCalendarDays(getToday(), 100);
  const location = { venue: "Camping du Lac, Annecy", country: "FR", lat: 45.86, lon: 6.17 };
  return createEvent(api, {
    kind: "meetup",
    startDate,
    endDate: addCalendarDays(startDate, 2),
    ...location,
    ...fields,
  });
}

export async function publishEvent(fields: EventFields): Promise<Schemas["Event"]> {
  const event = await submitEvent(await createMember(), fields);
  await moderateItem({ action: "approve", targetType: "event", targetId: event.id });
  return event;
}

export function getDayButton(page: Page, dayOfMonth: number): Locator {
  return page.getByRole("button", { name: new RegExp(`^\\w+day,? ${dayOfMonth} `) });
}

export async function searchEvents(page: Page, text: string): Promise<void> {
  await page.getByRole("searchbox", { name: "Search events" }).fill(text);
}

/** Submits a one-day event on the next 1 May. */
export async function submitMayEvent(page: Page, name: string): Promise<void> {
  await page.getByRole("button", { name: "Submit event" }).click();
  await page.getByRole("textbox", { name: "Name" }).fill(name);
  await page.getByRole("button", { name: "Meetup", exact: true }).click();
  await page.getByRole("button", { name: "Choose dates" }).click();
  do {
    await page.getByRole("button", { name: "Next month" }).click();
  } while (!(await page.getByRole("heading", { name: /^May / }).isVisible()));
  await getDayButton(page, 1).click();
  await page.getByRole("button", { name: "Done" }).click();
  await page.getByRole("button", { name: /^Position/ }).click();
  await page.getByRole("searchbox").fill("Annecy");
  await page
    .getByRole("button", { name: /^Annecy/ })
    .first()
    .click();
  await page.getByRole("button", { name: "Use this position" }).click();
  await page.getByRole("textbox", { name: "Website" }).fill("www.example.org");
  await page.getByRole("button", { name: "Send for review" }).click();
  await expect(page.getByRole("heading", { name })).toBeVisible();
}
