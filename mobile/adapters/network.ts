import NetInfo from "@react-native-community/netinfo";

import type { NetworkService, OpenSocket } from "@/lib/services";
import { bindSocket } from "@/lib/socket";

/** React Native's constructor takes request headers, which the DOM type omits. */
type NativeWebSocket = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export function createNetworkService(apiUrl: string): NetworkService {
  // By default NetInfo polls a Google address. `ConnectivityMonitor` probes the API on demand.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/healthz`, reachabilityShouldRun: () => false });
  return {
    // `isConnected` is null while the link state is unknown.
    subscribe: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
  };
}

export const openSocket: OpenSocket = (url, token, listener) => {
  const headers = { Authorization: `Bearer ${token}` };
  return bindSocket(new (WebSocket as NativeWebSocket)(url, undefined, { headers }), listener);
};
