import { createAppStores } from "@/state/appStores";

import { createDevice } from "../support/createDevice";
import { startStubServer } from "../support/stubServer";

async function startSignedIn() {
  const server = await startStubServer();
  const account = server.accounts.addAccount();
  const device = createDevice(server, account);
  const stores = createAppStores(device);
  const scope = stores.getAccountScope();
  const requestAccount = () => scope.api.GET("/me").catch(() => {});
  const getState = () => stores.session.state$.peek();
  return { server, account, device, stores, scope, requestAccount, getState };
}

test("a 401 ends the session", async () => {
  const { server, requestAccount, getState } = await startSignedIn();
  server.failNextRequest("GET /me", 401);

  await requestAccount();

  expect(getState().account).toBeNull();
});

test("an ended session's token leaves the secure store", async () => {
  const { device, stores } = await startSignedIn();

  stores.session.endSession();

  expect(device.tokenStore.getToken()).toBeNull();
});

test("a 401 keeps the account's storage for its next sign-in", async () => {
  const { server, account, stores, scope, requestAccount } = await startSignedIn();
  scope.storage.set("queue", "unsent");
  server.failNextRequest("GET /me", 401);
  await requestAccount();

  stores.session.startSession(server.accounts.createSession(account));

  expect(stores.getAccountScope().storage.getString("queue")).toBe("unsent");
});

test("the next account does not see the previous one's storage", async () => {
  const { server, stores, scope } = await startSignedIn();
  scope.storage.set("queue", "unsent");
  stores.session.endSession();

  stores.session.startSession(server.accounts.createSession(server.accounts.addAccount()));

  expect(stores.getAccountScope().storage.getAllKeys()).toEqual([]);
});

test("the next account does not see the previous one's cache", async () => {
  const { server, stores } = await startSignedIn();
  stores.queryClient.setQueryData(["conversations"], ["private"]);
  stores.session.endSession();

  stores.session.startSession(server.accounts.createSession(server.accounts.addAccount()));

  expect(stores.queryClient.getQueryData(["conversations"])).toBeUndefined();
});

test("a late 401 for an old token does not end the new session", async () => {
  const { server, account, stores, requestAccount, getState } = await startSignedIn();
  const newSession = server.accounts.createSession(account);
  stores.session.endSession();
  stores.session.startSession(newSession);
  server.failNextRequest("GET /me", 401);

  await requestAccount();

  expect(getState().token).toBe(newSession.token);
});

test.each([403, 429, 500, 503] as const)("a %i keeps the session", async (status) => {
  const { server, account, requestAccount, getState } = await startSignedIn();
  server.failNextRequest("GET /me", status);

  await requestAccount();

  expect(getState().account).toEqual(account);
});

test.each(["unreachable", "captive_portal"] as const)(
  "server mode %s keeps the session",
  async (mode) => {
    const { server, account, requestAccount, getState } = await startSignedIn();
    server.mode = mode;

    await requestAccount();

    expect(getState().account).toEqual(account);
  },
);

test("a 403 for a suspension stores its reason", async () => {
  const { server, requestAccount, getState } = await startSignedIn();
  server.failNextRequest("GET /me", 403, { code: "account_suspended", reason: "Spam" });

  await requestAccount();

  expect(getState().account).toMatchObject({ status: "suspended", suspensionReason: "Spam" });
});

test("a token that the keychain kept through an uninstall does not sign in", async () => {
  const { device } = await startSignedIn();
  device.openStorage("session").clearAll();

  expect(createAppStores(device).getAccountScope().token).toBeNull();
});

test("eraseAccountData removes the account's storage, cache and files", async () => {
  const { device, stores, scope } = await startSignedIn();
  scope.storage.set("draft", "text");
  stores.queryClient.setQueryData(["conversations"], ["private"]);
  await device.files.writeText(`${scope.directory}/photos/1.jpg`, "photo");
  await device.sharing.shareFile({ name: "data.json", mimeType: "application/json", text: "{}" });

  await stores.eraseAccountData(scope);

  expect(scope.storage.getAllKeys()).toEqual([]);
  expect(scope.cacheStorage.getAllKeys()).toEqual([]);
  expect(device.files.textByPath.size).toBe(0);
  expect(device.sharing.sharedFiles).toEqual([]);
});
