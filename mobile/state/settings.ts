import { observable, type Observable } from "@legendapp/state";

import type { Language } from "@/lib/i18n/languages";
import { readJson, writeJson, type KeyValueStorage } from "@/lib/storage";

const SETTINGS_KEY = "settings";

export type Appearance = "dark" | "light" | "system";

/** The device's settings. They apply to every account and survive a sign-out. */
export interface Settings {
  appearance: Appearance;
  language: Language | "system";
}

const DEFAULT_SETTINGS: Settings = { appearance: "dark", language: "system" };

export function createSettingsStore(storage: KeyValueStorage): Observable<Settings> {
  const settings$ = observable<Settings>({
    ...DEFAULT_SETTINGS,
    ...readJson<Partial<Settings>>(storage, SETTINGS_KEY),
  });
  settings$.onChange(({ value }) => writeJson(storage, SETTINGS_KEY, value));
  return settings$;
}
