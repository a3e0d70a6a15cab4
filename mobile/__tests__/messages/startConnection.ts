import { FakeStorage } from "@dev/fakes/FakeStorage";

import { createConnection } from "@/lib/chat/connection";
import { createOutbox } from "@/lib/chat/outbox";
import type { SocketListener } from "@/lib/services";

/** Connects an outbox over fake sockets, whose events the test emits through their listeners. */
export function startConnection(storage = new FakeStorage()) {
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
  const outbox = createOutbox(storage, connection);
  connection.connect();
  return { connection, outbox, sockets, onFrame, onRefused };
}
