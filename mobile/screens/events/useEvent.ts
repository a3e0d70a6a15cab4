import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/useApi";
import { eventKeys, getEvent } from "@/lib/api/events";
import type { Schemas } from "@/lib/api/types";

export function useEvent(id: string): UseQueryResult<Schemas["Event"]> {
  const api = useApi();
  return useQuery({
    queryKey: eventKeys.detail(id),
    queryFn: ({ signal }) => getEvent(api, id, signal),
  });
}
