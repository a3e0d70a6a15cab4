import type { Trip, VersionedTrip } from "@/lib/trips/trip";

import {
  type FavouriteMutation,
  type FavouritePlace,
  isTripMutation,
  type SyncQueue,
} from "./queue";

/** Returns the confirmed trips with the queued changes applied, most recently edited first. */
export function projectTrips(confirmed: VersionedTrip[], queue: SyncQueue): Trip[] {
  const tripsById = new Map(confirmed.map(({ trip }) => [trip.id, trip]));
  for (const { type, trip } of queue.mutations.filter(isTripMutation)) {
    if (type === "saveTrip") tripsById.set(trip.id, trip);
    else tripsById.delete(trip.id);
  }
  return [...queue.drafts, ...tripsById.values()].sort(
    (first, second) => Date.parse(second.updatedAt) - Date.parse(first.updatedAt),
  );
}

/** Returns the confirmed favourites with the queued changes applied, most recently saved first. */
export function projectFavourites(confirmed: FavouritePlace[], queue: SyncQueue): FavouritePlace[] {
  return queue.mutations.reduce(
    (places, mutation) =>
      isTripMutation(mutation) ? places : applyFavouriteMutation(places, mutation),
    confirmed,
  );
}

export function applyFavouriteMutation(
  places: FavouritePlace[],
  { type, place }: FavouriteMutation,
): FavouritePlace[] {
  const otherPlaces = places.filter(({ id }) => id !== place.id);
  return type === "addFavourite" ? [place, ...otherPlaces] : otherPlaces;
}
