import type { NetworkService, OpenSocket } from "@/lib/services";
import { bindSocket } from "@/lib/socket";

export const network: NetworkService = {
  subscribe: (listener) => {
    const controller = new AbortController();
    const reportLinkState = (): void => listener(navigator.onLine);
    window.addEventListener("online", reportLinkState, { signal: controller.signal });
    window.addEventListener("offline", reportLinkState, { signal: controller.signal });
    reportLinkState();
    return () => controller.abort();
  },
};

/** A browser cannot set handshake headers; the dev server converts these subprotocols into one. */
export const openSocket: OpenSocket = (url, token, listener) =>
  bindSocket(new WebSocket(url, ["bearer", token]), listener);
