import type { Socket, SocketListener } from "./services";

/** Reports the events of `webSocket` to `listener`. */
export function bindSocket(webSocket: WebSocket, listener: SocketListener): Socket {
  webSocket.onopen = () => listener.onOpen();
  webSocket.onmessage = (event) => listener.onMessage(String(event.data));
  webSocket.onclose = (event) => listener.onClose(event.code);
  // A close event follows every error.
  webSocket.onerror = () => {};
  return { send: (text) => webSocket.send(text), close: () => webSocket.close() };
}
