import { useMutation, type UseMutationResult } from "@tanstack/react-query";

import { useAppStores } from "@/contexts/AppStoresContext";
import { useLocale } from "@/contexts/LocaleContext";
import { useApi } from "@/hooks/useApi";
import { requestSignInCode } from "@/lib/api/auth";

/** Mails a sign-in code to an address, and stores the address for when the link is opened. */
export function useCodeRequest(): UseMutationResult<void, Error, string> {
  const api = useApi();
  const { session } = useAppStores();
  const { language } = useLocale();
  return useMutation({
    mutationFn: (email) => requestSignInCode(api, { email, language }),
    onSuccess: (_, email) => session.setPendingEmail(email),
  });
}
