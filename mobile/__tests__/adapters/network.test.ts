import NetInfo from "@react-native-community/netinfo";

import { createNetworkService, openSocket } from "@/adapters/network";

jest.mock("@react-native-community/netinfo", () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test("NetInfo's reachability address is the API's", () => {
  createNetworkService("https://api.test");

  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: "https://api.test/healthz" }),
  );
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])("isConnected %p is reported as %p", (isConnected, expected) => {
  const listener = jest.fn();
  createNetworkService("https://api.test").subscribe(listener);

  jest.mocked(NetInfo.addEventListener).mock.lastCall?.[0]({ isConnected } as never);

  expect(listener).toHaveBeenCalledWith(expected);
});

test("a socket carries the token in its Authorization header", () => {
  const WebSocket = jest.fn();
  Object.assign(globalThis, { WebSocket });

  openSocket("wss://api.test/ws", "token", { onOpen() {}, onMessage() {}, onClose() {} });

  expect(WebSocket).toHaveBeenCalledWith("wss://api.test/ws", undefined, {
    headers: { Authorization: "Bearer token" },
  });
});
