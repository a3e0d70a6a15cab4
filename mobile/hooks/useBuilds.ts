import { buildKeys, listBuilds, type BuildQuery } from "@/lib/api/builds";
import type { Schemas } from "@/lib/api/types";

import { useApi } from "./useApi";
import { usePagedQuery, type PagedQuery } from "./usePagedQuery";

export function useBuilds(query: BuildQuery): PagedQuery<Schemas["BuildSummary"]> {
  const api = useApi();
  return usePagedQuery({
    queryKey: buildKeys.list(query),
    fetchPage: (cursor, signal) => listBuilds(api, { ...query, cursor }, signal),
  });
}
