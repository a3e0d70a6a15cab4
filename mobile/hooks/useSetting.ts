import { useSelector } from "@legendapp/state/react";

import { useAppStores } from "@/contexts/AppStoresContext";
import type { Settings } from "@/state/settings";

export function useSetting<Name extends keyof Settings>(name: Name): Settings[Name] {
  const { settings$ } = useAppStores();
  return useSelector(() => settings$.get()[name]);
}
