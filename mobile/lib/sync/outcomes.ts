import { getTripFingerprint, type Trip, type VersionedTrip } from "@/lib/trips/trip";

import {
  appendDraft,
  appendMutation,
  appendNotice,
  getTargetId,
  isTripMutation,
  type Mutation,
  NEW_TRIP_BASE,
  rebaseTrip,
  removeMutation,
  type SyncNotice,
  type SyncQueue,
  type TripBase,
  type TripMutation,
} from "./queue";

/** Returns a trip's content under a new id, with a name that marks it as a copy. */
export type CopyTrip = (trip: Trip) => Trip;

export function toTripBase({ version, trip }: VersionedTrip): TripBase {
  return { version, fingerprint: getTripFingerprint(trip) };
}

/** Updates the queue after the server rejected `mutation` because it holds `remote`. */
export function resolveConflict(
  queue: SyncQueue,
  mutation: TripMutation,
  remote: VersionedTrip,
  copyTrip: CopyTrip,
): SyncQueue {
  const remoteBase = toTripBase(remote);
  // The other device stored a recomputed route and edited nothing.
  if (remoteBase.fingerprint === mutation.base.fingerprint) {
    return rebaseTrip(queue, mutation.trip.id, remoteBase);
  }

  const remaining = removeMutation(queue, mutation.id);
  if (hasSuccessor(remaining, mutation)) return remaining;
  if (mutation.type === "deleteTrip") {
    return appendNotice(remaining, createNotice("deleteConflict", mutation));
  }

  // This device edited nothing, or both devices made the same edit.
  const fingerprint = getTripFingerprint(mutation.trip);
  if (fingerprint === mutation.base.fingerprint || fingerprint === remoteBase.fingerprint) {
    return remaining;
  }

  const copy = copyTrip(mutation.trip);
  const copyMutation = { ...mutation, trip: copy, base: NEW_TRIP_BASE, isSent: false };
  const notice = createNotice("editConflict", mutation, copy);
  return appendNotice(appendMutation(remaining, copyMutation), notice);
}

/** Updates the queue after a permanent refusal. A refused trip stays on the device as a draft. */
export function recordRefusal(queue: SyncQueue, mutation: Mutation, copyTrip: CopyTrip): SyncQueue {
  const remaining = removeMutation(queue, mutation.id);
  if (hasSuccessor(remaining, mutation)) return remaining;

  const copy = mutation.type === "saveTrip" ? copyTrip(mutation.trip) : undefined;
  const notice = createNotice(`${mutation.type}Refused`, mutation, copy);
  return appendNotice(copy ? appendDraft(remaining, copy) : remaining, notice);
}

/** A later mutation of the same target supersedes `mutation` and gets its own outcome. */
function hasSuccessor(remaining: SyncQueue, mutation: Mutation): boolean {
  return remaining.mutations.some((queued) => getTargetId(queued) === getTargetId(mutation));
}

function createNotice(type: SyncNotice["type"], mutation: Mutation, copy?: Trip): SyncNotice {
  const { name } = isTripMutation(mutation) ? mutation.trip : mutation.place;
  return {
    id: `${mutation.id}/${type}`,
    type,
    name,
    copy: copy && { id: copy.id, name: copy.name },
  };
}
