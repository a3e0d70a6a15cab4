import { readData, type ApiClient } from "./client";
import type { Schemas } from "./types";

export const userKeys = {
  all: ["users"],
  detail: (id: string) => ["users", id] as const,
};

export function getUser(
  api: ApiClient,
  id: string,
  signal?: AbortSignal,
): Promise<Schemas["User"]> {
  return readData(api.GET("/users/{id}", { params: { path: { id } }, signal }));
}

export function listBlockedUsers(
  api: ApiClient,
  cursor?: string,
  signal?: AbortSignal,
): Promise<Schemas["UserSummaryPage"]> {
  return readData(api.GET("/blocks", { params: { query: { cursor } }, signal }));
}

export async function setUserBlocked(
  api: ApiClient,
  userId: string,
  isBlocked: boolean,
): Promise<void> {
  const options = { params: { path: { userId } } };
  if (isBlocked) await api.PUT("/blocks/{userId}", options);
  else await api.DELETE("/blocks/{userId}", options);
}
