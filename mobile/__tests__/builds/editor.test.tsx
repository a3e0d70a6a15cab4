import { addBuildRoutes, createStubBuild } from "@dev/stubServer/buildRoutes";
import { screen } from "@testing-library/react-native";

import { createDevice } from "../support/createDevice";
import { enterText, pressButton } from "../support/interactions";
import { prepareDisconnect } from "../support/prepareDisconnect";
import { renderApp } from "../support/renderApp";
import { startStubServer } from "../support/stubServer";

const TITLE = "Roof rack for two panels";

async function openEditor() {
  const server = await startStubServer();
  addBuildRoutes(server);
  const device = createDevice(server, server.accounts.addAccount());
  const disconnect = prepareDisconnect(device);
  await renderApp(device);
  await pressButton("Post a build");
  return { server, device, disconnect };
}

async function fillForm() {
  await enterText("Title", TITLE);
  await pressButton("Solar");
  await pressButton("Add photos");
  await pressButton("Choose from library");
}

test("an empty form shows each field's error", async () => {
  await openEditor();

  await pressButton("Post");

  expect(await screen.findByText("Add at least one photo.")).toBeOnTheScreen();
  expect(screen.getByText("Fill this in.")).toBeOnTheScreen();
  expect(screen.getByText("Choose one.")).toBeOnTheScreen();
});

describe("after a failed upload", () => {
  beforeEach(async () => {
    const { server } = await openEditor();
    server.failNextRequest("POST /media", 500);
    await fillForm();
    await screen.findByText("1 photo wasn't uploaded");
  });

  test("the draft keeps its text", () => {
    expect(screen.getByLabelText("Title")).toHaveDisplayValue(TITLE);
  });

  test("Retry uploads the photo", async () => {
    await pressButton("Retry");

    expect(await screen.findByLabelText("Photo 1, uploaded")).toBeOnTheScreen();
  });
});

test("a draft survives a restart with its photo", async () => {
  const { server, device } = await openEditor();
  await fillForm();
  await screen.findByLabelText("Photo 1, uploaded");

  await screen.unmountAsync();
  await renderApp(device);
  await pressButton("Post a build");
  await pressButton("Post");

  await screen.findByText("No answers yet");
  expect(server.listRequests("POST /builds")[0].body).toMatchObject({
    title: TITLE,
    category: "solar",
    photoKeys: ["key1"],
  });
});

test("the editor is empty again after posting", async () => {
  await openEditor();
  await fillForm();
  await pressButton("Post");

  await pressButton("Back");
  await pressButton("Post a build");

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("");
});

test("a 403 shows the reason of the suspension", async () => {
  const { server } = await openEditor();
  server.failNextRequest("POST /builds", 403, {
    code: "account_suspended",
    reason: "Repeated spam",
  });
  await fillForm();

  await pressButton("Post");

  expect(await screen.findByText("Reason: Repeated spam")).toBeOnTheScreen();
});

test("the server's field error appears at its field", async () => {
  const { server } = await openEditor();
  server.failNextRequest("POST /builds", 422, {
    errors: [{ field: "photoKeys", code: "too_many" }],
  });
  await fillForm();

  await pressButton("Post");

  expect(await screen.findByText("These are too many.")).toBeOnTheScreen();
});

describe("after going offline", () => {
  beforeEach(async () => {
    const { disconnect } = await openEditor();
    await enterText("Title", TITLE);
    await disconnect();
    await screen.findByText("You're offline");
  });

  test("Post is disabled", () => {
    expect(screen.getByRole("button", { name: "Post" })).toBeDisabled();
  });

  test("the form keeps its text", () => {
    expect(screen.getByLabelText("Title")).toHaveDisplayValue(TITLE);
  });
});

test("a denied camera permission leads to the settings", async () => {
  const { device } = await openEditor();
  device.photos.pickResult = { status: "denied" };
  await pressButton("Add photos");
  await pressButton("Take a photo");

  await pressButton("Open settings");

  expect(device.links.settingsOpenCount).toBe(1);
});

describe("editing a post", () => {
  beforeEach(async () => {
    const server = await startStubServer();
    const author = server.accounts.addAccount();
    addBuildRoutes(server, [createStubBuild({ author, title: "Old title" })]);
    await renderApp(createDevice(server, author));
    await pressButton("Old title");
    await pressButton("More options");
    await pressButton("Edit");
    await enterText("Title", TITLE);
  });

  test("Close asks before it discards the change", async () => {
    await pressButton("Close");
    await pressButton("Keep editing");

    expect(screen.getByLabelText("Title")).toHaveDisplayValue(TITLE);
  });

  test("Save changes the feed's card", async () => {
    await pressButton("Save");
    await pressButton("Back");

    expect(await screen.findByRole("button", { name: TITLE })).toBeOnTheScreen();
  });
});
