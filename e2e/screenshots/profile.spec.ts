import { test } from "../support/fixtures";
import { enterText, pressButton, pressTab } from "../support/interactions";
import { createMember } from "../support/members";
import { captureScreen } from "./support/captureScreen";
import { findMemberPath } from "./support/demoData";

test("own profile", async ({ openApp }) => {
  const page = await openApp("member", { path: "/profile" });
  await captureScreen(page, "profile", { text: "Edit profile" });

  await pressTab(page, "Listings");
  await captureScreen(page, "profile-listings", {
    text: /^€/,
    scrollTarget: page.getByRole("button", { name: "Settings" }),
  });

  await pressButton(page, "Edit profile");
  await captureScreen(page, "profile-editor");

  await enterText(page, "Weight (t)", "3500");
  await pressButton(page, "Save");
  await captureScreen(page, "profile-editor-invalid", {
    text: "Enter tonnes",
    scrollTarget: page.getByText("Weight (t)"),
  });
});

test("another member", async ({ openApp }) => {
  const page = await openApp(await createMember(), { path: await findMemberPath() });
  await captureScreen(page, "member", { text: / ago$/ });

  await pressButton(page, "More options");
  await pressButton(page, "Block");
  await captureScreen(page, "member-block", { text: "They aren't told." });

  await pressButton(page, "Block");
  await captureScreen(page, "member-blocked", { text: "You blocked this member" });

  await page.goto("/settings");
  await pressButton(page, "Blocked members");
  await captureScreen(page, "blocked-members", { text: "Unblock" });
});

test("settings", async ({ openApp }) => {
  const page = await openApp("member", { path: "/settings" });
  await captureScreen(page, "settings", { text: "Contact" });
  await captureScreen(page, "settings-about", { scrollTarget: page.getByText("About Vanfolk") });

  await pressButton(page, "Credits");
  await captureScreen(page, "settings-credits");
  await pressButton(page, "Back");

  await pressButton(page, "Sign out");
  await captureScreen(page, "settings-sign-out");
  await pressButton(page, "Cancel");

  await pressButton(page, "Delete account");
  await captureScreen(page, "settings-delete-account");
});

test("suspended member", async ({ openApp }) => {
  const page = await openApp("suspended-member", { path: "/profile" });
  await captureScreen(page, "profile-suspended", { text: "Edit profile" });

  await pressTab(page, "Builds");
  await pressButton(page, "Post a build");
  await captureScreen(page, "builds-suspended");
});
