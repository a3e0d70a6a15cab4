import type { ApiClient } from "@/lib/api/client";
import { hasErrorCode } from "@/lib/api/errors";
import { listFavourites } from "@/lib/api/favourites";
import { getTrip, listTripsWithoutRoutes } from "@/lib/api/trips";
import { toVersionedTrip } from "@/lib/trips/trip";

import type { Collection, SyncStore } from "./SyncStore";

/** Replaces the replica of `collection` with the server's state. The queue is not touched. */
export async function pullCollection(
  api: ApiClient,
  store: SyncStore,
  collection: Collection,
): Promise<void> {
  if (collection === "favourites") store.setReplica(collection, await listFavourites(api));
  else await pullTrips(api, store);
}

/**
 * Downloads only the trips whose version has changed. They load and are stored one at a time, so that
 * on a weak signal none times out behind the others and an interrupted pull keeps its progress.
 */
async function pullTrips(api: ApiClient, store: SyncStore): Promise<void> {
  const listedTrips = await listTripsWithoutRoutes(api);
  const listedIds = new Set(listedTrips.map(({ id }) => id));
  for (const { id, version } of listedTrips) {
    if (store.findReplicatedTrip(id)?.version === version) continue;
    try {
      store.replicateTrip(toVersionedTrip(await getTrip(api, id)));
    } catch (error) {
      if (!hasErrorCode(error, "not_found")) throw error;
      listedIds.delete(id);
    }
  }
  store.setReplica(
    "trips",
    store.getReplica("trips").filter(({ trip }) => listedIds.has(trip.id)),
  );
}
