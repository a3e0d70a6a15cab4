import { submitEvent } from "../support/events";
import { expect, test } from "../support/fixtures";
import { pressButton } from "../support/interactions";
import { createMember } from "../support/members";
import { moderateItem } from "../support/moderation";
import { captureScreen } from "./support/captureScreen";
import { findEventPath } from "./support/demoData";

const LYON = { lat: 45.76, lon: 4.84 };

test("events calendar", async ({ openApp }) => {
  const page = await openApp("member", { path: "/events" });
  await captureScreen(page, "events", { text: /(Show|Meetup) ·/ });

  const rows = page.getByRole("button", { name: /(Show|Meetup) ·/ });
  await captureScreen(page, "events-collapsed", { scrollTarget: rows.first() });

  await pressButton(page, "Next month");
  await pressButton(page, /\d{4}, (Show|Meetup)/);
  await captureScreen(page, "events-day", { text: "Show all days" });

  await page.getByRole("searchbox").fill("meet");
  await expect(page.getByRole("button", { name: "Next month" })).toBeHidden();
  await captureScreen(page, "events-search", { text: /Meetup ·/ });

  await page.getByRole("searchbox").fill("regatta");
  await captureScreen(page, "events-no-results", { text: "No results" });

  await pressButton(page, /^Filters/);
  await captureScreen(page, "events-filters");

  await pressButton(page, "All countries");
  await captureScreen(page, "events-countries");
});

test("event detail", async ({ openApp }) => {
  const page = await openApp(await createMember(), { path: await findEventPath(), position: LYON });
  await captureScreen(page, "event", { text: "From you" });

  await pressButton(page, "I'm going");
  await captureScreen(page, "event-attendance", {
    text: "You're going",
    scrollTarget: page.getByRole("heading", { name: /\d going/ }),
  });

  await pressButton(page, "See all");
  await captureScreen(page, "attendees", { text: "Who's going" });
});

test("event submission", async ({ openApp }) => {
  const member = await createMember();
  const { id } = await submitEvent(member, { name: "Lakeside Self-Build Weekend" });
  const page = await openApp(member, { path: `/events/${id}` });
  await captureScreen(page, "event-pending", { text: "Pending review" });

  await moderateItem({
    action: "reject",
    targetType: "event",
    targetId: id,
    reason: "Please add the organiser's website.",
  });
  await page.reload();
  await captureScreen(page, "event-rejected", { text: "Rejected" });

  await pressButton(page, "Edit event");
  await captureScreen(page, "event-editor", { text: "Send for review" });
  await captureScreen(page, "event-editor-details", {
    scrollTarget: page.getByText("Optional details"),
  });

  await pressButton(page, /^Dates/);
  await captureScreen(page, "event-editor-dates");

  await moderateItem({
    action: "hide",
    targetType: "event",
    targetId: id,
    reason: "Spam or advertising.",
  });
  await page.goto(`/events/${id}`);
  await captureScreen(page, "event-hidden", { text: "Hidden from other members" });
});
