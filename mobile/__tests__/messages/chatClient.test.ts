import { setTimeout as sleep } from "node:timers/promises";

import { createFakeServices } from "@dev/fakes/createFakeServices";
import type { StubServer } from "@dev/stubServer/StubServer";
import { observable } from "@legendapp/state";
import { QueryObserver } from "@tanstack/react-query";
import fc from "fast-check";

import { createApiClient } from "@/lib/api/client";
import { conversationKeys } from "@/lib/api/conversations";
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

it("delivers 1,000 messages once and in order over sockets that drop at random points", async () => {
  const bodies = createBodies(1000);
  const dropDraws = fc.sample(fc.noBias(fc.nat(29)), { seed: 7, numRuns: 5000 });
  const dropSockets = jest.spyOn(server.chat, "dropSockets");
  server.chat.shouldDropSockets = () => dropDraws.pop() === 0;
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

it("keeps one message when the socket drops between the commit and the ack", async () => {
  let hasDropped = false;
  server.chat.shouldDropSockets = (step) => step === "ack" && !hasDropped && (hasDropped = true);

  const { getBodies } = await startConnectedClient();

  expect(server.chat.messages).toHaveLength(1);
  expect(getBodies()).toEqual(["Hello"]);
});

it("sends queued messages after a restart", async () => {
  const { client, services } = startClient({ isOnline: false });
  client.sendMessage(conversation.id, "First");
  client.sendMessage(conversation.id, "Second");
  client.stop();

  const { getBodies } = startClient({ services });
  await waitUntil(() => getBodies().length === 2);

  expect(getBodies()).toEqual(["First", "Second"]);
});

it("catches up over several pages on return to the foreground", async () => {
  const { services, getBodies } = await startConnectedClient();
  services.appState.emit(false);
  await waitUntil(() => server.chat.socketCount === 0);
  const bodies = createBodies(250);
  bodies.forEach((body) => server.chat.addIncomingMessage(conversation, body));

  services.appState.emit(true);
  await waitUntil(() => getBodies().length > 250);

  expect(getBodies()).toEqual(["Hello", ...bodies]);
});

it("delivers the queue in the background and then closes the socket", async () => {
  const { client, services, getBodies } = await startConnectedClient();
  client.sendMessage(conversation.id, "Second");
  client.sendMessage(conversation.id, "Third");

  services.appState.emit(false);
  await waitUntil(() => server.chat.socketCount === 0);

  expect(getBodies()).toEqual(["Hello", "Second", "Third"]);
});

it("connects when the API becomes reachable", async () => {
  const { client, isOnline$, getBodies } = startClient({ isOnline: false });
  client.sendMessage(conversation.id, "Hello");

  isOnline$.set(true);
  await waitUntil(() => getBodies().length === 1);

  expect(getBodies()).toEqual(["Hello"]);
});

it("fetches a message whose frame is missing from the sequence", async () => {
  const { getBodies } = await startConnectedClient();
  const input = { conversationId: conversation.id, body: "Second", clientId: "unannounced" };

  server.chat.storeMessage(undefined, input);
  server.chat.addIncomingMessage(conversation, "Third");
  await waitUntil(() => getBodies().length === 3);

  expect(getBodies()).toEqual(["Hello", "Second", "Third"]);
});

it.each([2, 5])(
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

it("loads older messages a page at a time", async () => {
  const bodies = createBodies(70);
  bodies.forEach((body) => server.chat.addIncomingMessage(conversation, body));
  const { client, getBodies } = startClient();
  await waitUntil(() => getBodies().length > 0);

  await client.history.loadOlderMessages(conversation.id);

  expect(getBodies()).toEqual(bodies.slice(10));
});

it("invalidates the notifications and reports a notification frame", async () => {
  const { queryClient, onNotification } = await startConnectedClient();
  queryClient.setQueryData(["notifications", "list"], []);

  server.chat.broadcastFrame({ type: "notification:new", data: { kind: "suspended" } });
  await waitUntil(() => onNotification.mock.calls.length > 0);

  expect(queryClient.getQueryState(["notifications", "list"])?.isInvalidated).toBe(true);
});
