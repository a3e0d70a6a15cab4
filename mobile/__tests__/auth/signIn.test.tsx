import { createFakeServices } from "@dev/fakes/createFakeServices";
import { act, screen } from "@testing-library/react-native";

import { createDevice } from "../support/createDevice";
import { enterText, pressButton, pressTab } from "../support/interactions";
import { renderApp } from "../support/renderApp";
import { startStubServer } from "../support/stubServer";

const EMAIL = "mara@example.org";

async function requestCode(email = EMAIL) {
  await pressButton("Continue with email");
  await enterText("Email address", email);
  await pressButton("Send link");
  await screen.findByText("Check your email");
}

async function submitCode(code: string) {
  await enterText("Sign-in code", code);
  await pressButton("Sign in");
}

function findHomeTab() {
  return screen.findByRole("tab", { name: "Builds", selected: true });
}

test("a new address leads through Profile setup to Home", async () => {
  const server = await startStubServer();
  await renderApp(createFakeServices(server.url));
  await requestCode();
  await submitCode(server.accounts.signInCodeByEmail.get(EMAIL)!);

  await enterText("Display name", "Mara");
  await pressButton("Join Vanfolk");

  expect(await findHomeTab()).toBeOnTheScreen();
  expect(server.listRequests("PATCH /me")[0].body).toEqual({ displayName: "Mara" });
});

test("a refused code stays in the field", async () => {
  const server = await startStubServer();
  await renderApp(createFakeServices(server.url));
  await requestCode();

  await submitCode("ZZZZZ-ZZZZZ");
  await screen.findByText(/code is wrong/);

  expect(screen.getByLabelText("Sign-in code")).toHaveDisplayValue("ZZZZZ-ZZZZZ");
});

test("the mail's link signs in while the app runs", async () => {
  const server = await startStubServer();
  server.accounts.addAccount({ email: EMAIL });
  const device = createFakeServices(server.url);
  await renderApp(device);
  await requestCode();

  const code = server.accounts.signInCodeByEmail.get(EMAIL);
  await act(async () => device.links.emit(`vanfolk://sign-in?code=${code}`));

  expect(await findHomeTab()).toBeOnTheScreen();
});

test("the mail's link signs in on a cold start", async () => {
  const server = await startStubServer();
  server.accounts.addAccount({ email: EMAIL });
  const device = createFakeServices(server.url);
  await renderApp(device);
  await requestCode();
  await screen.unmountAsync();

  device.links.initialUrl = `vanfolk://sign-in?code=${server.accounts.signInCodeByEmail.get(EMAIL)}`;
  await renderApp(device);

  expect(await findHomeTab()).toBeOnTheScreen();
});

test("a link that another device requested asks for the address", async () => {
  const server = await startStubServer();
  server.accounts.addAccount({ email: EMAIL });
  server.accounts.signInCodeByEmail.set(EMAIL, "ABCDEFGHJK");
  const device = createFakeServices(server.url);
  device.links.initialUrl = "vanfolk://sign-in?code=ABCDEFGHJK";
  await renderApp(device);

  await enterText("Email address", EMAIL);
  await pressButton("Sign in");

  expect(await findHomeTab()).toBeOnTheScreen();
});

test("a guest's action runs after sign-in and Profile setup", async () => {
  const server = await startStubServer();
  await renderApp(createDevice(server));
  await pressTab("Profile");
  await pressButton("Favourites");

  await requestCode();
  await submitCode(server.accounts.signInCodeByEmail.get(EMAIL)!);
  await enterText("Display name", "Mara");
  await pressButton("Join Vanfolk");

  expect(await screen.findByRole("heading", { name: "Favourites" })).toBeOnTheScreen();
});

test("a 401 replaces the open screens with Welcome", async () => {
  const server = await startStubServer();
  const device = createDevice(server, server.accounts.addAccount());
  device.links.initialUrl = "vanfolk://settings";
  await renderApp(device);
  server.failNextRequest("GET /me/export", 401);

  await pressButton("Export my data");

  expect(await screen.findByText("Look around first")).toBeOnTheScreen();
  expect(screen.queryByText("Export my data", { includeHiddenElements: true })).toBeNull();
});

describe("with Apple and Google enabled on the server and only Apple on the device", () => {
  const credential = { identityToken: "apple-token", nonce: "raw-nonce" };

  async function openWelcome() {
    const server = await startStubServer();
    server.addRoute("GET /config", () => ({
      signInProviders: ["apple", "google"],
      contactEmail: "",
    }));
    server.addRoute("POST /auth/apple", () =>
      server.accounts.createSession(server.accounts.addAccount()),
    );
    const identity = { signInWithApple: async () => credential };
    await renderApp({ ...createFakeServices(server.url), identity });
    await screen.findByRole("button", { name: "Continue with Apple" });
    return server;
  }

  test("Google is not offered", async () => {
    await openWelcome();

    expect(screen.queryByRole("button", { name: "Continue with Google" })).toBeNull();
  });

  test("Apple's credential is exchanged for a session", async () => {
    const server = await openWelcome();

    await pressButton("Continue with Apple");

    expect(await findHomeTab()).toBeOnTheScreen();
    expect(server.listRequests("POST /auth/apple")[0].body).toEqual(credential);
  });
});
