import type { ApiClient } from "@/lib/api/client";
import { listFavourites } from "@/lib/api/favourites";
import { getTrip, listTripsWithoutRoutes } from "@/lib/api/trips";
import { toVersionedTrip, type VersionedTrip } from "@/lib/trips/trip";

import type { Collection, SyncStore } from "./SyncStore";

/** Replaces the replica of `collection` with the server's state. The queue is not touched. */
export async function pullCollection(
  api: ApiClient,
  store: SyncStore,
  collection: Collection,
): Promise<void> {
  if (collection === "favourites") store.setReplica(collection, await listFavourites(api));
  else store.setReplica(collection, await fetchTrips(api, store.getReplica(collection)));
}

/** Downloads a route only for the trips whose version differs from the one in `knownTrips`. */
async function fetchTrips(api: ApiClient, knownTrips: VersionedTrip[]): Promise<VersionedTrip[]> {
  const listedTrips = await listTripsWithoutRoutes(api);
  return Promise.all(
    listedTrips.map(
      async ({ id, version }) =>
        knownTrips.find((known) => known.trip.id === id && known.version === version) ??
        toVersionedTrip(await getTrip(api, id)),
    ),
  );
}
