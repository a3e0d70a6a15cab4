import { useAppStores } from "@/contexts/AppStoresContext";
import { updateAccount } from "@/lib/api/account";
import type { Schemas } from "@/lib/api/types";

import { ACCOUNT_QUERY_KEY } from "./useAccountRefresh";
import { useApi } from "./useApi";

/** Returns a function that saves a change on the server and then in the stored account. */
export function useUpdateAccount(): (patch: Schemas["AccountPatch"]) => Promise<void> {
  const api = useApi();
  const { session, queryClient } = useAppStores();

  return async (patch) => {
    const account = await updateAccount(api, patch);
    // A refresh that started before the change would undo it.
    await queryClient.cancelQueries({ queryKey: ACCOUNT_QUERY_KEY });
    session.updateAccount(account);
  };
}
