import { readData, type ApiClient } from "./client";
import type { Schemas } from "./types";

export async function requestSignInCode(
  api: ApiClient,
  body: Schemas["SignInCodeRequest"],
): Promise<void> {
  await api.POST("/auth/email", { body });
}

export function verifySignInCode(
  api: ApiClient,
  body: Schemas["SignInCodeVerification"],
): Promise<Schemas["Session"]> {
  return readData(api.POST("/auth/email/verify", { body }));
}

export function exchangeAppleToken(
  api: ApiClient,
  body: Schemas["AppleSignIn"],
): Promise<Schemas["Session"]> {
  return readData(api.POST("/auth/apple", { body }));
}

export function exchangeGoogleToken(
  api: ApiClient,
  body: Schemas["GoogleSignIn"],
): Promise<Schemas["Session"]> {
  return readData(api.POST("/auth/google", { body }));
}

export async function revokeSession(api: ApiClient): Promise<void> {
  await api.DELETE("/auth/session");
}
