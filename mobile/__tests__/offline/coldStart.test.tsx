import { act, screen } from "@testing-library/react-native";

import { BlockedMembersScreen } from "@/screens/profile/BlockedMembersScreen";

import { createDevice } from "../support/createDevice";
import { renderScreen } from "../support/renderScreen";
import { startStubServer } from "../support/stubServer";

/** Loads a members-only list once and closes the app. */
async function fillCache() {
  const server = await startStubServer();
  const user = { id: "1", displayName: "Cached name" };
  server.addRoute("GET /blocks", () => ({ items: [user], nextCursor: null }));
  const device = createDevice(server, server.accounts.addAccount());
  const startApp = () => renderScreen(<BlockedMembersScreen />, device);
  await startApp();
  await screen.findByText("Cached name");
  await screen.unmountAsync();
  return { server, user, device, startApp };
}

test("a cold start without a network link shows the cache under the offline banner", async () => {
  const { server, device, startApp } = await fillCache();
  server.mode = "unreachable";
  device.network.emit(false);

  await startApp();

  expect(await screen.findByText("Cached name")).toBeOnTheScreen();
  expect(screen.getByText("You're offline")).toBeOnTheScreen();
});

test.each(["unreachable", "captive_portal"] as const)(
  "server mode %s behaves as offline and keeps the session",
  async (mode) => {
    const { server, device, startApp } = await fillCache();
    server.mode = mode;

    await startApp();

    expect(await screen.findByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText("Cached name")).toBeOnTheScreen();
    expect(device.tokenStore.getToken()).not.toBeNull();
  },
);

test("a cold start refreshes the cached content", async () => {
  const { user, startApp } = await fillCache();
  user.displayName = "New name";

  await startApp();

  expect(await screen.findByText("New name")).toBeOnTheScreen();
});

test("a returning connection refreshes the screen and removes the banner", async () => {
  const { server, user, device, startApp } = await fillCache();
  server.mode = "unreachable";
  device.network.emit(false);
  await startApp();
  user.displayName = "New name";

  server.mode = "online";
  await act(async () => device.network.emit(true));

  expect(await screen.findByText("New name")).toBeOnTheScreen();
  expect(screen.queryByText("You're offline")).toBeNull();
});
