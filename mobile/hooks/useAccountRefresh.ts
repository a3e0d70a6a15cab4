import { useQuery } from "@tanstack/react-query";

import { useAppStores } from "@/contexts/AppStoresContext";
import { useLocale } from "@/contexts/LocaleContext";
import { getAccount, updateAccount } from "@/lib/api/account";

import { useAccountScope } from "./useAccountScope";

export const ACCOUNT_QUERY_KEY = ["account"] as const;

/** Keeps the stored account current, and the language of its mails equal to the app's. */
export function useAccountRefresh(): void {
  const { session } = useAppStores();
  const { api, accountId } = useAccountScope();
  const { language } = useLocale();

  useQuery({
    queryKey: [...ACCOUNT_QUERY_KEY, language],
    queryFn: async ({ signal }) => {
      let account = await getAccount(api, signal);
      if (account.language !== language) account = await updateAccount(api, { language });
      if (!signal.aborted) session.updateAccount(account);
      return account;
    },
    enabled: accountId !== null,
    gcTime: 0,
    meta: { isPersisted: false },
    notifyOnChangeProps: [],
  });
}
