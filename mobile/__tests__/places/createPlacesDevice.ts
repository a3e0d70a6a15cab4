import { createHash } from "node:crypto";

import { FakeFiles } from "@dev/fakes/FakeFiles";
import { FakeStorage } from "@dev/fakes/FakeStorage";
import { addPlaceRoutes } from "@dev/stubServer/placeRoutes";

import { createApiClient } from "@/lib/api/client";
import { getCell, getCellKey } from "@/lib/geo/grid";
import type { Position } from "@/lib/geo/position";
import type { PlaceCellCache } from "@/lib/places/cellCache";
import type { Place } from "@/lib/places/types";
import { createPlaceStores } from "@/state/placeStores";

import { startStubServer } from "../support/stubServer";

/** A device whose responses carry ETags. Each `startApp` is a cold start over the same storage. */
export async function createPlacesDevice(places: Place[]) {
  const server = await startStubServer();
  addPlaceRoutes(server, places);
  const files = new FakeFiles();
  const statuses: number[] = [];
  const api = createApiClient({
    apiUrl: server.url,
    fetch: async (request, init) => {
      const response = await fetch(request, init);
      const body = await response.text();
      const etag = createHash("sha1").update(body).digest("hex");
      const status =
        (request as Request).headers.get("If-None-Match") === etag ? 304 : response.status;
      statuses.push(status);
      const headers = { "Content-Type": response.headers.get("Content-Type") ?? "", ETag: etag };
      return new Response(status === 304 ? null : body, { status, headers });
    },
  });
  const storage = new FakeStorage();
  const scope = { api, storage, directory: "account" };
  const startApp = () => createPlaceStores(scope, files, () => server.mode === "online");
  return { server, api, files, storage, statuses, startApp };
}

/** Loads the cell at `position`. Resolves to its place names, or to undefined if it is unknown. */
export async function loadNamesAt(cellCache: PlaceCellCache, position: Position) {
  await cellCache.loadCells([getCell(position)]);
  return cellCache
    .getCells()
    .get(getCellKey(getCell(position)))
    ?.places.map(({ name }) => name);
}

/** Makes each write fail partway, as on a full disk. */
export function interruptWrites(files: FakeFiles) {
  files.writeText = async (path, text) => {
    files.textByPath.set(path, text.slice(0, 10));
    throw new Error("ENOSPC");
  };
}
