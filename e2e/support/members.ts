import { randomBytes } from "node:crypto";

import { createTestSession, postToDevServer, type TestLoginName } from "@dev/devServerClient";
import sharp from "sharp";

import { createApiClient, readData, type ApiClient } from "@/lib/api/client";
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

/** Returns a JPEG of random colours, so that no two photos count as duplicates. */
export function createPhoto(width = 800, height = 600): Promise<Buffer> {
  const raw = { width: 8, height: 6, channels: 3 } as const;
  const pixels = randomBytes(raw.width * raw.height * raw.channels);
  return sharp(pixels, { raw }).resize(width, height).jpeg().toBuffer();
}

/** Resolves to the media key of `photo`, by default a new random one. */
export async function uploadPhoto({ api }: Member, photo?: Buffer): Promise<string> {
  const form = new FormData();
  form.append("file", new Blob([new Uint8Array(photo ?? (await createPhoto()))]), "photo.jpg");
  const upload = api.POST("/media", { body: { file: "" }, bodySerializer: () => form });
  return (await readData(upload)).key;
}

function attachClient(session: Schemas["Session"]): Member {
  return { ...session, api: createApiClient({ apiUrl: API_URL, fetch, token: session.token }) };
}
