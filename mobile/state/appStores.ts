import { observable, type Observable } from "@legendapp/state";
import type { QueryClient } from "@tanstack/react-query";

import { PhotoCache } from "@/lib/photos/photoCache";
import { persistQueryCache } from "@/lib/query/persistence";
import { createQueryClient } from "@/lib/query/queryClient";
import type { AppServices } from "@/lib/services";

import { createAccountScope, type AccountScope } from "./accountScope";
import { createConnectivityMonitor, type ConnectivityMonitor } from "./connectivity";
import { createSessionStore, type SessionStore } from "./session";
import { createSettingsStore, type Settings } from "./settings";

/** The stores that live as long as the app, across accounts. */
export interface AppStores {
  session: SessionStore;
  settings$: Observable<Settings>;
  connectivity: ConnectivityMonitor;
  /** Holds the current account's cached responses. */
  queryClient: QueryClient;
  /** Outlives a sign-in, so that a guest's photos are not downloaded again. */
  photoCache: PhotoCache;
  /** Returns the same object until the session starts or ends. */
  getAccountScope: () => AccountScope;
  memberPrompt$: Observable<MemberPrompt>;
  signOutHandlers: Set<SignOutHandler>;
  /** Ends the session of `scope` and removes everything that the device holds for its account. */
  eraseAccountData: (scope: AccountScope) => Promise<void>;
}

/** What is shown in place of a member action that cannot run. */
export interface MemberPrompt {
  openSheet: "signIn" | "suspension" | null;
  /** Identifies the member action that continues after the sign-in. */
  actionId: string | null;
}

export interface SignOutHandler {
  /** Returns how many changes a sign-out would lose. The app asks first if there are any. */
  countUnsyncedChanges?: () => number;
  /** Stops all writes to the account's storage, which is erased next. */
  stopWrites?: () => void;
}

export function createAppStores(services: AppServices): AppStores {
  const session = createSessionStore(services.openStorage("session"), services.tokenStore);
  const connectivity = createConnectivityMonitor(services);
  const queryClient = createQueryClient();
  const photoCache = new PhotoCache(services);
  const signOutHandlers = new Set<SignOutHandler>();
  let scope = createAccountScope(services, session, connectivity);
  let stopPersisting = persistQueryCache(queryClient, scope.cacheStorage);

  function getAccountScope(): AccountScope {
    if (scope.token !== session.state$.token.get()) {
      scope = createAccountScope(services, session, connectivity);
    }
    return scope;
  }

  async function eraseAccountData(erasedScope: AccountScope): Promise<void> {
    const { storage, cacheStorage, directory } = erasedScope;
    // During an account deletion, a 401 from another request can end the session first.
    if (erasedScope === getAccountScope()) {
      for (const handler of signOutHandlers) handler.stopWrites?.();
      session.endSession();
    }
    storage.clearAll();
    cacheStorage.clearAll();
    services.sharing.removeSharedFiles();
    await Promise.all([services.files.removePath(directory), photoCache.removeAllPhotos()]);
  }

  session.state$.token.onChange(({ getPrevious }) => {
    stopPersisting();
    // A guest's data is public, so it stays on screen until the member's replaces it.
    if (getPrevious() === null) void queryClient.cancelQueries();
    else queryClient.clear();
    stopPersisting = persistQueryCache(queryClient, getAccountScope().cacheStorage);
  });

  return {
    session,
    settings$: createSettingsStore(services.openStorage("settings")),
    connectivity,
    queryClient,
    photoCache,
    getAccountScope,
    memberPrompt$: observable<MemberPrompt>({ openSheet: null, actionId: null }),
    signOutHandlers,
    eraseAccountData,
  };
}
