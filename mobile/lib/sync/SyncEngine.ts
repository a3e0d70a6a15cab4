import type { ApiClient } from "@/lib/api/client";
import type { KeyValueStorage } from "@/lib/storage";
import { getRouteKey } from "@/lib/trips/stops";
import {
  appendNameSuffix,
  MAX_STOP_COUNT,
  MAX_TRIP_NAME_LENGTH,
  MIN_STOP_COUNT,
  type Route,
  type Stop,
  toStop,
  type Trip,
  truncateToLine,
} from "@/lib/trips/trip";

import { toTripBase } from "./outcomes";
import {
  appendDraft,
  appendMutation,
  type FavouritePlace,
  findTripMutation,
  type Mutation,
  NEW_TRIP_BASE,
  removeNotice,
  removeUnsentChanges,
  type TripBase,
} from "./queue";
import { SyncScheduler } from "./SyncScheduler";
import { type Collection, type SyncState, SyncStore } from "./SyncStore";

export interface SyncEngineOptions {
  /** The client and the storage of one account. */
  api: ApiClient;
  storage: KeyValueStorage;
  createId: () => string;
  /** Returns the translated text that marks a trip's name as a copy. */
  getCopySuffix: () => string;
}

/** One account's favourites and trips. An edit applies at once and is sent when the API is reachable. */
export class SyncEngine {
  private readonly store: SyncStore;
  private readonly scheduler: SyncScheduler;

  constructor(private readonly options: SyncEngineOptions) {
    this.store = new SyncStore(options.storage);
    const copyTrip = (trip: Trip): Trip => this.copyTrip(trip);
    this.scheduler = new SyncScheduler({ api: options.api, store: this.store, copyTrip });
  }

  /** Starts the engine or reports a change of connectivity. Online, it synchronises everything. */
  setOnline(isOnline: boolean): Promise<void> {
    this.store.isWritable = true;
    this.scheduler.setEnabled(isOnline);
    return this.refresh("favourites", "trips");
  }

  /** Ends all requests and storage writes until the next `setOnline`. */
  stop(): void {
    this.store.isWritable = false;
    this.scheduler.setEnabled(false);
  }

  /** Sends the queue without waiting for a retry, then downloads `collections`. Never rejects. */
  async refresh(...collections: Collection[]): Promise<void> {
    const { scheduler } = this;
    scheduler.cancelRetry();
    await Promise.all([
      scheduler.pushQueue(),
      ...collections.map((name) => scheduler.pullReplica(name)),
    ]);
  }

  getState(): SyncState {
    return this.store.getState();
  }

  findTrip(tripId: string): Trip | undefined {
    return this.getState().trips.find(({ id }) => id === tripId);
  }

  setFavourite(place: FavouritePlace, isFavourite: boolean): void {
    const type = isFavourite ? "addFavourite" : "removeFavourite";
    this.enqueueMutation({ id: this.options.createId(), isSent: false, type, place });
  }

  /** Returns the id of the new trip. */
  createTrip(name: string, stops: Stop[]): string {
    const id = this.options.createId();
    this.saveTrip({ id, name, stops });
    return id;
  }

  /** Returns the id of the copy. */
  duplicateTrip(trip: Trip): string {
    const copy = this.copyTrip(trip);
    this.saveTrip(copy);
    return copy.id;
  }

  renameTrip(tripId: string, name: string): void {
    const trip = this.findTrip(tripId);
    if (trip) this.saveTrip({ ...trip, name });
  }

  /** Replaces the stops, and drops the route if it no longer matches them. */
  setStops(tripId: string, stops: Stop[]): void {
    const trip = this.findTrip(tripId);
    if (!trip) return;
    const route = getRouteKey(stops) === getRouteKey(trip.stops) ? trip.route : undefined;
    this.saveTrip({ ...trip, stops, route });
  }

  /** Stores `route`, unless the trip's stops have changed since it was requested for `stops`. */
  setRoute(tripId: string, stops: Stop[], route: Route | undefined): void {
    const trip = this.findTrip(tripId);
    if (trip && getRouteKey(trip.stops) === getRouteKey(stops)) this.saveTrip({ ...trip, route });
  }

  deleteTrip(tripId: string): void {
    const trip = this.findTrip(tripId);
    if (!trip) return;
    const base = this.findBase(trip.id) ?? NEW_TRIP_BASE;
    const remaining = removeUnsentChanges(this.store.getQueue(), trip.id);
    const mayExistOnServer = base.version > 0 || findTripMutation(remaining, trip.id) !== undefined;
    if (mayExistOnServer) {
      const id = this.options.createId();
      this.enqueueMutation({ id, isSent: false, type: "deleteTrip", trip, base });
    } else {
      this.store.updateQueue(() => remaining);
    }
  }

  dismissNotice(noticeId: string): void {
    this.store.updateQueue((queue) => removeNotice(queue, noticeId));
  }

  private saveTrip({ id, name, stops, route }: Omit<Trip, "updatedAt">): void {
    const base = this.findBase(id);
    if (stops.length > MAX_STOP_COUNT || (base && stops.length < MIN_STOP_COUNT)) {
      throw new RangeError(`Trip ${id} cannot have ${stops.length} stops`);
    }
    const trip = {
      id,
      name: truncateToLine(name, MAX_TRIP_NAME_LENGTH),
      stops: stops.map(toStop),
      route,
      updatedAt: new Date().toISOString(),
    };
    if (stops.length < MIN_STOP_COUNT) {
      this.store.updateQueue((queue) => appendDraft(queue, trip));
    } else {
      const header = { id: this.options.createId(), isSent: false };
      this.enqueueMutation({ ...header, type: "saveTrip", trip, base: base ?? NEW_TRIP_BASE });
    }
  }

  /** A queued mutation keeps its base: the member has not seen a version that was pulled since. */
  private findBase(tripId: string): TripBase | undefined {
    const confirmed = this.store.findReplicatedTrip(tripId);
    const queued = findTripMutation(this.store.getQueue(), tripId);
    return queued?.base ?? (confirmed && toTripBase(confirmed));
  }

  private copyTrip(trip: Trip): Trip {
    const { createId, getCopySuffix } = this.options;
    return { ...trip, id: createId(), name: appendNameSuffix(trip.name, getCopySuffix()) };
  }

  private enqueueMutation(mutation: Mutation): void {
    this.store.updateQueue((queue) => appendMutation(queue, mutation));
    void this.scheduler.pushQueue();
  }
}
