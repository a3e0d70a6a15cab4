import { screen } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";
import { ProfileEditorScreen } from "@/screens/profile/ProfileEditorScreen";

import { createDevice } from "../support/createDevice";
import { enterText, pressButton } from "../support/interactions";
import { renderScreen } from "../support/renderScreen";
import { startStubServer } from "../support/stubServer";

async function openEditor(accountFields?: Partial<Schemas["Account"]>) {
  const server = await startStubServer();
  await renderScreen(
    <ProfileEditorScreen />,
    createDevice(server, server.accounts.addAccount(accountFields)),
  );
  return server;
}

test("a height of 285 is refused with a message that asks for metres", async () => {
  const server = await openEditor();
  await enterText("Height (m)", "285");

  await pressButton("Save");

  expect(await screen.findByText("Enter metres, such as 2.85")).toBeOnTheScreen();
  expect(server.listRequests("PATCH /me")).toEqual([]);
});

test("a failed save keeps the typed text", async () => {
  const server = await openEditor();
  server.failNextRequest("PATCH /me", 500);
  await enterText("Bio", "Sprinter, mostly in Norway");

  await pressButton("Save");

  expect(await screen.findByText(/went wrong on our side/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Bio")).toHaveDisplayValue("Sprinter, mostly in Norway");
});

test("removing the avatar clears it in the account", async () => {
  const server = await openEditor({ avatarUrl: "/media/old" });
  await pressButton("Remove");

  await pressButton("Save");

  await screen.findByText("Profile saved");
  expect(server.listRequests("PATCH /me")[0].body).toMatchObject({ avatarKey: null });
});

test("a suspended member saves only the van's dimensions", async () => {
  const server = await openEditor({ status: "suspended" });
  await enterText("Height (m)", "2,85");

  await pressButton("Save");

  await screen.findByText("Profile saved");
  expect(server.listRequests("PATCH /me")[0].body).toEqual({
    vehicleDimensions: { heightM: 2.85, widthM: null, lengthM: null, weightT: null },
  });
});
