import { createApiClient, type ApiClient } from "@/lib/api/client";
import type { ApiError } from "@/lib/api/errors";
import type { AppServices } from "@/lib/services";
import type { KeyValueStorage } from "@/lib/storage";

import type { ConnectivityMonitor } from "./connectivity";
import type { SessionStore } from "./session";

/** What belongs to the signed-in account, or to the guest. Each session gets a new scope. */
export interface AccountScope {
  accountId: string | null;
  token: string | null;
  api: ApiClient;
  /** Durable data, such as the sync queue and drafts. A 401 keeps it; a sign-out erases it. */
  storage: KeyValueStorage;
  /** The query cache. It is a separate file, so that its corruption cannot reach `storage`. */
  cacheStorage: KeyValueStorage;
  /** The `FileService` path of the account's files. A sign-out removes it. */
  directory: string;
}

export function createAccountScope(
  services: Pick<AppServices, "apiUrl" | "fetch" | "openStorage">,
  session: SessionStore,
  connectivity: ConnectivityMonitor,
): AccountScope {
  const { token, account } = session.state$.peek();
  const ownerId = account?.id ?? "guest";

  function handleError(error: ApiError): void {
    if (error.status === 0) void connectivity.probeApi();
    else connectivity.markReachable();

    const current = session.state$.peek();
    if (!current.account || current.token !== token) return;
    if (error.code === "unauthenticated") {
      session.endSession();
    } else if (error.code === "account_suspended") {
      const suspensionReason = error.reason;
      session.updateAccount({ ...current.account, status: "suspended", suspensionReason });
    }
  }

  return {
    accountId: account?.id ?? null,
    token,
    api: createApiClient({
      apiUrl: services.apiUrl,
      fetch: services.fetch,
      token: token ?? undefined,
      onSuccess: connectivity.markReachable,
      onError: handleError,
    }),
    storage: services.openStorage(`account-${ownerId}`),
    cacheStorage: services.openStorage(`cache-${ownerId}`),
    directory: `accounts/${ownerId}`,
  };
}
