import type { Schemas } from "@/lib/api/types";
import type { Trip } from "@/lib/trips/trip";

/** A place saved from the map is a summary until the next refresh supplies its details. */
export type FavouritePlace = Schemas["PlaceSummary"] | Schemas["Place"];

/** The server state that a trip mutation was made on. */
export interface TripBase {
  version: number;
  fingerprint: string;
}

export const NEW_TRIP_BASE: TripBase = { version: 0, fingerprint: "" };

interface MutationHeader {
  id: string;
  /** The server may have applied the mutation, so it must be replayed unchanged. */
  isSent: boolean;
}

export interface FavouriteMutation extends MutationHeader {
  type: "addFavourite" | "removeFavourite";
  place: FavouritePlace;
}

export interface TripMutation extends MutationHeader {
  type: "saveTrip" | "deleteTrip";
  trip: Trip;
  base: TripBase;
}

export type Mutation = FavouriteMutation | TripMutation;

/** An outcome that the member is told about. It is kept until it has been shown. */
export interface SyncNotice {
  id: string;
  type: "editConflict" | "deleteConflict" | `${Mutation["type"]}Refused`;
  /** The name of the trip or place. */
  name: string;
  /** The trip that now holds this device's edit. */
  copy?: { id: string; name: string };
}

/** Everything that exists only on this device. It is stored as one value, so each change is atomic. */
export interface SyncQueue {
  mutations: Mutation[];
  /** Trips that cannot be sent: those with one stop, and those that the server refused. */
  drafts: Trip[];
  notices: SyncNotice[];
}

export const EMPTY_QUEUE: SyncQueue = { mutations: [], drafts: [], notices: [] };

export function isTripMutation(mutation: Mutation): mutation is TripMutation {
  return mutation.type === "saveTrip" || mutation.type === "deleteTrip";
}

/** Returns the id of the trip or place that `mutation` changes. */
export function getTargetId(mutation: Mutation): string {
  return isTripMutation(mutation) ? mutation.trip.id : mutation.place.id;
}

/** Returns the newest queued mutation of a trip. */
export function findTripMutation(queue: SyncQueue, tripId: string): TripMutation | undefined {
  return queue.mutations.filter(isTripMutation).findLast(({ trip }) => trip.id === tripId);
}

/** Removes the draft and the unsent mutation of a trip or place. */
export function removeUnsentChanges(queue: SyncQueue, targetId: string): SyncQueue {
  return {
    ...queue,
    mutations: queue.mutations.filter(
      (queued) => queued.isSent || getTargetId(queued) !== targetId,
    ),
    drafts: queue.drafts.filter((draft) => draft.id !== targetId),
  };
}

/** Appends `mutation`. It carries its target's whole state, so it replaces an unsent predecessor. */
export function appendMutation(queue: SyncQueue, mutation: Mutation): SyncQueue {
  const remaining = removeUnsentChanges(queue, getTargetId(mutation));
  return { ...remaining, mutations: [...remaining.mutations, mutation] };
}

export function appendDraft(queue: SyncQueue, draft: Trip): SyncQueue {
  const remaining = removeUnsentChanges(queue, draft.id);
  return { ...remaining, drafts: [...remaining.drafts, draft] };
}

export function appendNotice(queue: SyncQueue, notice: SyncNotice): SyncQueue {
  return { ...queue, notices: [...queue.notices, notice] };
}

export function removeNotice(queue: SyncQueue, noticeId: string): SyncQueue {
  return { ...queue, notices: queue.notices.filter(({ id }) => id !== noticeId) };
}

export function removeMutation(queue: SyncQueue, mutationId: string): SyncQueue {
  return { ...queue, mutations: queue.mutations.filter(({ id }) => id !== mutationId) };
}

export function markMutationSent(queue: SyncQueue, mutationId: string): SyncQueue {
  const mutations = queue.mutations.map((queued) =>
    queued.id === mutationId ? { ...queued, isSent: true } : queued,
  );
  return { ...queue, mutations };
}

/** Sets the base of every queued mutation of a trip. */
export function rebaseTrip(queue: SyncQueue, tripId: string, base: TripBase): SyncQueue {
  const mutations = queue.mutations.map((queued) =>
    isTripMutation(queued) && queued.trip.id === tripId ? { ...queued, base } : queued,
  );
  return { ...queue, mutations };
}
