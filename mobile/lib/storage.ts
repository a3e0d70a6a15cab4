/** The subset of MMKV that the app uses. A write is durable when the call returns. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  clearAll(): void;
}

/** Returns `undefined` if `key` is missing or its value is not valid JSON. */
export function readJson<Value>(storage: KeyValueStorage, key: string): Value | undefined {
  const text = storage.getString(key);
  if (text === undefined) return undefined;
  try {
    return JSON.parse(text) as Value;
  } catch {
    return undefined;
  }
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): void {
  storage.set(key, JSON.stringify(value));
}
