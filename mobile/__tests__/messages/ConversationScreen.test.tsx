import { StubProblem } from "@dev/stubServer/StubProblem";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";
import { hasPaymentRisk } from "@/lib/chat/paymentRisk";
import type { AppServices } from "@/lib/services";
import type { ScreenProps } from "@/navigation/types";
import { MemberPrompts } from "@/screens/auth/MemberPrompts";
import { ConversationScreen } from "@/screens/messages/conversation/ConversationScreen";

import { createDevice } from "../support/createDevice";
import { renderScreen } from "../support/renderScreen";
import { startStubServer } from "../support/stubServer";

// A received bubble calls this once per render, which lets a test count the renders.
jest.mock("@/lib/chat/paymentRisk", () => ({
  hasPaymentRisk: jest.fn(jest.requireActual("@/lib/chat/paymentRisk").hasPaymentRisk),
}));

async function renderConversation(id: string, device: AppServices) {
  const props = { route: { params: { id } } } as ScreenProps<"Conversation">;
  await renderScreen(
    <>
      <ConversationScreen {...props} />
      <MemberPrompts />
    </>,
    device,
  );
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  fireEvent(await screen.findByTestId("GC_WRAPPER"), "layout", { nativeEvent: { layout } });
  await screen.findByText("Hello");
}

/** Opens a conversation in which the other member wrote "Hello". */
async function openConversation(
  accountFields: Partial<Schemas["Account"]> = {},
  conversationFields: Partial<Schemas["Conversation"]> = {},
) {
  const server = await startStubServer();
  const device = createDevice(server, server.accounts.addAccount(accountFields));
  const conversation = server.chat.addConversation(conversationFields);
  server.chat.addIncomingMessage(conversation, "Hello");
  await renderConversation(conversation.id, device);
  return { server, device, conversation };
}

function submitMessage(body: string) {
  fireEvent.changeText(screen.getByLabelText("Write a message"), body);
  fireEvent.press(screen.getByLabelText("Send"));
}

test("shows an unacknowledged message as sending", async () => {
  await openConversation();

  submitMessage("Is it available?");

  expect(screen.getByLabelText(/^Sending/)).toBeOnTheScreen();
});

test("shows an acknowledged message as one sent bubble", async () => {
  await openConversation();

  submitMessage("Is it available?");

  expect(await screen.findByLabelText(/^Sent/)).toBeOnTheScreen();
  expect(screen.getAllByText("Is it available?")).toHaveLength(1);
});

test("shows why a message to a member who blocked the sender is refused", async () => {
  const { server } = await openConversation();
  server.chat.refusals.push(new StubProblem(403, { code: "member_blocked" }));

  submitMessage("Is it available?");

  expect(await screen.findByText(/You can't contact this member/)).toBeOnTheScreen();
});

test("offers no Retry for a message that a block refused", async () => {
  const { server } = await openConversation();
  server.chat.refusals.push(new StubProblem(403, { code: "member_blocked" }));

  submitMessage("Is it available?");
  await screen.findByText("Discard");

  expect(screen.queryByText("Retry")).toBeNull();
});

test("sends a refused message again on Retry", async () => {
  const { server } = await openConversation();
  server.chat.refusals.push(new StubProblem(500));
  submitMessage("Is it available?");

  fireEvent.press(await screen.findByText("Retry"));

  expect(await screen.findByLabelText(/^Sent/)).toBeOnTheScreen();
});

test("keeps a message of 2,001 characters in the field", async () => {
  await openConversation();

  submitMessage("🚐".repeat(2001));

  expect(screen.getByText("2,001 / 2,000")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Sending/)).toBeNull();
});

test("marks a message as read that arrives while the conversation is open", async () => {
  const { server, conversation } = await openConversation();

  server.chat.addIncomingMessage(conversation, "Still there?");

  await waitFor(() => {
    expect(server.listRequests("PUT /conversations/:id/read").at(-1)?.body).toEqual({
      sequence: 2,
    });
  });
});

test("renders no earlier bubble again for a keystroke or a new message", async () => {
  const { server, conversation } = await openConversation();
  jest.mocked(hasPaymentRisk).mockClear();

  submitMessage("Hi");
  await screen.findByLabelText(/^Sent/);
  server.chat.addIncomingMessage(conversation, "Still there?");
  await screen.findByText("Still there?");

  expect(jest.mocked(hasPaymentRisk).mock.calls).toEqual([["Still there?"]]);
});

test("adds the safety note to a received link", async () => {
  const { server, conversation } = await openConversation();

  server.chat.addIncomingMessage(conversation, "Pay at https://example.org");

  expect(await screen.findByText(/Take care with links/)).toBeOnTheScreen();
});

test("adds no safety note to a sent link", async () => {
  await openConversation();

  submitMessage("Photos: https://example.org");
  await screen.findByLabelText(/^Sent/);

  expect(screen.queryByText(/Take care with links/)).toBeNull();
});

describe("after an offline restart", () => {
  beforeEach(async () => {
    const { server, device, conversation } = await openConversation();
    fireEvent.changeText(screen.getByLabelText("Write a message"), "Half a thought");
    await screen.unmountAsync();
    server.mode = "unreachable";
    act(() => device.network.emit(false));
    await renderConversation(conversation.id, device);
  });

  test("shows the history under the offline banner", () => {
    expect(screen.getByText("You're offline")).toBeOnTheScreen();
    expect(screen.getByText("Hello")).toBeOnTheScreen();
  });

  test("restores the draft", () => {
    expect(screen.getByDisplayValue("Half a thought")).toBeOnTheScreen();
  });

  test("disables sending", () => {
    expect(screen.getByLabelText("Send")).toBeDisabled();
  });
});

test("shows a suspended member a notice in place of the field", async () => {
  await openConversation({ status: "suspended" });

  expect(screen.getByText("Your account is suspended")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Write a message")).toBeNull();
});

test("opens the suspension reason from the notice", async () => {
  await openConversation({ status: "suspended", suspensionReason: "Spam" });

  fireEvent.press(screen.getByText("See why"));

  expect(await screen.findByText("Reason: Spam")).toBeOnTheScreen();
});

test("anonymises a deleted member's conversation", async () => {
  await openConversation({}, { otherMember: undefined });

  expect(screen.getByText("Deleted member")).toBeOnTheScreen();
});

test("clears the unread count of a deleted member's conversation", async () => {
  const { conversation } = await openConversation({}, { otherMember: undefined });

  await waitFor(() => expect(conversation.unreadCount).toBe(0));
});
