import type { TokenStore } from "@/lib/services";
import type { KeyValueStorage } from "@/lib/storage";

import { getItemName, TOKEN_ITEM_NAME } from "./storageKeys";

export function openStorage(id: string): KeyValueStorage {
  const prefix = getItemName(id, "");
  const storage: KeyValueStorage = {
    getString: (key) => localStorage.getItem(prefix + key) ?? undefined,
    set: (key, value) => localStorage.setItem(prefix + key, value),
    remove: (key) => localStorage.removeItem(prefix + key),
    getAllKeys: () =>
      Object.keys(localStorage)
        .filter((name) => name.startsWith(prefix))
        .map((name) => name.slice(prefix.length)),
    clearAll: () => storage.getAllKeys().forEach(storage.remove),
  };
  return storage;
}

export const tokenStore: TokenStore = {
  getToken: () => localStorage.getItem(TOKEN_ITEM_NAME),
  setToken: (token) => localStorage.setItem(TOKEN_ITEM_NAME, token),
  deleteToken: async () => localStorage.removeItem(TOKEN_ITEM_NAME),
};
