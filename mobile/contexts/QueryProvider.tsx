import { focusManager, onlineManager, QueryClientProvider } from "@tanstack/react-query";
import { useEffect, useLayoutEffect, type PropsWithChildren, type ReactElement } from "react";

import { useAccountScope } from "@/hooks/useAccountScope";

import { useAppStores } from "./AppStoresContext";
import { useServices } from "./ServicesContext";

/** Connects TanStack Query to connectivity, the app state and the session. */
export function QueryProvider({ children }: PropsWithChildren): ReactElement {
  const { appState } = useServices();
  const { connectivity, queryClient } = useAppStores();
  const scope = useAccountScope();

  // A layout effect runs before the screens' queries start.
  useLayoutEffect(() => {
    focusManager.setEventListener((setFocused) => appState.subscribe(setFocused));
    onlineManager.setEventListener((setOnline) => {
      setOnline(connectivity.isOnline$.peek());
      return connectivity.isOnline$.onChange(({ value }) => setOnline(value));
    });
    return connectivity.start();
  }, [appState, connectivity]);

  // Restored data and a guest's data are stale. By now the screens use the new scope's client.
  useEffect(() => {
    void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
  }, [queryClient, scope]);

  return <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
}
