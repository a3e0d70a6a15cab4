import { readData, type ApiClient } from "./client";
import type { Schemas } from "./types";

export const NOTIFICATIONS_KEY = ["notifications"] as const;

export function listNotifications(
  api: ApiClient,
  cursor?: string,
  signal?: AbortSignal,
): Promise<Schemas["NotificationPage"]> {
  return readData(api.GET("/notifications", { params: { query: { cursor } }, signal }));
}

/** Marks the notifications created at or before the timestamp `until`. */
export async function markNotificationsRead(api: ApiClient, until: string): Promise<void> {
  await api.PUT("/notifications/read", { body: { until } });
}
