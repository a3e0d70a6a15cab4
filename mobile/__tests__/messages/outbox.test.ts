import { FakeStorage } from "@dev/fakes/FakeStorage";

import { REPLY_TIMEOUT_MS } from "@/lib/chat/connection";

import { startConnection } from "./startConnection";

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function createSendFrame(clientId: string) {
  return { type: "message:send", data: { conversationId: "c1", body: "Hello", clientId } };
}

const [first, second] = [createSendFrame("first"), createSendFrame("second")];

function queueTwoMessages() {
  const context = startConnection();
  context.sockets[0].listener.onOpen();
  context.outbox.addMessage(first.data);
  context.outbox.addMessage(second.data);
  return context;
}

test("resends with the same clientId on a new socket when the ack times out", () => {
  const { sockets } = queueTwoMessages();

  jest.advanceTimersByTime(REPLY_TIMEOUT_MS);
  sockets[1].listener.onOpen();

  expect(sockets.map(({ frames }) => frames)).toEqual([[first], [first]]);
});

test.each([
  ["sends nothing before", 19_999, [first]],
  ["resends a rate-limited message after", 20_000, [first, first]],
])("%s retryAfterS has passed", (_, elapsedMs, expectedFrames) => {
  const { outbox, sockets } = queueTwoMessages();
  const problem = { status: 429, code: "rate_limited", detail: "", retryAfterS: 20 } as const;
  outbox.handleError({ clientId: "first", problem });

  jest.advanceTimersByTime(elapsedMs);

  expect(sockets[0].frames).toEqual(expectedFrames);
});

describe("after a permanent refusal", () => {
  const problem = { status: 403, code: "member_blocked", detail: "" } as const;

  test("keeps the message with its problem", () => {
    const { outbox } = queueTwoMessages();

    outbox.handleError({ clientId: "first", problem });

    expect(outbox.entries$.peek()[0]).toMatchObject({ clientId: "first", problem });
  });

  test("sends the next message", () => {
    const { outbox, sockets } = queueTwoMessages();

    outbox.handleError({ clientId: "first", problem });

    expect(sockets[0].frames).toEqual([first, second]);
  });
});

test.each(["42", "[null]"])("starts empty from the corrupt value %s", (storedValue) => {
  const storage = new FakeStorage();
  startConnection(storage).outbox.addMessage(first.data);
  for (const key of storage.getAllKeys()) storage.set(key, storedValue);

  const { outbox } = startConnection(storage);

  expect(outbox.countPendingMessages()).toBe(0);
});
