import { useIsFocused } from "@react-navigation/native";
import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { useApi } from "@/hooks/useApi";
import type { Schemas } from "@/lib/api/types";
import { getUser, userKeys } from "@/lib/api/users";

/** Reloads whenever its screen regains the focus, since posting elsewhere changes the counters. */
export function useUser(id: string): UseQueryResult<Schemas["User"]> {
  const api = useApi();
  return useQuery({
    queryKey: userKeys.detail(id),
    queryFn: ({ signal }) => getUser(api, id, signal),
    staleTime: 0,
    subscribed: useIsFocused(),
  });
}
