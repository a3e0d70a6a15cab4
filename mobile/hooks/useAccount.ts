import { useSelector } from "@legendapp/state/react";

import { useAppStores } from "@/contexts/AppStoresContext";
import type { Schemas } from "@/lib/api/types";

/** Returns the signed-in account, or `null` for a guest. */
export function useAccount(): Schemas["Account"] | null {
  const { session } = useAppStores();
  return useSelector(() => session.state$.account.get());
}
