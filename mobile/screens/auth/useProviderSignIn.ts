import { useMutation } from "@tanstack/react-query";

import { useAppStores } from "@/contexts/AppStoresContext";
import { useServices } from "@/contexts/ServicesContext";
import { useApi } from "@/hooks/useApi";
import { useErrorToast } from "@/hooks/useOverlays";
import { useServerConfig } from "@/hooks/useServerConfig";
import { exchangeAppleToken, exchangeGoogleToken } from "@/lib/api/auth";
import type { Schemas } from "@/lib/api/types";

type Provider = Schemas["SignInProvider"];

interface ProviderSignIn {
  /** The providers that both the server and the device support. */
  providers: Provider[];
  pendingProvider: Provider | undefined;
  signIn: (provider: Provider) => void;
}

export function useProviderSignIn(): ProviderSignIn {
  const api = useApi();
  const { session } = useAppStores();
  const { signInWithApple, signInWithGoogle } = useServices().identity;
  const serverProviders = useServerConfig()?.signInProviders ?? [];
  const showErrorToast = useErrorToast();

  /** Resolves to `null` if the user cancels. */
  async function requestSession(provider: Provider): Promise<Schemas["Session"] | null> {
    if (provider === "apple") {
      const credential = await signInWithApple?.();
      return credential ? exchangeAppleToken(api, credential) : null;
    }
    const credential = await signInWithGoogle?.();
    return credential ? exchangeGoogleToken(api, credential) : null;
  }

  const { mutate, isPending, variables } = useMutation({
    mutationFn: requestSession,
    onSuccess: (newSession) => newSession && session.startSession(newSession),
    onError: showErrorToast,
  });

  return {
    providers: serverProviders.filter((provider) =>
      provider === "apple" ? signInWithApple : signInWithGoogle,
    ),
    pendingProvider: isPending ? variables : undefined,
    signIn: mutate,
  };
}
