import { PING_INTERVAL_MS, REPLY_TIMEOUT_MS } from "@/lib/chat/connection";

import { startConnection } from "./startConnection";

beforeEach(() => {
  jest.useFakeTimers();
  jest.spyOn(Math, "random").mockReturnValue(0.5);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

test("reconnects at a random fraction of a delay that doubles up to 30 s", () => {
  const { sockets } = startConnection();

  const delays = Array.from({ length: 7 }, (_, index) => {
    const closedAt = Date.now();
    sockets[index].listener.onClose(1006);
    jest.advanceTimersToNextTimer();
    return Date.now() - closedAt;
  });

  expect(delays).toEqual([500, 1000, 2000, 4000, 8000, 15000, 15000]);
});

test("reconnects after a handshake timeout", () => {
  const { sockets } = startConnection();

  jest.advanceTimersByTime(REPLY_TIMEOUT_MS + 500);

  expect(sockets).toHaveLength(2);
});

test("replaces an idle socket after a ping timeout", () => {
  const { sockets } = startConnection();
  sockets[0].listener.onOpen();

  jest.advanceTimersByTime(PING_INTERVAL_MS + REPLY_TIMEOUT_MS + 500);

  expect(sockets.map(({ frames }) => frames)).toEqual([[{ type: "ping" }], []]);
});

test("keeps an idle socket that receives a pong", () => {
  const { sockets } = startConnection();
  sockets[0].listener.onOpen();

  jest.advanceTimersByTime(PING_INTERVAL_MS);
  sockets[0].listener.onMessage('{"type":"pong"}');
  jest.advanceTimersByTime(REPLY_TIMEOUT_MS + 500);

  expect(sockets).toHaveLength(1);
});

test("ignores a frame from a replaced socket", () => {
  const { connection, sockets, onFrame } = startConnection();

  connection.connect();
  sockets[0].listener.onMessage('{"type":"pong"}');

  expect(onFrame).not.toHaveBeenCalled();
});

test("reports the close code of an ended session", () => {
  const { sockets, onRefused } = startConnection();
  sockets[0].listener.onOpen();

  sockets[0].listener.onClose(4401);

  expect(onRefused).toHaveBeenCalledTimes(1);
});

test("leaves no timer after disconnect", () => {
  const { connection } = startConnection();

  connection.disconnect();

  expect(jest.getTimerCount()).toBe(0);
});
