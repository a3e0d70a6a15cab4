import { readData, type ApiClient } from "./client";
import type { Schemas } from "./types";

export const SUBMISSIONS_KEY = ["submissions"] as const;

export function listSubmissions(
  api: ApiClient,
  cursor?: string,
  signal?: AbortSignal,
): Promise<Schemas["SubmissionPage"]> {
  return readData(api.GET("/me/submissions", { params: { query: { cursor } }, signal }));
}
