import type { Schemas } from "@/lib/api/types";
import { ExponentialBackoff } from "@/lib/backoff";
import type { Socket, SocketListener } from "@/lib/services";

/** Applies to the handshake, to an ack and to a pong. */
export const REPLY_TIMEOUT_MS = 15_000;
export const PING_INTERVAL_MS = 30_000;
const INITIAL_RECONNECT_DELAY_MS = 1_000;
const MAX_RECONNECT_DELAY_MS = 30_000;

const SESSION_ENDED_CLOSE_CODE = 4401;

export interface ConnectionOptions {
  openSocket: (listener: SocketListener) => Socket;
  onOpen: () => void;
  onFrame: (frame: Schemas["ServerFrame"]) => void;
  /** The handshake failed or the session ended. A socket reports no status; a request does. */
  onRefused: () => void;
}

/** A socket that reconnects from `connect` until `disconnect`. */
export interface Connection {
  /** Opens a new socket at once, replacing the current one. */
  connect: () => void;
  disconnect: () => void;
  /** Returns `false` if no socket is open. */
  sendFrame: (frame: Schemas["ClientFrame"]) => boolean;
}

export function createConnection(options: ConnectionOptions): Connection {
  const backoff = new ExponentialBackoff(INITIAL_RECONNECT_DELAY_MS, MAX_RECONNECT_DELAY_MS);
  let socket: Socket | undefined;
  let isOpen = false;
  // Each state has one deadline: the handshake, the next ping, its pong or the next attempt.
  let timer: ReturnType<typeof setTimeout> | undefined;

  function setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(timer);
    timer = setTimeout(callback, delayMs);
  }

  function connect(): void {
    disconnect();
    setTimer(scheduleReconnect, REPLY_TIMEOUT_MS);
    const newSocket = options.openSocket({
      onOpen: () => socket === newSocket && handleOpen(),
      onMessage: (text) => socket === newSocket && handleMessage(text),
      onClose: (code) => socket === newSocket && handleClose(code),
    });
    socket = newSocket;
  }

  function disconnect(): void {
    const oldSocket = socket;
    clearTimeout(timer);
    socket = undefined;
    isOpen = false;
    oldSocket?.close();
  }

  /** Full jitter spreads the clients of a restarted server over the whole interval. */
  function scheduleReconnect(): void {
    disconnect();
    const delayMs = backoff.recordFailure();
    setTimer(connect, Math.random() * delayMs);
  }

  function sendFrame(frame: Schemas["ClientFrame"]): boolean {
    if (isOpen) socket?.send(JSON.stringify(frame));
    return isOpen;
  }

  /** A socket that lost its signal reports nothing, so only a missing pong reveals it. */
  function sendPing(): void {
    setTimer(scheduleReconnect, REPLY_TIMEOUT_MS);
    sendFrame({ type: "ping" });
  }

  function handleOpen(): void {
    isOpen = true;
    setTimer(sendPing, PING_INTERVAL_MS);
    options.onOpen();
  }

  function handleMessage(text: string): void {
    backoff.resetDelay();
    setTimer(sendPing, PING_INTERVAL_MS);
    options.onFrame(JSON.parse(text) as Schemas["ServerFrame"]);
  }

  function handleClose(code: number): void {
    const isRefused = !isOpen || code === SESSION_ENDED_CLOSE_CODE;
    scheduleReconnect();
    if (isRefused) options.onRefused();
  }

  return { connect, disconnect, sendFrame };
}
