import { useQueryClient } from "@tanstack/react-query";

import { useApi } from "@/hooks/useApi";
import { usePagedQuery, type PagedQuery } from "@/hooks/usePagedQuery";
import { listAnswers } from "@/lib/api/answers";
import { buildKeys, getBuild } from "@/lib/api/builds";
import type { Schemas } from "@/lib/api/types";
import {
  toThreadPage,
  updateBuildCards,
  type BuildDetail,
  type ThreadPage,
} from "@/lib/builds/buildCache";
import { findListItem } from "@/lib/query/pages";

export interface BuildThread extends PagedQuery<Schemas["Answer"], ThreadPage> {
  data: BuildDetail | undefined;
  /** The build's card from a cached feed, until `data` arrives. */
  summary: Schemas["BuildSummary"] | undefined;
}

/** Loads a build with its first answers in one request, and further answers as pages. */
export function useBuildThread(id: string): BuildThread {
  const api = useApi();
  const queryClient = useQueryClient();
  const query = usePagedQuery<ThreadPage>({
    queryKey: buildKeys.detail(id),
    fetchPage: async (cursor, signal) => {
      if (cursor) return listAnswers(api, id, cursor, signal);
      const build = await getBuild(api, id, signal);
      updateBuildCards(queryClient, build);
      return toThreadPage(build);
    },
  });
  const data = query.firstPage?.build;
  return { ...query, data, summary: data ?? findListItem(queryClient, buildKeys.lists, id) };
}
