import { useSelector } from "@legendapp/state/react";
import { createContext, type ReactNode, useContext, useEffect, useMemo } from "react";
import { I18nContext } from "react-i18next";

import { useAccountScope } from "@/hooks/useAccountScope";
import { useSignOutHandler } from "@/hooks/useSignOutHandler";
import { SyncEngine } from "@/lib/sync/SyncEngine";
import { GUEST_SYNC_STATE, type SyncState } from "@/lib/sync/SyncStore";
import type { SignOutHandler } from "@/state/appStores";

import { useAppStores } from "./AppStoresContext";
import { useServices } from "./ServicesContext";

const SyncContext = createContext<SyncEngine | null>(null);

/** Runs the signed-in account's sync engine. It synchronises on reconnect and in the foreground. */
export function SyncProvider({ children }: { children: ReactNode }): ReactNode {
  const { accountId, api, storage } = useAccountScope();
  const { appState, createId } = useServices();
  const { isOnline$ } = useAppStores().connectivity;
  const { i18n } = useContext(I18nContext);

  const sync = useMemo(() => {
    const getCopySuffix = (): string => i18n.t("sync:copySuffix");
    return accountId ? new SyncEngine({ api, storage, createId, getCopySuffix }) : null;
  }, [accountId, api, storage, createId, i18n]);

  useEffect(() => {
    if (!sync) return;
    void sync.setOnline(isOnline$.peek());
    const unsubscribeConnectivity = isOnline$.onChange(({ value }) => void sync.setOnline(value));
    const unsubscribeAppState = appState.subscribe((isForeground) => {
      if (isForeground) void sync.refresh("favourites", "trips");
    });
    return () => {
      unsubscribeConnectivity();
      unsubscribeAppState();
      sync.stop();
    };
  }, [sync, isOnline$, appState]);

  useSignOutHandler(useMemo(() => (sync ? createSignOutHandler(sync) : {}), [sync]));

  return <SyncContext value={sync}>{children}</SyncContext>;
}

/** Returns `null` for a guest. */
export function useSync(): SyncEngine | null {
  return useContext(SyncContext);
}

/** Re-renders the caller only when the selected value changes. */
export function useSyncState<Value>(select: (state: SyncState) => Value): Value {
  const sync = useSync();
  return useSelector(() => select(sync?.getState() ?? GUEST_SYNC_STATE));
}

function createSignOutHandler(sync: SyncEngine): SignOutHandler {
  return {
    countUnsyncedChanges: () => {
      const { pendingMutationCount, draftIds } = sync.getState();
      return pendingMutationCount + draftIds.size;
    },
    stopWrites: () => sync.stop(),
  };
}
