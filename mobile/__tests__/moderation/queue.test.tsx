import { screen } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";
import { ModerationScreen } from "@/screens/moderation/ModerationScreen";

import "../query/unrefQueryTimers";
import { createDevice } from "../support/createDevice";
import { pressButton } from "../support/interactions";
import { renderScreen } from "../support/renderScreen";
import { startStubServer } from "../support/stubServer";

const ACTION_ROUTE = "POST /moderation/actions";

const pendingEvent: Schemas["ModerationItem"] = {
  targetType: "event",
  targetId: "event-1",
  title: "Lantern Gathering",
  body: "",
  photoKeys: [],
  isHidden: false,
  queuedAt: "2027-01-01T10:00:00Z",
  reports: [],
  revision: "1",
};

async function openQueue() {
  const server = await startStubServer();
  const counts = { eventCount: 1, placeCount: 0, reportedItemCount: 0 };
  const queue = { items: [pendingEvent], nextCursor: null, counts };
  server.addRoute("GET /moderation/events", () => queue);
  server.addRoute(ACTION_ROUTE, () => ({}));
  await renderScreen(<ModerationScreen />, createDevice(server, server.accounts.addAccount()));
  await screen.findByText(pendingEvent.title);
  return { server, queue };
}

test("an approval names the revision that the moderator saw", async () => {
  const { server, queue } = await openQueue();
  queue.items = [];

  await pressButton("Approve");

  await screen.findByText("All done");
  expect(server.listRequests(ACTION_ROUTE)).toMatchObject([
    { body: { action: "approve", revision: "1" } },
  ]);
});

test.each([
  [409, "already_moderated", "A moderator has already decided on this."],
  [409, "version_conflict", "This was just edited. Please check it again."],
  [500, "internal_error", /went wrong on our side/],
] as const)("an action that fails with %i %s is explained", async (status, code, expectedText) => {
  const { server } = await openQueue();
  server.failNextRequest(ACTION_ROUTE, status, { code });

  await pressButton("Approve");

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test("an item that another moderator decided leaves the queue", async () => {
  const { server, queue } = await openQueue();
  queue.items = [];
  server.failNextRequest(ACTION_ROUTE, 409, { code: "already_moderated" });

  await pressButton("Approve");

  expect(await screen.findByText("All done")).toBeOnTheScreen();
});

test("an item that was edited before its approval is shown again", async () => {
  const { server, queue } = await openQueue();
  queue.items = [{ ...pendingEvent, title: "Discount codes", revision: "2" }];
  server.failNextRequest(ACTION_ROUTE, 409, { code: "version_conflict" });

  await pressButton("Approve");

  expect(await screen.findByText("Discount codes")).toBeOnTheScreen();
});

test("a failed action keeps the item", async () => {
  const { server } = await openQueue();
  server.failNextRequest(ACTION_ROUTE, 500);

  await pressButton("Approve");
  await screen.findByText(/went wrong on our side/);

  expect(screen.getByText(pendingEvent.title)).toBeOnTheScreen();
});
