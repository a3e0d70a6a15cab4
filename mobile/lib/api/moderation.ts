import { readData, type ApiClient } from "./client";
import type { Schemas } from "./types";

export type QueueName = "events" | "places" | "reports";

export const moderationKeys = {
  all: ["moderation"] as const,
  queues: ["moderation", "queue"] as const,
  queue: (name: QueueName) => [...moderationKeys.queues, name] as const,
  log: ["moderation", "log"] as const,
};

export function listModerationQueue(
  api: ApiClient,
  name: QueueName,
  cursor?: string,
  signal?: AbortSignal,
): Promise<Schemas["ModerationQueue"]> {
  return readData(api.GET(`/moderation/${name}`, { params: { query: { cursor } }, signal }));
}

export function listModerationActions(
  api: ApiClient,
  cursor?: string,
  signal?: AbortSignal,
): Promise<Schemas["ModerationActionPage"]> {
  return readData(api.GET("/moderation/actions", { params: { query: { cursor } }, signal }));
}

export function createModerationAction(
  api: ApiClient,
  body: Schemas["ModerationActionInput"],
): Promise<Schemas["ModerationAction"]> {
  return readData(api.POST("/moderation/actions", { body }));
}

export function createReport(
  api: ApiClient,
  body: Schemas["ReportInput"],
): Promise<Schemas["Report"]> {
  return readData(api.POST("/reports", { body }));
}
