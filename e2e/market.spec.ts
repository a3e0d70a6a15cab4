import type { Page } from "@playwright/test";

import { updateListing } from "@/lib/api/listings";

import { expect, test } from "./support/fixtures";
import { enterText, pressButton } from "./support/interactions";
import { postListing } from "./support/market";
import { createMember } from "./support/members";
import { addPhotos, createPhoto } from "./support/photos";

async function fillNewListing(page: Page, title: string, price: string) {
  await page.getByRole("button", { name: "Create a listing" }).click();
  await addPhotos(page, [await createPhoto()]);
  await page.getByRole("textbox", { name: "Title" }).fill(title);
  await page.getByRole("textbox", { name: "Price" }).fill(price);
  await page.getByRole("button", { name: "Town or city" }).click();
  await page.getByRole("searchbox", { name: "Search for a town" }).fill("dusseld");
  await page.getByRole("button", { name: "Düsseldorf" }).first().click();
}

test("acceptance 11: the sixth listing of a day is refused and stays a draft", async ({
  openApp,
}) => {
  const seller = await createMember({ country: "DE" });
  for (let count = 0; count < 5; count++) await postListing(seller);
  const page = await openApp(seller, { path: "/market" });
  await fillNewListing(page, "Sixth listing", "900");

  await page.getByRole("button", { name: "Publish" }).click();

  await expect(page.getByText("Daily listing limit reached")).toBeVisible();
  await page.getByRole("button", { name: "Close" }).click();
  await page.getByRole("button", { name: "Create a listing" }).click();
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Sixth listing");
});

test("a published listing appears in the market with its parsed price", async ({ openApp }) => {
  const page = await openApp(await createMember({ country: "DE" }), { path: "/market" });
  await fillNewListing(page, "Yellow post van", "€ 18.500,-");

  await page.getByRole("button", { name: "Publish" }).click();

  await expect(page.getByRole("heading", { name: "Yellow post van" })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await expect(page.getByRole("button", { name: "Yellow post van" })).toContainText("€18,500");
});

test("a new account sees its price cap and cannot exceed it", async ({ openApp }) => {
  const seller = await createMember({ country: "DE", accountAgeHours: 1 });
  const page = await openApp(seller, { path: "/market" });
  await fillNewListing(page, "Expensive van", "20.001");

  await page.getByRole("button", { name: "Publish" }).click();

  await expect(page.getByText("New members can list up to €20,000")).toBeVisible();
  await expect(page.getByText("On your first day, the highest price is 20,000")).toBeVisible();
});

test("a seller edits a listing's price", async ({ openApp }) => {
  const seller = await createMember();
  const page = await openApp(seller, { path: `/listings/${(await postListing(seller)).id}` });

  await pressButton(page, "Edit");
  await enterText(page, "Price", "99,50");
  await pressButton(page, "Save");

  await expect(page.getByRole("button", { name: "Mark as sold" })).toBeVisible();
  await expect(page.getByText("€99.50")).toBeVisible();
});

test("a seller marks a listing as sold", async ({ openApp }) => {
  const seller = await createMember();
  const page = await openApp(seller, { path: `/listings/${(await postListing(seller)).id}` });

  await pressButton(page, "Mark as sold");

  await expect(page.getByText("Sold", { exact: true })).toBeVisible();
});

test("a seller makes a sold listing active again", async ({ openApp }) => {
  const seller = await createMember();
  const { id } = await postListing(seller);
  await updateListing(seller.api, id, { status: "sold" });
  const page = await openApp(seller, { path: `/listings/${id}` });

  await pressButton(page, "Make active again");

  await expect(page.getByRole("button", { name: "Mark as sold" })).toBeVisible();
});

test("a deleted listing leaves the market grid", async ({ openApp }) => {
  const seller = await createMember();
  await postListing(seller, { kind: "van", title: "Ex-ambulance" });
  const page = await openApp(seller, { path: "/market" });
  await pressButton(page, "Ex-ambulance");

  await pressButton(page, "More options");
  await pressButton(page, "Delete");
  await page.getByLabel("Delete this listing?").getByRole("button", { name: "Delete" }).click();

  await expect(page.getByRole("tab", { name: "Market" })).toBeVisible();
  await expect(page.getByRole("button", { name: "Ex-ambulance" })).toBeHidden();
});

test("a search with a price range lists only matches in that currency", async ({ openApp }) => {
  const seller = await createMember();
  await postListing(seller, { title: "Zebrawood shelf", price: 4000 });
  await postListing(seller, { title: "Zebrawood worktop", price: 30000 });
  await postListing(seller, { title: "Zebrawood table", price: 4000, currency: "GBP" });
  const page = await openApp("guest", { path: "/market" });
  const cards = page.getByRole("button", { name: "Zebrawood" });
  await page.getByRole("tab", { name: "Parts" }).click();
  await page.getByRole("searchbox").fill("zebrawood");
  await expect(cards).toHaveCount(3);

  await page.getByRole("button", { name: "Filters" }).click();
  await page.getByRole("textbox", { name: "Maximum price" }).pressSequentially("49,99");
  await page.getByRole("button", { name: "Apply" }).click();

  await expect(cards).toHaveText([/Zebrawood shelf/]);
  await expect(page.getByLabel("Up to €49.99")).toBeVisible();
});
