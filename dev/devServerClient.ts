import type { Schemas } from "@/lib/api/types";

/** The accounts that the dev server seeds, with their button labels. */
export const TEST_LOGIN_LABELS = {
  member: "Member",
  "second-member": "Second member",
  "new-member": "New member",
  "suspended-member": "Suspended",
  moderator: "Moderator",
};

export type TestLoginName = keyof typeof TEST_LOGIN_LABELS;

export function createTestSession(
  apiUrl: string,
  name: TestLoginName,
): Promise<Schemas["Session"]> {
  return postToDevServer(apiUrl, `logins/${name}`);
}

/** Calls `POST /dev/{path}`, which only the dev server has. */
export async function postToDevServer<Result>(
  apiUrl: string,
  path: string,
  body: object = {},
): Promise<Result> {
  const response = await fetch(`${apiUrl}/dev/${path}`, {
    method: "POST",
    headers: { "Content-Type": "application/json" },
    body: JSON.stringify(body),
  });
  if (!response.ok) {
    throw new Error(`POST /dev/${path} returned ${response.status}: ${await response.text()}`);
  }
  return (await response.json()) as Result;
}
