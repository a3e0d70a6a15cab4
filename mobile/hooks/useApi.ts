import type { ApiClient } from "@/lib/api/client";

import { useAccountScope } from "./useAccountScope";

export function useApi(): ApiClient {
  return useAccountScope().api;
}
