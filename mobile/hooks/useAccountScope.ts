import { useSelector } from "@legendapp/state/react";

import { useAppStores } from "@/contexts/AppStoresContext";
import type { AccountScope } from "@/state/accountScope";

/**
 * Screens stay mounted while a guest signs in, so derive per-account state from the scope with
 * `useMemo`, not with `useState`.
 */
export function useAccountScope(): AccountScope {
  return useSelector(useAppStores().getAccountScope);
}
