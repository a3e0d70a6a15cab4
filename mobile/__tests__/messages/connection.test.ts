import { FakeStorage } from "@dev/fakes/FakeStorage";

import { createConnection, PING_INTERVAL_MS, REPLY_TIMEOUT_MS } from "@/lib/chat/connection";
import { createOutbox } from "@/lib/chat/outbox";
import type { SocketListener } from "@/lib/services";

function startConnection() {
  const sockets: { listener: SocketListener; frames: unknown[] }[] = [];
  const onFrame = jest.fn();
  const onRefused = jest.fn();
  const connection = createConnection({
    openSocket: (listener) => {
      const frames: unknown[] = [];
      sockets.push({ listener, frames });
      return { send: (text) => frames.push(JSON.parse(text)), close: () => listener.onClose(1000) };
    },
    onOpen: () => outbox.restartSending(),
    onFrame,
    onRefused,
  });
  const outbox = createOutbox(new FakeStorage(), connection);
  connection.connect();
  return { connection, outbox, sockets, onFrame, onRefused };
}

function createSendFrame(clientId: string) {
  return { type: "message:send", data: { conversationId: "c1", body: "Hello", clientId } };
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(0.5);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

describe("connection", () => {
  it("reconnects at a random fraction of a delay that doubles up to 30 s", () => {
    const { sockets } = startConnection();

    const delays = Array.from({ length: 7 }, (_, index) => {
      const closedAt = Date.now();
      sockets[index].listener.onClose(1006);
      jest.advanceTimersToNextTimer();
      return Date.now() - closedAt;
    });

    expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15000, 15000]);
  });

  it("reconnects after a handshake timeout", () => {
    const { sockets } = startConnection();

    jest.advanceTimersByTime(REPLY_TIMEOUT_MS + 500);

    expect(sockets).toHaveLength(2);
  });

  it("replaces an idle socket after a ping timeout", () => {
    const { sockets } = startConnection();
    sockets[0].listener.onOpen();

    jest.advanceTimersByTime(PING_INTERVAL_MS + REPLY_TIMEOUT_MS + 500);

    expect(sockets.map(({ frames }) => frames)).toEqual([[{ type: "ping" }], []]);
  });

  it("keeps an idle socket that receives a pong", () => {
    const { sockets } = startConnection();
    sockets[0].listener.onOpen();

    jest.advanceTimersByTime(PING_INTERVAL_MS);
    sockets[0].listener.onMessage('{"type":"pong"}');
    jest.advanceTimersByTime(REPLY_TIMEOUT_MS + 500);

    expect(sockets).toHaveLength(1);
  });

  it("ignores a frame from a replaced socket", () => {
    const { connection, sockets, onFrame } = startConnection();

    connection.connect();
    sockets[0].listener.onMessage('{"type":"pong"}');

    expect(onFrame).not.toHaveBeenCalled();
  });

  it("reports the close code of an ended session", () => {
    const { sockets, onRefused } = startConnection();
    sockets[0].listener.onOpen();

    sockets[0].listener.onClose(4401);

    expect(onRefused).toHaveBeenCalledTimes(1);
  });

  it("leaves no timer after disconnect", () => {
    const { connection } = startConnection();

    connection.disconnect();

    expect(jest.getTimerCount()).toBe(0);
  });
});

describe("outbox", () => {
  const [first, second] = [createSendFrame("first"), createSendFrame("second")];

  function queueTwoMessages() {
    const context = startConnection();
    context.sockets[0].listener.onOpen();
    context.outbox.addMessage(first.data);
    context.outbox.addMessage(second.data);
    return context;
  }

  it("resends with the same clientId on a new socket when the ack times out", () => {
    const { sockets } = queueTwoMessages();

    jest.advanceTimersByTime(REPLY_TIMEOUT_MS);
    sockets[1].listener.onOpen();

    expect(sockets.map(({ frames }) => frames)).toEqual([[first], [first]]);
  });

  it("resends a rate-limited message after retryAfterS, before any later message", () => {
    const { outbox, sockets } = queueTwoMessages();
    const problem = { status: 429, code: "rate_limited", detail: "", retryAfterS: 20 } as const;

    outbox.handleError({ clientId: "first", problem });

    jest.advanceTimersByTime(19_999);
    expect(sockets[0].frames).toEqual([first]);
    jest.advanceTimersByTime(1);
    expect(sockets[0].frames).toEqual([first, first]);
  });

  it("keeps a refused message and sends the next", () => {
    const { outbox, sockets } = queueTwoMessages();
    const problem = { status: 403, code: "member_blocked", detail: "" } as const;

    outbox.handleError({ clientId: "first", problem });

    expect(sockets[0].frames).toEqual([first, second]);
    expect(outbox.entries$.peek()[0]).toMatchObject({ clientId: "first", problem });
  });
});
