import { captureScreen, NARROW_GERMAN } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { createMember } from "../support/members";

const VAN_TITLE = "Crafter self-build, winter-ready";

test("market and filters", async ({ openApp }) => {
  const page = await openApp("member", { path: "/market" });
  await expect(page.getByText(VAN_TITLE)).toBeVisible();
  await captureScreen(page, "market");

  await page.getByRole("tab", { name: "Rentals" }).click();
  await expect(page.getByText("/ day").first()).toBeVisible();
  await captureScreen(page, "market-rentals");

  await page.getByRole("button", { name: "Filters" }).click();
  await page.getByRole("textbox", { name: "Maximum price" }).fill("5");
  await captureScreen(page, "market-filters");

  await page.getByRole("button", { name: "Apply" }).click();
  await expect(page.getByText("No results")).toBeVisible();
  await captureScreen(page, "market-no-results");
});

test("listing detail", async ({ openApp }) => {
  const page = await openApp("member", { path: "/market" });
  await page.getByRole("button", { name: VAN_TITLE }).click();
  await expect(page.getByText("Mileage")).toBeVisible();
  await captureScreen(page, "listing-detail");

  await page.getByText("See it in person").scrollIntoViewIfNeeded();
  await page.locator("[data-testid=map][data-idle=true]").waitFor();
  await captureScreen(page, "listing-seller");
});

test("own listing and its editor", async ({ openApp }) => {
  const page = await openApp("member", { path: "/market" });
  await page.getByRole("tab", { name: "Rentals" }).click();
  await page.getByRole("searchbox").fill("canoe");
  await page.getByRole("button", { name: "My Sprinter with canoe" }).click();
  await expect(page.getByText("Berths", { exact: true })).toBeVisible();
  await captureScreen(page, "listing-own");

  await page.getByRole("button", { name: "Edit" }).click();
  await captureScreen(page, "listing-editor");
});

test("first listing of a new member", async ({ openApp }) => {
  const page = await openApp(await createMember({ country: "DE", accountAgeHours: 2 }), {
    path: "/market",
  });
  await page.getByRole("button", { name: "Create a listing" }).click();
  await expect(page.getByText("New members can list up to")).toBeVisible();
  await captureScreen(page, "listing-editor-new-member");

  await page.getByRole("button", { name: "Town or city" }).click();
  await page.getByRole("searchbox").fill("Frei");
  await expect(page.getByRole("button", { name: "Freising" })).toBeVisible();
  await captureScreen(page, "listing-editor-town");
});

test("market on a narrow phone in German", async ({ openApp }) => {
  const page = await openApp(await createMember({ country: "DE" }), {
    ...NARROW_GERMAN,
    path: "/market",
  });
  await expect(page.getByText(VAN_TITLE)).toBeVisible();
  await captureScreen(page, "market-narrow");

  await page.getByRole("button", { name: "Anzeige erstellen" }).click();
  await page.getByRole("button", { name: "Veröffentlichen" }).click();
  await page.getByRole("textbox", { name: "Baujahr" }).scrollIntoViewIfNeeded();
  await captureScreen(page, "listing-editor-narrow");
});
