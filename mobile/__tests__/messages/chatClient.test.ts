import { setTimeout as sleep } from "node:timers/promises";

import { createFakeServices } from "@dev/fakes/createFakeServices";
import type { StubServer } from "@dev/stubServer/StubServer";
import { observable } from "@legendapp/state";
import { QueryObserver } from "@tanstack/react-query";
import fc from "fast-check";

import { createApiClient } from "@/lib/api/client";
import { conversationKeys } from "@/lib/api/conversations";
import { NOTIFICATIONS_KEY } from "@/lib/api/notifications";
import type { Schemas } from "@/lib/api/types";
import { createChatClient } from "@/lib/chat/chatClient";
import { createQueryClient } from "@/lib/query/queryClient";

import { startStubServer } from "../support/stubServer";

let server: StubServer;
let conversation: Schemas["Conversation"];
const cleanups: (() => void)[] = [];

beforeEach(async () => {
  // Removes the reconnect delay.
  jest.spyOn(Math, "random").mockReturnValue(0);
  server = await startStubServer();
  conversation = server.chat.addConversation();
});

afterEach(() => {
  cleanups.splice(0).forEach((cleanup) => cleanup());
  jest.restoreAllMocks();
});

async function waitUntil(isDone: () => boolean) {
  while (!isDone() && cleanups.length > 0) await sleep(2);
}

/** Starts a client with the conversation open. Passing the same `services` again is a restart. */
function startClient({ services = createFakeServices(server.url), isOnline = true } = {}) {
  const { token } = server.accounts.createSession(server.accounts.addAccount());
  const queryClient = createQueryClient();
  const isOnline$ = observable(isOnline);
  const onNotification = jest.fn();
  const client = createChatClient({
    services,
    token,
    api: createApiClient({ apiUrl: server.url, fetch: services.fetch, token }),
    storage: services.openStorage("account"),
    queryClient,
    isOnline$,
    onNotification,
  });
  const observer = new QueryObserver(queryClient, {
    queryKey: conversationKeys.messages(conversation.id),
    queryFn: ({ signal }) => client.history.syncMessages(conversation.id, signal),
  });
  cleanups.push(client.stop, observer.subscribe(jest.fn()));
  client.start();
  const getBodies = () => observer.getCurrentResult().data?.map(({ body }) => body) ?? [];
  return { client, services, queryClient, isOnline$, onNotification, getBodies };
}

/** Also waits for a round trip on the socket, after which the conversation holds "Hello". */
async function startConnectedClient() {
  const context = startClient();
  context.client.sendMessage(conversation.id, "Hello");
  await waitUntil(() => context.client.outbox.countPendingMessages() === 0);
  await waitUntil(() => context.queryClient.isFetching() === 0);
  return context;
}

function createBodies(count: number) {
  return Array.from({ length: count }, (_, index) => `Message ${index}`);
}

test("delivers 1,000 messages once and in order over sockets that drop at random points", async () => {
  const bodies = createBodies(1000);
  const randomSamples = fc.sample(fc.noBias(fc.nat(29)), { seed: 7, numRuns: 5000 });
  const dropSockets = jest.spyOn(server.chat, "dropSockets");
  server.chat.shouldDropSockets = () => randomSamples.pop() === 0;
  const sender = startClient();
  const recipient = startClient();

  for (const body of bodies) {
    sender.client.sendMessage(conversation.id, body);
    await waitUntil(() => sender.client.outbox.countPendingMessages() < 20);
  }
  await waitUntil(() => [sender, recipient].every(({ getBodies }) => getBodies().length >= 1000));

  expect(dropSockets.mock.calls.length).toBeGreaterThan(50);
  expect(server.chat.messages.map(({ body }) => body)).toEqual(bodies);
  expect(sender.getBodies()).toEqual(bodies);
  expect(recipient.getBodies()).toEqual(bodies);
});

test("keeps one message when the socket drops between the commit and the ack", async () => {
  const shouldDropAck = jest.fn().mockReturnValueOnce(true).mockReturnValue(false);
  server.chat.shouldDropSockets = (step) => step === "ack" && shouldDropAck();
  const { client, getBodies } = startClient();

  client.sendMessage(conversation.id, "Hello");
  await waitUntil(() => client.outbox.countPendingMessages() === 0);

  expect(shouldDropAck).toHaveBeenCalledTimes(2);
  expect(server.chat.messages).toHaveLength(1);
  expect(getBodies()).toEqual(["Hello"]);
});

