import { readData, type ApiClient } from "./client";
import type { Schemas } from "./types";

export function getAccount(api: ApiClient, signal?: AbortSignal): Promise<Schemas["Account"]> {
  return readData(api.GET("/me", { signal }));
}

export function updateAccount(
  api: ApiClient,
  body: Schemas["AccountPatch"],
): Promise<Schemas["Account"]> {
  return readData(api.PATCH("/me", { body }));
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.DELETE("/me");
}

export function exportAccount(api: ApiClient): Promise<Schemas["AccountExport"]> {
  return readData(api.GET("/me/export"));
}
