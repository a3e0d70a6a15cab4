import { GoogleSignin } from "@react-native-google-signin/google-signin";
import { signInAsync } from "expo-apple-authentication";
import { Platform } from "react-native";

import { createIdentityService } from "@/adapters/identity";

jest.mock("@react-native-google-signin/google-signin", () => ({
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));
jest.mock("expo-apple-authentication", () => ({
  AppleAuthenticationScope: { EMAIL: 1 },
  signInAsync: jest.fn(),
}));
jest.mock("expo-crypto", () => ({
  CryptoDigestAlgorithm: { SHA256: "SHA-256" },
  digestStringAsync: async (algorithm: string, text: string) => `${algorithm}(${text})`,
}));
jest.mock("react-native", () => ({ Platform: { OS: "ios" } }));
jest.mock("@/adapters/device", () => ({ createId: () => "nonce" }));

const clientIds = { webClientId: "web", iosClientId: "ios" };
const { signInWithApple, signInWithGoogle } = createIdentityService(clientIds);

test("Apple gets the nonce's hash, and the API the nonce", async () => {
  jest.mocked(signInAsync).mockResolvedValue({ identityToken: "token" } as never);

  expect(await signInWithApple?.()).toEqual({ identityToken: "token", nonce: "nonce" });
  expect(signInAsync).toHaveBeenCalledWith(expect.objectContaining({ nonce: "SHA-256(nonce)" }));
});

test.each([
  { authorizationCode: "code", expected: "code" },
  { authorizationCode: null, expected: undefined },
])(
  "Apple's authorizationCode $authorizationCode is sent as $expected",
  async ({ authorizationCode, expected }) => {
    jest
      .mocked(signInAsync)
      .mockResolvedValue({ identityToken: "token", authorizationCode } as never);

    expect(await signInWithApple?.()).toHaveProperty("authorizationCode", expected);
  },
);

test("Apple's cancel error resolves to null", async () => {
  jest.mocked(signInAsync).mockRejectedValue({ code: "ERR_REQUEST_CANCELED" });

  expect(await signInWithApple?.()).toBeNull();
});

test("Apple's other errors reject", async () => {
  jest.mocked(signInAsync).mockRejectedValue({ code: "ERR_REQUEST_FAILED" });

  await expect(signInWithApple?.()).rejects.toEqual({ code: "ERR_REQUEST_FAILED" });
});

test("Google's idToken is the identity token", async () => {
  jest
    .mocked(GoogleSignin.signIn)
    .mockResolvedValue({ type: "success", data: { idToken: "token" } } as never);

  expect(await signInWithGoogle?.()).toEqual({ identityToken: "token" });
});

test("Google's cancel response resolves to null", async () => {
  jest.mocked(GoogleSignin.signIn).mockResolvedValue({ type: "cancelled", data: null });

  expect(await signInWithGoogle?.()).toBeNull();
});

test.each([
  { platform: "ios", ids: { webClientId: "web" }, hasApple: true, hasGoogle: false },
  { platform: "android", ids: { webClientId: "web" }, hasApple: false, hasGoogle: true },
  { platform: "android", ids: {}, hasApple: false, hasGoogle: false },
] as const)(
  "$platform with $ids has Apple: $hasApple, Google: $hasGoogle",
  ({ platform, ids, hasApple, hasGoogle }) => {
    jest.replaceProperty(Platform, "OS", platform);

    const identity = createIdentityService(ids);

    expect(identity.signInWithApple !== undefined).toBe(hasApple);
    expect(identity.signInWithGoogle !== undefined).toBe(hasGoogle);
  },
);
