import { StubProblem } from "@dev/stubServer/StubProblem";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";
import { hasPaymentRisk } from "@/lib/chat/paymentRisk";
import type { AppServices } from "@/lib/services";
import type { ScreenProps } from "@/navigation/types";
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
  await renderScreen(<ConversationScreen {...props} />, device);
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

it("shows a message as sending, then as sent", async () => {
  await openConversation();

  submitMessage("Is it available?");

  expect(screen.getByLabelText(/^Sending/)).toBeOnTheScreen();
  expect(await screen.findByLabelText(/^Sent/)).toBeOnTheScreen();
  expect(screen.getAllByText("Is it available?")).toHaveLength(1);
});

it("sends a refused message again on Retry", async () => {
  const { server } = await openConversation();
  server.chat.refusals.push(new StubProblem(500));
  submitMessage("Is it available?");

  fireEvent.press(await screen.findByText("Retry"));

  expect(await screen.findByLabelText(/^Sent/)).toBeOnTheScreen();
});

it("keeps a message of 2,001 characters in the field", async () => {
  await openConversation();

  submitMessage("🚐".repeat(2001));

  expect(screen.getByText("2,001 / 2,000")).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Sending/)).toBeNull();
});

it("marks a message as read that arrives while the conversation is open", async () => {
  const { server, conversation } = await openConversation();

  server.chat.addIncomingMessage(conversation, "Still there?");

  await waitFor(() => {
    expect(server.listRequests("PUT /conversations/:id/read").at(-1)?.body).toEqual({
      sequence: 2,
    });
  });
});

it("renders no earlier bubble again for a keystroke or a new message", async () => {
  const { server, conversation } = await openConversation();
  jest.mocked(hasPaymentRisk).mockClear();

  submitMessage("Hi");
  await screen.findByLabelText(/^Sent/);
  server.chat.addIncomingMessage(conversation, "Still there?");
  await screen.findByText("Still there?");

  expect(jest.mocked(hasPaymentRisk).mock.calls).toEqual([["Still there?"]]);
});

it("adds the safety note to a received link but not to a sent one", async () => {
  const { server, conversation } = await openConversation();

  submitMessage("Photos: https://example.org");
  server.chat.addIncomingMessage(conversation, "Pay at https://example.org");
  await screen.findByText("Pay at https://example.org");

  expect(screen.getAllByText(/Take care with links/)).toHaveLength(1);
});

it("shows the history and the draft after a restart offline, with sending disabled", async () => {
  const { server, device, conversation } = await openConversation();
  fireEvent.changeText(screen.getByLabelText("Write a message"), "Half a thought");
  await screen.unmountAsync();
  server.mode = "unreachable";
  act(() => device.network.emit(false));

  await renderConversation(conversation.id, device);

  expect(screen.getByText("You're offline")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("Half a thought")).toBeOnTheScreen();
  expect(screen.getByLabelText("Send")).toBeDisabled();
});

it("shows a suspended member the reason in place of the field", async () => {
  await openConversation({ status: "suspended", suspensionReason: "Spam" });

  expect(screen.getByText("Reason: Spam")).toBeOnTheScreen();
  expect(screen.queryByLabelText("Write a message")).toBeNull();
});

it("anonymises a deleted member's conversation", async () => {
  await openConversation({}, { otherMember: undefined });

  expect(screen.getByText("Deleted member")).toBeOnTheScreen();
});

it("clears the unread count of a deleted member's conversation", async () => {
  const { conversation } = await openConversation({}, { otherMember: undefined });

  await waitFor(() => expect(conversation.unreadCount).toBe(0));
});
