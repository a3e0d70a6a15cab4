import { getAccount } from "@/lib/api/account";

import { expect, test } from "./support/fixtures";
import { enterText, pressButton } from "./support/interactions";
import { createMember } from "./support/members";
import { addPhotos, createPhoto } from "./support/photos";

test("a member saves an avatar", async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, { path: "/profile" });

  await pressButton(page, "Edit profile");
  await addPhotos(page, [await createPhoto(2400, 1800)]);
  await page.getByRole("button", { name: "Remove" }).waitFor();
  await pressButton(page, "Save");

  await expect(page.getByText("Profile saved")).toBeVisible();
  expect((await getAccount(member.api)).avatarUrl).toMatch(/^\/media\//);
});

test("a member saves the van's height with a decimal comma", async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, { path: "/profile" });

  await pressButton(page, "Edit profile");
  await enterText(page, "Height (m)", "2,85");
  await pressButton(page, "Save");

  await expect(page.getByText("Profile saved")).toBeVisible();
  expect((await getAccount(member.api)).vehicleDimensions.heightM).toBe(2.85);
});

test("deleting the account ends its session and returns to Welcome", async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, { path: "/settings" });

  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("button", { name: "Delete for good" }).click();

  await expect(page.getByRole("button", { name: "Look around first" })).toBeVisible();
  await expect(member.api.GET("/me")).rejects.toMatchObject({ status: 401 });
});
