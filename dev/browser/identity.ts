import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";

import type { Schemas } from "@/lib/api/types";
import type { IdentityService } from "@/lib/services";

import { postToDevServer } from "../devServerClient";

/** Gets tokens from the dev server's fake provider; the API verifies them like real ones. */
export function createIdentityService(apiUrl: string): IdentityService {
  const requestCredential = (body: object): Promise<Omit<Schemas["AppleSignIn"], "nonce">> =>
    postToDevServer(apiUrl, "identity-tokens", body);

  return {
    signInWithApple: async () => {
      const nonce = crypto.randomUUID();
      const nonceHash = await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce);
      return { ...(await requestCredential({ provider: "apple", nonce: nonceHash })), nonce };
    },
    signInWithGoogle: () => requestCredential({ provider: "google" }),
  };
}
