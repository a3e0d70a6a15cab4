import { fireEventAsync, screen } from "@testing-library/react-native";

import { Button } from "@/components/ui/Button";
import { useAppStores } from "@/contexts/AppStoresContext";
import { useAccount } from "@/hooks/useAccount";
import { useMemberAction } from "@/hooks/useMemberAction";
import type { Schemas } from "@/lib/api/types";
import { MemberPrompts } from "@/screens/auth/MemberPrompts";

import { createDevice } from "../support/createDevice";
import { pressButton } from "../support/interactions";
import { renderScreen } from "../support/renderScreen";
import { startStubServer } from "../support/stubServer";

const SUSPENSION = { status: "suspended", suspensionReason: "Fake listings" } as const;

/** Renders a Post button, and returns the action, which receives the account's name. */
async function renderAction(accountFields?: Partial<Schemas["Account"]>, isPrivate = false) {
  const server = await startStubServer();
  const account = server.accounts.addAccount(accountFields);
  const action = jest.fn();

  function Subject() {
    const { session } = useAppStores();
    const name = useAccount()?.displayName;
    return (
      <>
        <Button label="Post" onPress={useMemberAction(() => action(name), { isPrivate })} />
        <Button
          label="Start session"
          onPress={() => session.startSession(server.accounts.createSession(account))}
        />
        <MemberPrompts />
      </>
    );
  }

  await renderScreen(<Subject />, createDevice(server, accountFields && account));
  return action;
}

function startSession() {
  return fireEventAsync.press(screen.getByText("Start session", { includeHiddenElements: true }));
}

test("a member's action runs at once", async () => {
  const action = await renderAction({});

  await pressButton("Post");

  expect(action).toHaveBeenCalledTimes(1);
});

test("a guest gets the sign-in sheet in place of the action", async () => {
  const action = await renderAction();

  await pressButton("Post");

  expect(screen.getByText("Sign in to continue")).toBeOnTheScreen();
  expect(action).not.toHaveBeenCalled();
});

test("after the sign-in, the action runs once with the member's state", async () => {
  const action = await renderAction();
  await pressButton("Post");

  await startSession();

  expect(action.mock.calls).toEqual([["Mara"]]);
});

test("closing the sheet cancels the action", async () => {
  const action = await renderAction();
  await pressButton("Post");
  await pressButton("Close");

  await startSession();

  expect(action).not.toHaveBeenCalled();
});

test("a suspended member sees the reason in place of the action", async () => {
  const action = await renderAction(SUSPENSION);

  await pressButton("Post");

  expect(screen.getByText(/Fake listings/)).toBeOnTheScreen();
  expect(action).not.toHaveBeenCalled();
});

test("a suspended member's private action runs", async () => {
  const action = await renderAction(SUSPENSION, true);

  await pressButton("Post");

  expect(action).toHaveBeenCalledTimes(1);
});
