import { captureScreen, NARROW_GERMAN } from "../support/captureScreen";
import { test } from "../support/fixtures";
import { createMember, signInTestLogin } from "../support/members";

test("own profile", async ({ openApp }) => {
  const page = await openApp("member", { path: "/profile" });
  await page.getByRole("button", { name: "Edit profile" }).waitFor();
  await captureScreen(page, "profile-own");

  const listingsTab = page.getByRole("tab", { name: "Listings" });
  await Promise.all([page.waitForResponse("**/listings?*"), listingsTab.click()]);
  await listingsTab.evaluate((tab) => tab.scrollIntoView({ block: "center" }));
  await captureScreen(page, "profile-own-listings");

  await page.getByRole("button", { name: "Edit profile" }).click();
  await captureScreen(page, "profile-editor");

  await page.getByRole("textbox", { name: "Weight (t)" }).fill("3500");
  await page.getByRole("button", { name: "Save" }).click();
  await page.getByText("Enter tonnes").scrollIntoViewIfNeeded();
  await captureScreen(page, "profile-editor-error");
});

test("another member", async ({ openApp }) => {
  const { user } = await signInTestLogin("second-member");
  const page = await openApp(await createMember(), { path: `/members/${user.id}` });
  await page.getByRole("button", { name: "Message" }).waitFor();
  await captureScreen(page, "profile-member");

  await page.getByRole("button", { name: "More" }).click();
  await page.getByRole("button", { name: "Block" }).click();
  await page.getByText("They aren’t told.").waitFor();
  await page.getByRole("button", { name: "Block" }).click();
  await page.getByText("You blocked this member").waitFor();
  await captureScreen(page, "profile-member-blocked");

  await page.goto("/settings");
  await page.getByRole("button", { name: "Blocked members" }).click();
  await page.getByRole("button", { name: "Unblock" }).waitFor();
  await captureScreen(page, "profile-blocked-members");
});

test("settings", async ({ openApp }) => {
  const page = await openApp("member", { path: "/settings" });
  await page.getByRole("button", { name: "Contact" }).waitFor();
  await captureScreen(page, "profile-settings");

  await page.getByRole("button", { name: "Credits" }).click();
  await captureScreen(page, "profile-credits");

  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Delete account" }).click();
  await captureScreen(page, "profile-delete-account");
});

test("suspended member", async ({ openApp }) => {
  const page = await openApp("suspended-member", { path: "/profile" });
  await page.getByRole("button", { name: "Edit profile" }).waitFor();
  await captureScreen(page, "profile-suspended");

  await page.getByRole("tab", { name: "Builds" }).click();
  await page.getByRole("button", { name: "Post a build" }).click();
  await captureScreen(page, "profile-suspended-action");
});

test("narrow German profile", async ({ openApp }) => {
  const page = await openApp("moderator", { ...NARROW_GERMAN, path: "/profile" });
  await page.getByRole("button", { name: "Profil bearbeiten" }).waitFor();
  await captureScreen(page, "profile-own-narrow");

  await page.getByRole("button", { name: "Einstellungen" }).click();
  await captureScreen(page, "profile-settings-narrow");
});
