import { getEvent, listEvents } from "@/lib/api/events";
import { addCalendarMonths, getToday, toCalendarMonth } from "@/lib/format/calendarDate";

import { getDayButton, publishEvent, searchEvents, submitMayEvent } from "./support/events";
import { expect, test } from "./support/fixtures";
import { createMember } from "./support/members";

test("acceptance 4: a search for meetup lists Spring Van Meetup and not Autumn Show", async ({
  openApp,
}) => {
  const dates = {
    startDate: getToday(),
    endDate: `${addCalendarMonths(toCalendarMonth(getToday()), 1)}-02`,
  };
  await publishEvent({ name: "Spring Van Meetup", ...dates });
  await publishEvent({ name: "Autumn Show", kind: "show", ...dates });
  const page = await openApp("guest", { path: "/events" });
  await expect(page.getByRole("button", { name: "Autumn Show" }).first()).toBeVisible();

  await searchEvents(page, "meetup");

  await expect(page.getByRole("button", { name: "Next month" })).toBeHidden();
  await expect(page.getByRole("button", { name: "Spring Van Meetup" }).first()).toBeVisible();
  await expect(page.getByRole("button", { name: "Autumn Show" })).toHaveCount(0);
});

test("a submitted event is pending for its submitter and invisible to another member", async ({
  openApp,
}) => {
  const name = "Zephyr Gathering";
  const submitter = await createMember();
  const page = await openApp(submitter, { path: "/events" });

  await submitMayEvent(page, name);
  await page.getByRole("button", { name: "Back" }).click();
  await searchEvents(page, name);
  await expect(page.getByRole("button", { name })).toContainText("Pending review");

  const [{ id }] = (await listEvents(submitter.api, { q: name })).items;
  const otherPage = await openApp(await createMember(), { path: "/events" });
  await searchEvents(otherPage, name);
  await expect(otherPage.getByText("No results")).toBeVisible();
  await otherPage.goto(`/events/${id}`);
  await expect(otherPage.getByText("No longer available")).toBeVisible();
});

test("1 May picked in Berlin is 1 May in the Azores", async ({ openApp }) => {
  const name = "Maypole Rally";
  const submitter = await createMember();
  const berlinPage = await openApp(submitter, { path: "/events", timezoneId: "Europe/Berlin" });

  await submitMayEvent(berlinPage, name);

  const [{ id }] = (await listEvents(submitter.api, { q: name })).items;
  const { startDate, endDate } = await getEvent(submitter.api, id);
  expect([startDate.slice(5), endDate.slice(5)]).toEqual(["05-01", "05-01"]);
  const azoresPage = await openApp(submitter, {
    path: `/events/${id}`,
    timezoneId: "Atlantic/Azores",
  });
  for (const page of [berlinPage, azoresPage]) {
    await expect(page.getByText(/^1 May \d{4}$/)).toBeVisible();
  }
});

test("an event across two months is marked and listed in the second, west of UTC too", async ({
  openApp,
}) => {
  const nextMonth = addCalendarMonths(toCalendarMonth(getToday()), 1);
  const name = "Month End Fair";
  await publishEvent({
    name,
    kind: "show",
    country: "LI",
    startDate: `${addCalendarMonths(nextMonth, -1)}-28`,
    endDate: `${nextMonth}-06`,
  });
  const page = await openApp("guest", { path: "/events", timezoneId: "Atlantic/Cape_Verde" });
  await page.getByRole("button", { name: "Filters" }).click();
  await page.getByRole("button", { name: "All countries" }).click();
  await page.getByRole("button", { name: "Liechtenstein" }).click();
  await page.getByRole("button", { name: "Apply" }).click();

  await page.getByRole("button", { name: "Next month" }).click();

  await expect(getDayButton(page, 1)).toHaveAccessibleName(/, Show$/);
  await expect(getDayButton(page, 6)).toHaveAccessibleName(/, Show$/);
  await expect(page.getByRole("button", { name })).toContainText(/28 \w+( \d{4})? – 6 /);
  await getDayButton(page, 7).click();
  await expect(page.getByText("No results")).toBeVisible();
});

test("other members see an attendee's name only after the attendee allows it", async ({
  openApp,
}) => {
  const { id } = await publishEvent({ name: "Quiet Valley Weekend" });
  const otherMember = await createMember();
  const page = await openApp(await createMember({ displayName: "Ines" }), {
    path: `/events/${id}`,
  });
  const listingSwitch = page.getByRole("switch", { name: "Show my name to members" });

  await page.getByRole("button", { name: "I'm going" }).click();
  await expect(listingSwitch).not.toBeChecked();
  expect(await getEvent(otherMember.api, id)).toMatchObject({
    attendeeCount: 1,
    attendees: { items: [] },
  });

  await listingSwitch.click();
  await expect(listingSwitch).toBeChecked();
  expect((await getEvent(otherMember.api, id)).attendees.items).toMatchObject([
    { displayName: "Ines" },
  ]);
});
