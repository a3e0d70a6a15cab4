/** The subset of MMKV that the app uses. A write is durable when the call returns. */
export interface KeyValueStorage {
  getString(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  getAllKeys(): string[];
  clearAll(): void;
}

/**
 * Returns `undefined` if `key` is missing, if its value is not valid JSON, and if `isValid` returns
 * false or throws.
 */
export function readJson<Value>(
  storage: KeyValueStorage,
  key: string,
  isValid: (value: Value) => boolean = () => true,
): Value | undefined {
  const text = storage.getString(key);
  if (text === undefined) return undefined;
  try {
    const value = JSON.parse(text) as Value;
    return isValid(value) ? value : undefined;
  } catch {
    return undefined;
  }
}

/** Returns `undefined` unless the value is an array whose items all satisfy `isValidItem`. */
export function readJsonArray<Item>(
  storage: KeyValueStorage,
  key: string,
  isValidItem: (item: Item) => boolean,
): Item[] | undefined {
  return readJson<Item[]>(
    storage,
    key,
    (items) => Array.isArray(items) && items.every(isValidItem),
  );
}

export function writeJson(storage: KeyValueStorage, key: string, value: unknown): void {
  storage.set(key, JSON.stringify(value));
}
