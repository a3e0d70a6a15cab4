import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/useApi";
import { getListing, listingKeys } from "@/lib/api/listings";
import type { Schemas } from "@/lib/api/types";

export function useListing(id: string): UseQueryResult<Schemas["Listing"]> {
  const api = useApi();
  return useQuery({
    queryKey: listingKeys.detail(id),
    queryFn: ({ signal }) => getListing(api, id, signal),
  });
}
