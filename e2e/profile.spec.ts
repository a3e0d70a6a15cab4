import { readData } from "@/lib/api/client";

import { expect, test } from "./support/fixtures";
import { createMember, createPhoto } from "./support/members";

test("a member saves an avatar and the van's height", async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, { path: "/profile" });
  await page.getByRole("button", { name: "Edit profile" }).click();

  const fileChooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Add photo" }).click();
  await page.getByRole("button", { name: /library/i }).click();
  await (
    await fileChooser
  ).setFiles({ name: "me.jpg", mimeType: "image/jpeg", buffer: await createPhoto(2400, 1800) });
  await page.getByRole("textbox", { name: "Height (m)" }).fill("2,85");
  await page.getByRole("button", { name: "Remove" }).waitFor();
  await page.getByRole("button", { name: "Save" }).click();

  await expect(page.getByText("Profile saved")).toBeVisible();
  expect(await readData(member.api.GET("/me"))).toMatchObject({
    avatarUrl: expect.stringMatching(/^\/media\//),
    vehicleDimensions: { heightM: 2.85 },
  });
});

test("deleting the account ends its session and returns to Welcome", async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, { path: "/settings" });

  await page.getByRole("button", { name: "Delete account" }).click();
  await page.getByRole("button", { name: "Delete for good" }).click();

  await expect(page.getByRole("button", { name: "Look around first" })).toBeVisible();
  await expect(member.api.GET("/me")).rejects.toMatchObject({ status: 401 });
});
