import { createContext } from "react";

import type { AppStores } from "@/state/appStores";

import { useRequiredContext } from "./useRequiredContext";

export const AppStoresContext = createContext<AppStores | null>(null);

export function useAppStores(): AppStores {
  return useRequiredContext(AppStoresContext, "AppStoresContext");
}
