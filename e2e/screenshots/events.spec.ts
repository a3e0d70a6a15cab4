import type { Page } from "@playwright/test";

import { listEvents } from "@/lib/api/events";

import { captureScreen, NARROW_GERMAN } from "../support/captureScreen";
import { moderateEvent, submitEvent } from "../support/events";
import { expect, test } from "../support/fixtures";
import { createMember } from "../support/members";

const LYON = { lat: 45.76, lon: 4.84 };

async function captureWithMap(page: Page, name: string) {
  await expect(page.locator("[data-testid=map][data-idle=true]:visible")).toBeVisible();
  await captureScreen(page, name);
}

test("events calendar", async ({ openApp }) => {
  const page = await openApp("member", { path: "/events" });
  const rows = page.getByRole("button", { name: /(Show|Meetup) ·/ });
  await expect(rows.first()).toBeVisible();
  await captureScreen(page, "events-calendar");

  await rows.nth(2).evaluate((row) => row.scrollIntoView());
  await expect(page.getByRole("button", { name: "Show calendar" })).toBeVisible();
  await captureScreen(page, "events-collapsed");

  await page.getByRole("button", { name: "Next month" }).click();
  await page
    .getByRole("button", { name: /\d{4}, (Show|Meetup)/ })
    .first()
    .click();
  await expect(page.getByRole("button", { name: "Show all days" })).toBeVisible();
  await captureScreen(page, "events-day");

  await page.getByRole("searchbox").fill("meet");
  await expect(page.getByRole("button", { name: "Next month" })).toBeHidden();
  await captureScreen(page, "events-search");

  await page.getByRole("button", { name: "Filters" }).click();
  await captureScreen(page, "events-filters");

  await page.getByRole("button", { name: "All countries" }).click();
  await captureScreen(page, "events-countries");
});

test("event detail", async ({ openApp }) => {
  const member = await createMember();
  const { items } = await listEvents(member.api, {});
  const [{ id }] = items.sort((first, second) => second.attendeeCount - first.attendeeCount);
  const page = await openApp(member, { path: `/events/${id}`, position: LYON });
  await captureWithMap(page, "event-detail");

  await page.getByRole("button", { name: "I'm going" }).click();
  await page.getByRole("switch").evaluate((row) => row.scrollIntoView());
  await captureScreen(page, "event-attendance");

  await page.getByRole("button", { name: "See all" }).click();
  await captureScreen(page, "event-attendees");
});

test("event submission", async ({ openApp }) => {
  const member = await createMember();
  const { id } = await submitEvent(member, { name: "Lakeside Self-Build Weekend" });
  const page = await openApp(member, { path: `/events/${id}` });
  await captureWithMap(page, "event-pending");

  await moderateEvent(id, "reject", "Please add the organiser's website.");
  await page.goto(`/events/${id}`);
  await expect(page.getByText("Not approved")).toBeVisible();
  await captureWithMap(page, "event-rejected");

  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Edit" }).click();
  await captureScreen(page, "event-editor");

  await page.getByRole("button", { name: /^Dates/ }).click();
  await captureScreen(page, "event-editor-dates");
});

test("events in German on a narrow phone", async ({ openApp }) => {
  const page = await openApp("guest", { ...NARROW_GERMAN, path: "/events" });
  const firstRow = page.getByRole("button", { name: /(Messe|Treffen) ·/ }).first();
  await expect(firstRow).toBeVisible();
  await captureScreen(page, "events-calendar-de");

  await firstRow.click();
  await captureWithMap(page, "event-detail-de");
});
