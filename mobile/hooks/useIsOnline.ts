import { useSelector } from "@legendapp/state/react";

import { useAppStores } from "@/contexts/AppStoresContext";

/** Returns `false` without a network link, behind a captive portal and while the API is down. */
export function useIsOnline(): boolean {
  const { connectivity } = useAppStores();
  return useSelector(() => connectivity.isOnline$.get());
}
