import { QueryClient } from "@tanstack/react-query";

import { ApiError } from "@/lib/api/errors";

const STALE_TIME_MS = 30_000;
const RETRY_DELAY_MS = 500;

declare module "@tanstack/react-query" {
  interface Register {
    /** A query with `isPersisted: false` stays in memory and needs a finite `gcTime`. */
    queryMeta: { isPersisted?: boolean };
  }
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        // A member can be off-grid for weeks. `persistQueryCache` evicts by size instead.
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount === 0 && isRetryableError(error),
        retryDelay: RETRY_DELAY_MS,
      },
      // A paused mutation would post long after the member left its screen, so it fails instead.
      mutations: { networkMode: "always", gcTime: 0 },
    },
  });
}

function isRetryableError(error: Error): boolean {
  return error instanceof ApiError && (error.code === "network_error" || error.status >= 500);
}