test("sends queued messages after a restart", async () => {
  const { client, services } = startClient({ isOnline: false });
  client.sendMessage(conversation.id, "First");
  client.sendMessage(conversation.id, "Second");
  client.stop();

  const { getBodies } = startClient({ services });
  await waitUntil(() => getBodies().length === 2);

  expect(getBodies()).toEqual(["First", "Second"]);
});

test("catches up over several pages on return to the foreground", async () => {
  const { services, getBodies } = await startConnectedClient();
  services.appState.emit(false);
  await waitUntil(() => server.chat.socketCount === 0);
  const bodies = createBodies(250);
  bodies.forEach((body) => server.chat.addIncomingMessage(conversation, body));

  services.appState.emit(true);
  await waitUntil(() => getBodies().length > 250);

  expect(getBodies()).toEqual(["Hello", ...bodies]);
});

test("delivers the queue in the background", async () => {
  const { client, services, getBodies } = await startConnectedClient();
  client.sendMessage(conversation.id, "Second");
  client.sendMessage(conversation.id, "Third");

  services.appState.emit(false);
  await waitUntil(() => client.outbox.countPendingMessages() === 0);

  expect(getBodies()).toEqual(["Hello", "Second", "Third"]);
});

test("closes the socket in the background once the queue is empty", async () => {
  const { client, services } = await startConnectedClient();
  client.sendMessage(conversation.id, "Second");

  services.appState.emit(false);
  await waitUntil(() => server.chat.socketCount === 0);

  expect(client.outbox.countPendingMessages()).toBe(0);
});

test("connects when the API becomes reachable", async () => {
  const { client, isOnline$, getBodies } = startClient({ isOnline: false });
  client.sendMessage(conversation.id, "Hello");

  isOnline$.set(true);
  await waitUntil(() => getBodies().length === 1);

  expect(getBodies()).toEqual(["Hello"]);
});

test("fetches a message whose frame is missing from the sequence", async () => {
  const { getBodies } = await startConnectedClient();
  const input = { conversationId: conversation.id, body: "Second", clientId: "unannounced" };

  server.chat.storeMessage(undefined, input);
  server.chat.addIncomingMessage(conversation, "Third");
  await waitUntil(() => getBodies().length === 3);

  expect(getBodies()).toEqual(["Hello", "Second", "Third"]);
});

test.each([2, 5])(
  "drops a cached message with sequence %i that the server lost",
  async (sequence) => {
    const { client, queryClient } = await startConnectedClient();
    const [stored] = server.chat.messages;
    queryClient.setQueryData(conversationKeys.messages(conversation.id), [
      stored,
      { ...stored, id: "lost", sequence },
    ]);

    expect(await client.history.syncMessages(conversation.id)).toEqual([stored]);
  },
);

test("loads older messages a page at a time", async () => {
  const bodies = createBodies(70);
  bodies.forEach((body) => server.chat.addIncomingMessage(conversation, body));
  const { client, getBodies } = startClient();
  await waitUntil(() => getBodies().length > 0);

  await client.history.loadOlderMessages(conversation.id);

  expect(getBodies()).toEqual(bodies.slice(10));
});

describe("a notification frame", () => {
  const frame = { type: "notification:new", data: { kind: "suspended" } } as const;

  test("calls onNotification once", async () => {
    const { onNotification, getBodies } = await startConnectedClient();

    server.chat.broadcastFrame(frame);
    // Frames arrive in order, so this message follows the notification.
    server.chat.addIncomingMessage(conversation, "Second");
    await waitUntil(() => getBodies().length === 2);

    expect(onNotification).toHaveBeenCalledTimes(1);
  });

  test("invalidates the cached notifications", async () => {
    const { queryClient, onNotification } = await startConnectedClient();
    queryClient.setQueryData(NOTIFICATIONS_KEY, []);

    server.chat.broadcastFrame(frame);
    await waitUntil(() => onNotification.mock.calls.length > 0);

    expect(queryClient.getQueryState(NOTIFICATIONS_KEY)?.isInvalidated).toBe(true);
  });
});
