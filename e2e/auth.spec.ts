import { expect, test } from "./support/fixtures";
import { createMember } from "./support/members";
import { completeProfileSetup, signInByMail } from "./support/signIn";

test("acceptance 1: a new account starts with empty Trips, Favourites and Listings", async ({
  openApp,
}) => {
  const page = await openApp("fresh-install");

  await signInByMail(page);
  await expect(page.getByRole("heading", { name: "Profile setup" })).toBeVisible();
  await completeProfileSetup(page, "Noor");

  await expect(page.getByRole("tab", { name: "Builds", selected: true })).toBeVisible();
  await page.getByRole("tab", { name: "Profile" }).click();
  await expect(page.getByRole("heading", { name: "Noor" })).toBeVisible();
  for (const name of ["Trips", "Favourites"]) {
    await page.getByRole("button", { name }).click();
    await expect(page.getByRole("heading", { name: `No ${name} yet` })).toBeVisible();
    await page.getByRole("button", { name: "Back" }).click();
  }
  await page.getByRole("tab", { name: "Listings" }).click();
  await expect(page.getByRole("heading", { name: "No listings yet" })).toBeVisible();
});

test("a guest returns to their action after signing up", async ({ openApp }) => {
  const page = await openApp("guest", { path: "/profile" });
  await page.getByRole("button", { name: "Favourites" }).click();

  await signInByMail(page);
  await completeProfileSetup(page, "Noor");

  await expect(page.getByRole("heading", { name: "No favourites yet" })).toBeVisible();
});

for (const provider of ["Apple", "Google"]) {
  test(`the API accepts the identity token from ${provider}`, async ({ openApp }) => {
    const page = await openApp("fresh-install");
    const exchange = page.waitForResponse(`**/auth/${provider.toLowerCase()}`);

    await page.getByRole("button", { name: `Continue with ${provider}` }).click();

    expect((await exchange).status()).toBe(200);
    await expect(page.getByRole("button", { name: "Look around first" })).toBeHidden();
  });
}

test("a revoked session returns to Welcome", async ({ openApp }) => {
  const member = await createMember();
  await member.api.DELETE("/auth/session");

  const page = await openApp(member);

  await expect(page.getByRole("button", { name: "Look around first" })).toBeVisible();
});

test("a test login signs in with one tap", async ({ page }) => {
  await page.goto("/");

  await page.getByRole("button", { name: "Second member" }).click();
  await page.getByRole("tab", { name: "Profile" }).click();

  await expect(page.getByRole("heading", { name: "Jonas Berger" })).toBeVisible();
});
