import type { Schemas } from "@/lib/api/types";

import type { StubServer } from "./StubServer";

/** Responds to uploads with the keys `key1`, `key2` and so on. A photo's content is its key. */
export function addMediaRoutes(server: StubServer): void {
  let uploadCount = 0;
  server.addRoute("GET /media/:key", ({ params }) => Buffer.from(params.key));
  server.addRoute("POST /media", ({ requireAccount }): Schemas["Media"] => {
    requireAccount();
    uploadCount += 1;
    return { key: `key${uploadCount}`, blurhash: "" };
  });
}
