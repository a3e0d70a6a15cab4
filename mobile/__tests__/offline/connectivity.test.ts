import { FakeEventSource } from "@dev/fakes/FakeEventSource";

import { createConnectivityMonitor, INITIAL_PROBE_DELAY_MS } from "@/state/connectivity";

const respondAsApi = async () => Response.json({ service: "vanfolk" });
const refuseConnection = () => Promise.reject(new Error("Connection refused"));

function startMonitor(respond: () => Promise<Response>, isConnected = true) {
  const fetch = jest.fn(respond);
  const network = new FakeEventSource(isConnected);
  const appState = new FakeEventSource<boolean>();
  const monitor = createConnectivityMonitor({
    apiUrl: "https://api.test",
    fetch,
    network,
    appState,
  });
  return { ...monitor, stop: monitor.start(), fetch, network, appState };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a start with a network link is online without a request", () => {
  const { isOnline$, fetch } = startMonitor(respondAsApi);

  expect(isOnline$.peek()).toBe(true);
  expect(fetch).not.toHaveBeenCalled();
});

test("losing the network link is offline at once", () => {
  const { isOnline$, network } = startMonitor(respondAsApi);

  network.emit(false);

  expect(isOnline$.peek()).toBe(false);
});

test("a successful probe keeps the online state", async () => {
  const { isOnline$, probeApi } = startMonitor(respondAsApi);

  await probeApi();

  expect(isOnline$.peek()).toBe(true);
});

test.each([
  ["a refused connection", refuseConnection],
  ["a captive portal's HTML", async () => new Response("<h1>Log in</h1>")],
  ["a captive portal's JSON", async () => Response.json({ captive: true })],
])("%s is offline", async (_, respond) => {
  const { isOnline$, probeApi } = startMonitor(respond);

  await probeApi();

  expect(isOnline$.peek()).toBe(false);
});

test("an API that recovers is found without a network event", async () => {
  const { isOnline$, probeApi, fetch } = startMonitor(refuseConnection);
  await probeApi();
  fetch.mockImplementation(respondAsApi);

  await jest.advanceTimersByTimeAsync(INITIAL_PROBE_DELAY_MS);

  expect(isOnline$.peek()).toBe(true);
});

test.each(["network", "appState"] as const)(
  "the failure of a probe from before a %s event is ignored",
  async (source) => {
    const monitor = startMonitor(respondAsApi);
    monitor.fetch.mockImplementationOnce(refuseConnection);
    void monitor.probeApi();

    monitor[source].emit(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(monitor.isOnline$.peek()).toBe(true);
  },
);

test.each(["network", "appState"] as const)(
  "a %s event probes without the delay",
  async (source) => {
    const monitor = startMonitor(respondAsApi, false);

    monitor[source].emit(true);
    await jest.advanceTimersByTimeAsync(0);

    expect(monitor.isOnline$.peek()).toBe(true);
  },
);

test("probes back off to one in 30 s", async () => {
  const { fetch } = startMonitor(refuseConnection, false);

  await jest.advanceTimersByTimeAsync(2_000 + 4_000 + 8_000 + 16_000 + 30_000 + 30_000);

  expect(fetch).toHaveBeenCalledTimes(6);
});

test("simultaneous failures share one probe", async () => {
  const { probeApi, fetch } = startMonitor(respondAsApi);

  await Promise.all([probeApi(), probeApi()]);

  expect(fetch).toHaveBeenCalledTimes(1);
});

test("a stopped monitor leaves no timer", () => {
  startMonitor(refuseConnection, false).stop();

  expect(jest.getTimerCount()).toBe(0);
});
