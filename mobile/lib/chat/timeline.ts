import type { Schemas } from "@/lib/api/types";

import type { OutboxEntry } from "./outbox";

export type DeliveryState = "received" | "sending" | "sent" | "failed";

/** A stored or queued message, in the shape that react-native-gifted-chat lists. */
export interface TimelineMessage {
  /** An own message keeps its `clientId` here, so that its row survives the acknowledgement. */
  _id: string;
  text: string;
  createdAt: number;
  user: { _id: "own" | "other" };
  state: DeliveryState;
  problem?: Schemas["Problem"];
}

/** Merges a conversation's stored and queued messages, newest first. */
export function buildTimeline(
  messages: Schemas["Message"][],
  outboxEntries: OutboxEntry[],
  accountId: string | null,
): TimelineMessage[] {
  const timeline = messages.map(({ id, clientId, senderId, body, createdAt }): TimelineMessage => {
    const isOwn = senderId === accountId;
    return {
      _id: isOwn ? clientId : id,
      text: body,
      createdAt: Date.parse(createdAt),
      user: { _id: isOwn ? "own" : "other" },
      state: isOwn ? "sent" : "received",
    };
  });

  // A message whose ack was lost is both stored and queued.
  const storedIds = new Set(timeline.map(({ _id }) => _id));
  for (const { clientId, body, createdAt, problem } of outboxEntries) {
    if (storedIds.has(clientId)) continue;
    timeline.push({
      _id: clientId,
      text: body,
      createdAt: Date.parse(createdAt),
      user: { _id: "own" },
      state: problem ? "failed" : "sending",
      problem,
    });
  }
  return timeline.reverse();
}
