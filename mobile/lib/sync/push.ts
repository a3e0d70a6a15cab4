import type { ApiClient } from "@/lib/api/client";
import { ApiError, hasErrorCode } from "@/lib/api/errors";
import { addFavourite, removeFavourite } from "@/lib/api/favourites";
import { deleteTrip, getTrip, saveTrip } from "@/lib/api/trips";
import { toTripInput, toVersionedTrip } from "@/lib/trips/trip";

import { type CopyTrip, recordRefusal, resolveConflict, toTripBase } from "./outcomes";
import { applyFavouriteMutation } from "./projection";
import {
  type FavouriteMutation,
  isTripMutation,
  markMutationSent,
  type Mutation,
  rebaseTrip,
  removeMutation,
  type TripMutation,
} from "./queue";
import type { SyncStore } from "./SyncStore";

export interface PushContext {
  api: ApiClient;
  store: SyncStore;
  copyTrip: CopyTrip;
}

/**
 * Sends the first mutation of the queue and records the outcome. Rejects if the mutation has to be
 * sent again. The replica is always written before the queue: a kill between the two writes then
 * causes only a replay.
 */
export async function pushMutation(context: PushContext, mutation: Mutation): Promise<void> {
  const { api, store, copyTrip } = context;
  store.updateQueue((queue) => markMutationSent(queue, mutation.id));
  try {
    if (!isTripMutation(mutation)) await pushFavourite(context, mutation);
    else if (mutation.type === "saveTrip") await pushTripSave(context, mutation);
    else await pushTripDeletion(context, mutation);
  } catch (error) {
    if (isTripMutation(mutation) && hasErrorCode(error, "version_conflict")) {
      const remote = toVersionedTrip(await getTrip(api, mutation.trip.id));
      store.replicateTrip(remote);
      store.updateQueue((queue) => resolveConflict(queue, mutation, remote, copyTrip));
    } else if (isPermanentRefusal(error)) {
      store.updateQueue((queue) => recordRefusal(queue, mutation, copyTrip));
    } else {
      throw error;
    }
  }
}

async function pushFavourite(
  { api, store }: PushContext,
  mutation: FavouriteMutation,
): Promise<void> {
  if (mutation.type === "addFavourite") await addFavourite(api, mutation.place.id);
  else await removeFavourite(api, mutation.place.id);
  store.setReplica("favourites", applyFavouriteMutation(store.getReplica("favourites"), mutation));
  store.updateQueue((queue) => removeMutation(queue, mutation.id));
}

async function pushTripSave(
  { api, store }: PushContext,
  { id, trip, base }: TripMutation,
): Promise<void> {
  const saved = toVersionedTrip(await saveTrip(api, trip.id, toTripInput(trip, base.version, id)));
  // The response to a replay can be older than the last pull.
  if (saved.version >= (store.findReplicatedTrip(trip.id)?.version ?? 0))
    store.replicateTrip(saved);
  // A follow-up edit builds on the version that this mutation produced. If another device has
  // written since, the follow-up conflicts instead of overwriting that device's work.
  store.updateQueue((queue) => rebaseTrip(removeMutation(queue, id), trip.id, toTripBase(saved)));
}

async function pushTripDeletion(
  { api, store }: PushContext,
  { id, trip, base }: TripMutation,
): Promise<void> {
  await deleteTrip(api, trip.id, base.version).catch((error: unknown) => {
    if (!hasErrorCode(error, "not_found")) throw error;
  });
  const otherTrips = store.getReplica("trips").filter((known) => known.trip.id !== trip.id);
  store.setReplica("trips", otherTrips);
  store.updateQueue((queue) => removeMutation(queue, id));
}

/** A 401 is not one: the queue waits for the account's next sign-in. */
function isPermanentRefusal(error: unknown): boolean {
  return error instanceof ApiError && !error.isTransient && error.status !== 401;
}
