import { createTestSession, postToDevServer, type TestLoginName } from "@dev/devServerClient";

import { createApiClient, type ApiClient } from "@/lib/api/client";
import type { Schemas } from "@/lib/api/types";

import { API_URL } from "./addresses";

/** A session, with a client for set-up calls in its name. */
export type Member = Schemas["Session"] & { api: ApiClient };

interface MemberFields {
  displayName?: string;
  role?: Schemas["Role"];
  country?: string;
  accountAgeHours?: number;
}

/** Signs in as a seeded demo account, which all tests share. */
export async function signInTestLogin(name: TestLoginName): Promise<Member> {
  return attachClient(await createTestSession(API_URL, name));
}

/** Creates a member without content. `displayName: undefined` leaves the profile incomplete. */
export async function createMember(fields: MemberFields = {}): Promise<Member> {
  const body = { displayName: "Robin", ...fields };
  return attachClient(await postToDevServer(API_URL, "members", body));
}

function attachClient(session: Schemas["Session"]): Member {
  return { ...session, api: createApiClient({ apiUrl: API_URL, fetch, token: session.token }) };
}
