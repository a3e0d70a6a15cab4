import { getItem, setItem } from "expo-secure-store";
import { createMMKV } from "react-native-mmkv";

import { openStorage, tokenStore } from "@/adapters/storage";

jest.mock("expo-secure-store", () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "thisDeviceOnly",
  getItem: jest.fn(),
  setItem: jest.fn(),
}));
jest.mock("react-native-mmkv", () => ({ createMMKV: jest.fn() }));

test("a storage instance recovers what it can from a damaged file", () => {
  openStorage("account-1");

  expect(createMMKV).toHaveBeenCalledWith({
    id: "account-1",
    recoveryStrategy: "recover-on-error",
  });
});

test("the token is stored for this device only", () => {
  tokenStore.setToken("token");

  expect(setItem).toHaveBeenCalledWith("sessionToken", "token", {
    keychainAccessible: "thisDeviceOnly",
  });
});

test("a token that cannot be decrypted counts as missing", () => {
  jest.mocked(getItem).mockImplementation(() => {
    throw new Error("Could not decrypt the value");
  });

  expect(tokenStore.getToken()).toBeNull();
});
