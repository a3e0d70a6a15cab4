import { updateListing } from "@/lib/api/listings";

import { test } from "../support/fixtures";
import { enterText, pressButton, pressTab } from "../support/interactions";
import { postListing } from "../support/market";
import { createMember } from "../support/members";
import { moderateItem } from "../support/moderation";
import { stubApi } from "../support/stubApi";
import { captureScreen } from "./support/captureScreen";
import { findListingPath, uploadDemoPhotos } from "./support/demoData";

test("market and filters", async ({ openApp }) => {
  const page = await openApp("member", { path: "/market" });
  await captureScreen(page, "market", { text: /^€/ });

  await pressTab(page, "Parts");
  await captureScreen(page, "market-parts", { text: /^€/ });

  await pressTab(page, "Gear");
  await captureScreen(page, "market-gear", { text: /^€/ });

  await pressTab(page, "Rentals");
  await captureScreen(page, "market-rentals", { text: "/ day" });

  await pressButton(page, "Filters");
  await enterText(page, "Maximum price", "5");
  await captureScreen(page, "market-filters");

  await pressButton(page, /^Currency/);
  await captureScreen(page, "market-currency");
  await pressButton(page, "Euro");

  await pressButton(page, "Apply");
  await captureScreen(page, "market-no-results", { text: "No results" });
});

test("listing detail", async ({ openApp }) => {
  const page = await openApp("member", { path: await findListingPath() });
  await captureScreen(page, "listing", { text: "Mileage" });
  await captureScreen(page, "listing-seller", { scrollTarget: page.getByText("Offered by") });
});

test("own listing and its editor", async ({ openApp }) => {
  const page = await openApp("member", { path: await findListingPath("My Sprinter with canoe") });
  await captureScreen(page, "listing-own", { text: /^Berths$/ });

  await pressButton(page, "Edit");
  await captureScreen(page, "listing-editor", { text: /^Save$/ });
  await captureScreen(page, "listing-editor-price", {
    scrollTarget: page.getByText("Price per day"),
  });
});

test("a listing that left the market", async ({ openApp }) => {
  const seller = await createMember();
  const { id } = await postListing(seller, {
    title: "Two 200 W solar panels",
    photoKeys: await uploadDemoPhotos(seller),
  });
  await updateListing(seller.api, id, { status: "sold" });
  const page = await openApp(seller, { path: `/listings/${id}` });
  await captureScreen(page, "listing-sold", { text: "Make active again" });

  await moderateItem({
    action: "hide",
    targetType: "listing",
    targetId: id,
    reason: "Someone else's photo.",
  });
  await page.reload();
  await captureScreen(page, "listing-hidden", { text: "Hidden from other members" });

  await pressButton(page, "More options");
  await pressButton(page, "Delete");
  await captureScreen(page, "listing-delete");
});

test("first listing of a new member", async ({ openApp }) => {
  const page = await openApp(await createMember({ country: "DE", accountAgeHours: 2 }), {
    path: "/market",
  });
  await pressButton(page, "Create a listing");
  await captureScreen(page, "listing-editor-new-member", { text: "New members can list up to" });

  await pressButton(page, "Publish");
  await captureScreen(page, "listing-editor-invalid", {
    scrollTarget: page.getByText("Title", { exact: true }),
  });

  await pressButton(page, "Town or city");
  await page.getByRole("searchbox").fill("Frei");
  await captureScreen(page, "listing-editor-town", { text: "Freising" });
});

test("listing editor at the daily limit", async ({ openApp }) => {
  const page = await openApp("member", { path: "/market" });
  await stubApi(page, /^\/me\/listing-limits/, { json: { remainingDailyCount: 0 } });
  await pressButton(page, "Create a listing");
  await captureScreen(page, "listing-editor-daily-limit", { text: "You've posted 5 listings" });
});
