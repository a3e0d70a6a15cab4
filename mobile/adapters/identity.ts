import { GoogleSignin } from "@react-native-google-signin/google-signin";
import * as AppleAuthentication from "expo-apple-authentication";
import { CryptoDigestAlgorithm, digestStringAsync } from "expo-crypto";
import { Platform } from "react-native";

import type { Schemas } from "@/lib/api/types";
import type { IdentityService } from "@/lib/services";

import { createId } from "./device";

export interface GoogleClientIds {
  /** The audience of the identity token. */
  webClientId?: string;
  iosClientId?: string;
}

export function createIdentityService(googleClientIds: GoogleClientIds): IdentityService {
  const isIos = Platform.OS === "ios";
  const hasGoogle = googleClientIds.webClientId && (googleClientIds.iosClientId || !isIos);
  return {
    signInWithApple: isIos ? signInWithApple : undefined,
    signInWithGoogle: hasGoogle ? () => signInWithGoogle(googleClientIds) : undefined,
  };
}

async function signInWithApple(): Promise<Schemas["AppleSignIn"] | null> {
  const nonce = createId();
  try {
    const { identityToken, authorizationCode } = await AppleAuthentication.signInAsync({
      requestedScopes: [AppleAuthentication.AppleAuthenticationScope.EMAIL],
      nonce: await digestStringAsync(CryptoDigestAlgorithm.SHA256, nonce),
    });
    if (!identityToken) throw new Error("Apple's credential has no identityToken");
    return { identityToken, nonce, authorizationCode: authorizationCode ?? undefined };
  } catch (error) {
    if ((error as { code?: string }).code === "ERR_REQUEST_CANCELED") return null;
    throw error;
  }
}

async function signInWithGoogle(
  clientIds: GoogleClientIds,
): Promise<Schemas["GoogleSignIn"] | null> {
  GoogleSignin.configure(clientIds);
  await GoogleSignin.hasPlayServices();
  const { type, data } = await GoogleSignin.signIn();
  if (type === "cancelled") return null;
  // Only the token is needed. Without a sign-out, the next sign-in skips the account chooser.
  await GoogleSignin.signOut();
  if (!data.idToken) throw new Error("Google's credential has no idToken");
  return { identityToken: data.idToken };
}
