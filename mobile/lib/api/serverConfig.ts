import { readData, type ApiClient } from "./client";
import type { Schemas } from "./types";

export function getServerConfig(api: ApiClient): Promise<Schemas["ServerConfig"]> {
  return readData(api.GET("/config"));
}
