export const TOKEN_ITEM_NAME = "token";

/** Returns the `localStorage` name of `key` in the storage instance `storageId`. */
export function getItemName(storageId: string, key: string): string {
  return `${storageId}:${key}`;
}
