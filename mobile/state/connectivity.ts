import { observable, type Observable } from "@legendapp/state";

import { createApiClient, readData } from "@/lib/api/client";
import { ExponentialBackoff } from "@/lib/backoff";
import type { AppServices, Unsubscribe } from "@/lib/services";

export const INITIAL_PROBE_DELAY_MS = 2_000;
const MAX_PROBE_DELAY_MS = 30_000;

/** Online means that the API responds, which a network link alone does not show. */
export interface ConnectivityMonitor {
  isOnline$: Observable<boolean>;
  /** Follows the network link and the app state until the returned function is called. */
  start: () => Unsubscribe;
  /** Records that the API responded to a request. */
  markReachable: () => void;
  /** Requests `/healthz`. One failed or slow call is not proof of being offline. */
  probeApi: () => Promise<void>;
}

export function createConnectivityMonitor(
  services: Pick<AppServices, "apiUrl" | "fetch" | "network" | "appState">,
): ConnectivityMonitor {
  const api = createApiClient({ apiUrl: services.apiUrl, fetch: services.fetch });
  // Starting online lets the first screen load without waiting for a probe.
  const isOnline$ = observable(true);
  const backoff = new ExponentialBackoff(INITIAL_PROBE_DELAY_MS, MAX_PROBE_DELAY_MS);
  let isRunning = false;
  let activeProbe: AbortController | undefined;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;

  function cancelProbes(): void {
    clearTimeout(retryTimer);
    activeProbe?.abort();
    activeProbe = undefined;
  }

  function markReachable(): void {
    cancelProbes();
    backoff.resetDelay();
    isOnline$.set(true);
  }

  function markUnreachable(): void {
    cancelProbes();
    const delayMs = backoff.recordFailure();
    retryTimer = setTimeout(() => void probeApi(), delayMs);
    isOnline$.set(false);
  }

  async function probeApi(): Promise<void> {
    if (!isRunning || activeProbe) return;
    activeProbe = new AbortController();
    const { signal } = activeProbe;
    const health = await readData(api.GET("/healthz", { signal })).catch(() => undefined);
    if (signal.aborted) return;
    if (health?.service === "vanfolk") markReachable();
    else markUnreachable();
  }

  /** An active probe may have started on a lost link or before a suspension, so it is replaced. */
  function restartPendingProbe(): void {
    if (isOnline$.peek() && !activeProbe) return;
    cancelProbes();
    backoff.resetDelay();
    void probeApi();
  }

  function start(): Unsubscribe {
    isRunning = true;
    const unsubscribeNetwork = services.network.subscribe((isConnected) => {
      if (isConnected) restartPendingProbe();
      else markUnreachable();
    });
    const unsubscribeAppState = services.appState.subscribe((isForeground) => {
      if (isForeground) restartPendingProbe();
    });
    return () => {
      isRunning = false;
      cancelProbes();
      unsubscribeNetwork();
      unsubscribeAppState();
    };
  }

  return { isOnline$, start, markReachable, probeApi };
}
