import { setStringAsync } from "expo-clipboard";
import { getRandomValues } from "expo-crypto";
import { getLocales } from "expo-localization";
import { Appearance, AppState } from "react-native";
import { v4 as createUuid } from "uuid";

import type { AppServices, AppStateService } from "@/lib/services";

export function createId(): string {
  // Hermes has no global `crypto`.
  return createUuid({ random: getRandomValues(new Uint8Array(16)) });
}

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}

export function getDeviceLocales(): string[] {
  return getLocales().map(({ languageTag }) => languageTag);
}

export const setColorScheme: AppServices["setColorScheme"] = (scheme) =>
  Appearance.setColorScheme(scheme === "system" ? "unspecified" : scheme);

export const appState: AppStateService = {
  subscribe: (listener) => {
    const subscription = AppState.addEventListener("change", (state) => {
      // iOS is "inactive" under a system prompt, while the app is still on screen.
      if (state !== "inactive") listener(state === "active");
    });
    return () => subscription.remove();
  },
};
