import { useQuery } from "@tanstack/react-query";

import { getServerConfig } from "@/lib/api/serverConfig";
import type { Schemas } from "@/lib/api/types";

import { useApi } from "./useApi";

/** Returns `undefined` until the server's configuration has loaded once. */
export function useServerConfig(): Schemas["ServerConfig"] | undefined {
  const api = useApi();
  return useQuery({
    queryKey: ["serverConfig"],
    queryFn: () => getServerConfig(api),
    staleTime: Infinity,
  }).data;
}
