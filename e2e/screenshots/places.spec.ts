import { DEFAULT_POSITION } from "@dev/defaultPosition";

import { createPlace } from "@/lib/api/places";

import { BLANK_PATH, expect, test } from "../support/fixtures";
import { pressButton } from "../support/interactions";
import { createMember } from "../support/members";
import { moderateItem } from "../support/moderation";
import { disableRequestTimeout, disconnectApi, stubApi } from "../support/stubApi";
import { captureScreen } from "./support/captureScreen";
import { findPlacePath } from "./support/demoData";

test("place detail", async ({ openApp }) => {
  const page = await openApp("member", { path: await findPlacePath(), position: DEFAULT_POSITION });
  await captureScreen(page, "place", { text: "Amenities" });
  await captureScreen(page, "place-amenities", {
    scrollTarget: page.getByRole("heading", { name: "Amenities" }),
  });
  await captureScreen(page, "place-location", {
    scrollTarget: page.getByRole("heading", { name: "Location" }),
  });

  await pressButton(page, "Navigate");
  await captureScreen(page, "place-navigate");
  await pressButton(page, "Close");

  await pressButton(page, "Add to trip");
  await captureScreen(page, "place-add-to-trip", { text: "New trip" });
});

test("reviews", async ({ openApp }) => {
  const page = await openApp(await createMember(), { path: await findPlacePath() });
  await pressButton(page, "Show all");
  await captureScreen(page, "reviews");

  await pressButton(page, "Write a review");
  await page.getByRole("radio", { name: "4 stars" }).click();
  await captureScreen(page, "review-editor");
});

test("place editor", async ({ openApp }) => {
  const page = await openApp("member", { path: "/map", position: DEFAULT_POSITION });
  await pressButton(page, "Add place");
  await pressButton(page, /Choose the position/);
  await pressButton(page, "Use my current position");
  await expect(page.getByRole("button", { name: "Use this position" })).toBeEnabled();
  await captureScreen(page, "place-editor-position");

  await pressButton(page, "Use this position");
  await captureScreen(page, "place-editor");
  await captureScreen(page, "place-editor-facts", { scrollTarget: page.getByText("Good to know") });
  await captureScreen(page, "place-editor-limits", { scrollTarget: page.getByText("Size limits") });
});

test("place submission", async ({ openApp }) => {
  const member = await createMember();
  const { id } = await createPlace(member.api, {
    name: "Quarry meadow",
    type: "sleep",
    lat: 47.42,
    lon: 10.98,
  });
  const page = await openApp(member, { path: `/places/${id}` });
  await captureScreen(page, "place-pending", { text: "Pending review" });

  await moderateItem({
    action: "reject",
    targetType: "place",
    targetId: id,
    reason: "Wrong location.",
  });
  await page.reload();
  await captureScreen(page, "place-rejected", { text: "Rejected" });

  await moderateItem({
    action: "hide",
    targetType: "place",
    targetId: id,
    reason: "Private land.",
  });
  await page.reload();
  await captureScreen(page, "place-hidden", { text: "Hidden from other members" });
});

test("favourites", async ({ openApp }) => {
  const page = await openApp("member", { path: "/profile" });
  await pressButton(page, "Favourites");
  await captureScreen(page, "favourites", { text: /^Sleep$/ });

  await disconnectApi(page);
  await pressButton(page, "Remove from favourites");
  await captureScreen(page, "favourites-pending-change", { text: "1 change waiting to sync" });
});

test("offline maps", async ({ openApp }) => {
  const page = await openApp("member", { path: BLANK_PATH });
  await disableRequestTimeout(page);
  await page.goto("/offline-maps");
  await captureScreen(page, "offline-maps-empty", { text: "Ready for no signal?" });

  await pressButton(page, "Download a country");
  await pressButton(page, "France");
  await captureScreen(page, "offline-maps", { text: "Updated" });

  await stubApi(page, /^\/places\/details/, "pending");
  await pressButton(page, "Download a country");
  await pressButton(page, "Portugal");
  await captureScreen(page, "offline-maps-downloading", { text: "Downloading" });

  await pressButton(page, "Stop downloading");
  await disconnectApi(page);
  await captureScreen(page, "offline-maps-interrupted", { text: "Not finished" });
});
