import * as SecureStore from "expo-secure-store";
import { createMMKV } from "react-native-mmkv";

import type { TokenStore } from "@/lib/services";
import type { KeyValueStorage } from "@/lib/storage";

const TOKEN_KEY = "sessionToken";
// iOS can start the app while the phone is locked, and a backup must not carry the token.
const TOKEN_OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export function openStorage(id: string): KeyValueStorage {
  // By default MMKV discards the whole file after a checksum error, and with it the sync queue.
  return createMMKV({ id, recoveryStrategy: "recover-on-error" });
}

export const tokenStore: TokenStore = {
  getToken: () => {
    try {
      return SecureStore.getItem(TOKEN_KEY, TOKEN_OPTIONS);
    } catch {
      // A keystore that cannot decrypt the token would otherwise crash every start.
      return null;
    }
  },
  setToken: (token) => SecureStore.setItem(TOKEN_KEY, token, TOKEN_OPTIONS),
  deleteToken: () => SecureStore.deleteItemAsync(TOKEN_KEY, TOKEN_OPTIONS),
};
