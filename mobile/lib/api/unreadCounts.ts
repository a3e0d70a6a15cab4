import { readData, type ApiClient } from "./client";
import type { Schemas } from "./types";

export const UNREAD_COUNTS_KEY = ["unread-counts"] as const;

export function getUnreadCounts(
  api: ApiClient,
  signal: AbortSignal,
): Promise<Schemas["UnreadCounts"]> {
  return readData(api.GET("/me/unread-counts", { signal }));
}
