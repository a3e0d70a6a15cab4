import { observable } from "@legendapp/state";

import { type KeyValueStorage, readJson, readJsonArray, writeJson } from "@/lib/storage";
import type { Trip, VersionedTrip } from "@/lib/trips/trip";

import { projectFavourites, projectTrips } from "./projection";
import {
  EMPTY_QUEUE,
  type FavouritePlace,
  getTargetId,
  type SyncNotice,
  type SyncQueue,
} from "./queue";

/** The last state that the server is known to hold. */
interface Replica {
  trips: VersionedTrip[];
  favourites: FavouritePlace[];
}

export type Collection = keyof Replica;

/** A collection stays `loaded` from its first download on, also if a later refresh fails. */
export type LoadStatus = "loading" | "loaded" | "failed";

/** The reason for each collection whose last download failed. */
type LoadErrors = Partial<Record<Collection, Error>>;

/** What the screens show: the replica with the queued changes applied. */
export interface SyncState {
  trips: Trip[];
  favourites: FavouritePlace[];
  favouriteIds: ReadonlySet<string>;
  draftIds: ReadonlySet<string>;
  /** The trips and places that have a queued change. */
  pendingIds: ReadonlySet<string>;
  /** Several queued changes of one trip or place count as one. */
  pendingMutationCount: number;
  notices: SyncNotice[];
  loadStatus: Record<Collection, LoadStatus>;
  loadErrors: LoadErrors;
}

/** Each part has its own key, so that a corrupt replica never invalidates the queue. */
export const SYNC_STORAGE_KEYS = {
  queue: "sync.v1.queue",
  trips: "sync.v1.trips",
  favourites: "sync.v1.favourites",
} as const;

export const GUEST_SYNC_STATE = projectState({ trips: [], favourites: [] }, EMPTY_QUEUE, {});

/** Holds one account's queue and replica. A change is in storage before it is visible. */
export class SyncStore {
  /** False stops all writes, so that a late response cannot refill the storage after a sign-out. */
  isWritable = true;

  private queue: SyncQueue;
  private readonly replica: Partial<Replica>;
  private loadErrors: LoadErrors = {};
  private state: SyncState;
  // The state is immutable and holds route geometries, so it is not observed property by property.
  private readonly revision$ = observable(0);

  constructor(private readonly storage: KeyValueStorage) {
    this.queue = readJson(storage, SYNC_STORAGE_KEYS.queue, isValidQueue) ?? EMPTY_QUEUE;
    this.replica = {
      trips: readJsonArray<VersionedTrip>(storage, SYNC_STORAGE_KEYS.trips, ({ trip }) =>
        hasId(trip),
      ),
      favourites: readJsonArray<FavouritePlace>(storage, SYNC_STORAGE_KEYS.favourites, hasId),
    };
    this.state = projectState(this.replica, this.queue, this.loadErrors);
  }

  /** Subscribes the calling Legend-State observer to changes. */
  getState(): SyncState {
    this.revision$.get();
    return this.state;
  }

  getQueue(): SyncQueue {
    return this.queue;
  }

  updateQueue(update: (queue: SyncQueue) => SyncQueue): void {
    const queue = update(this.queue);
    this.persistValue(SYNC_STORAGE_KEYS.queue, queue);
    this.queue = queue;
    this.publishState();
  }

  getReplica<Name extends Collection>(collection: Name): Replica[Name] {
    return this.replica[collection] ?? [];
  }

  setReplica<Name extends Collection>(collection: Name, items: Replica[Name]): void {
    this.persistValue(SYNC_STORAGE_KEYS[collection], items);
    this.replica[collection] = items;
    this.publishState();
  }

  findReplicatedTrip(tripId: string): VersionedTrip | undefined {
    return this.getReplica("trips").find(({ trip }) => trip.id === tripId);
  }

  replicateTrip(received: VersionedTrip): void {
    const otherTrips = this.getReplica("trips").filter(({ trip }) => trip.id !== received.trip.id);
    this.setReplica("trips", [received, ...otherTrips]);
  }

  setLoadError(collection: Collection, error: Error | undefined): void {
    if (this.loadErrors[collection] === error) return;
    this.loadErrors = { ...this.loadErrors, [collection]: error };
    this.publishState();
  }

  private persistValue(key: string, value: unknown): void {
    if (this.isWritable) writeJson(this.storage, key, value);
  }

  private publishState(): void {
    this.state = projectState(this.replica, this.queue, this.loadErrors);
    this.revision$.set((revision) => revision + 1);
  }
}

function projectState(
  replica: Partial<Replica>,
  queue: SyncQueue,
  loadErrors: LoadErrors,
): SyncState {
  function getLoadStatus(collection: Collection): LoadStatus {
    if (replica[collection]) return "loaded";
    return loadErrors[collection] ? "failed" : "loading";
  }

  const favourites = projectFavourites(replica.favourites ?? [], queue);
  const pendingIds = new Set(queue.mutations.map(getTargetId));
  return {
    trips: projectTrips(replica.trips ?? [], queue),
    favourites,
    favouriteIds: new Set(favourites.map(({ id }) => id)),
    draftIds: new Set(queue.drafts.map(({ id }) => id)),
    pendingIds,
    pendingMutationCount: pendingIds.size,
    notices: queue.notices,
    loadStatus: { trips: getLoadStatus("trips"), favourites: getLoadStatus("favourites") },
    loadErrors,
  };
}

function isValidQueue({ mutations, drafts, notices }: SyncQueue): boolean {
  return [...mutations, ...drafts, ...notices].every(hasId);
}

function hasId({ id }: { id: string }): boolean {
  return typeof id === "string";
}
