import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import { useSignOutHandler } from "@/hooks/useSignOutHandler";
import { SettingsScreen } from "@/screens/profile/SettingsScreen";

import { createDevice } from "../support/createDevice";
import { pressButton } from "../support/interactions";
import { renderScreen } from "../support/renderScreen";
import { startStubServer } from "../support/stubServer";

function SettingsWithUnsyncedChanges() {
  useSignOutHandler({ countUnsyncedChanges: () => 2 });
  return <SettingsScreen />;
}

async function openSettings(element = <SettingsScreen />) {
  const server = await startStubServer();
  const account = server.accounts.addAccount();
  const device = createDevice(server, account);
  await renderScreen(element, device);
  await screen.findByText("Contact");
  return { server, account, device };
}

test("signing out with unsynced changes says how many would be lost", async () => {
  await openSettings(<SettingsWithUnsyncedChanges />);

  await pressButton("Sign out");

  expect(await screen.findByText(/2 changes are only on this phone/)).toBeOnTheScreen();
});

test("a cancelled sign-out keeps the session", async () => {
  const { device } = await openSettings();
  await pressButton("Sign out");

  await pressButton("Cancel");

  expect(device.tokenStore.getToken()).not.toBeNull();
});

test("a confirmed sign-out revokes the session", async () => {
  const { server } = await openSettings(<SettingsWithUnsyncedChanges />);
  await pressButton("Sign out");

  await pressButton("Sign out anyway");

  await waitFor(() => expect(server.accounts.accountIdByToken.size).toBe(0));
});

test("signing out works while the server is unreachable", async () => {
  const { server, device } = await openSettings(<SettingsWithUnsyncedChanges />);
  server.mode = "unreachable";
  await pressButton("Sign out");

  await pressButton("Sign out anyway");

  expect(device.tokenStore.getToken()).toBeNull();
});

test("a failed account deletion is shown", async () => {
  const { server } = await openSettings();
  server.failNextRequest("DELETE /me", 500);
  await pressButton("Delete account");

  await pressButton("Delete for good");

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
});

test("a failed account deletion keeps the session", async () => {
  const { server, device } = await openSettings();
  server.failNextRequest("DELETE /me", 500);
  await pressButton("Delete account");

  await pressButton("Delete for good");
  await screen.findByText(/went wrong on our side/);

  expect(device.tokenStore.getToken()).not.toBeNull();
});

test("Export my data shares the server's JSON as a file", async () => {
  const { server, device } = await openSettings();
  server.addRoute("GET /me/export", () => ({ trips: ["Alps"] }));

  await pressButton("Export my data");

  await waitFor(() => expect(device.sharing.sharedFiles).toHaveLength(1));
  expect(JSON.parse(device.sharing.sharedFiles[0].text)).toEqual({ trips: ["Alps"] });
});

test("the mail switch is saved in the account", async () => {
  const { account } = await openSettings();

  await fireEventAsync.press(screen.getByRole("switch"));

  expect(await screen.findByRole("switch", { checked: false })).toBeOnTheScreen();
  expect(account.isMessageMailEnabled).toBe(false);
});

test("a chosen language applies to the app", async () => {
  await openSettings();

  await fireEventAsync.press(screen.getByText("Deutsch"));

  expect(await screen.findByText("Einstellungen")).toBeOnTheScreen();
});

test("a chosen language is saved for the account's mails", async () => {
  const { account } = await openSettings();

  await fireEventAsync.press(screen.getByText("Deutsch"));

  await waitFor(() => expect(account.language).toBe("de"));
});
