import { randomUUID } from "node:crypto";
import { setImmediate as waitForEventLoop } from "node:timers/promises";

import { createApiClient } from "@/lib/api/client";
import type { KeyValueStorage } from "@/lib/storage";
import { SyncEngine } from "@/lib/sync/SyncEngine";
import type { Stop } from "@/lib/trips/trip";

import type { FakeSyncServer } from "./FakeSyncServer";

/** Decides what happens to a request. `forward` passes it to the server. */
export type Transport = (forward: () => Promise<Response>) => Promise<Response>;

export const deliverRequest: Transport = (forward) => forward();
export const dropRequest: Transport = () => Promise.reject(new TypeError("Network request failed"));
export const dropResponse: Transport = (forward) => forward().then(() => dropRequest(forward));

export function createStops(...labels: string[]): Stop[] {
  return labels.map((label) => ({ label, lat: label.charCodeAt(0) / 2, lon: 9, refType: "pin" }));
}

/** An installation of the app: a sync engine, its storage and its connection to the server. */
export class FakeDevice {
  sync: SyncEngine;
  transport = deliverRequest;
  /** The storage ignores further writes, as after a kill, once this reaches 0. */
  remainingWriteCount = Infinity;
  readonly storedValues = new Map<string, string>();
  /** "METHOD /path" of every request that the engine started. */
  readonly requests: string[] = [];

  constructor(private readonly server: FakeSyncServer) {
    this.sync = this.createEngine();
  }

  get state() {
    return this.sync.getState();
  }

  /** Kills the app and starts it again, offline. */
  restart() {
    this.sync.stop();
    this.remainingWriteCount = Infinity;
    this.sync = this.createEngine();
  }

  /** Connects through `transport`, synchronises once and disconnects. */
  async synchronize(transport = deliverRequest) {
    this.transport = transport;
    await this.sync.setOnline(true);
    await this.sync.setOnline(false);
  }

  /** Lets the engine run until it waits for a timer or a response. */
  async waitUntilIdle() {
    await waitForEventLoop();
  }

  private createEngine() {
    const storage: KeyValueStorage = {
      getString: (key) => this.storedValues.get(key),
      set: (key, value) =>
        void (this.remainingWriteCount-- > 0 && this.storedValues.set(key, value)),
      remove: (key) => void this.storedValues.delete(key),
      getAllKeys: () => [...this.storedValues.keys()],
      clearAll: () => this.storedValues.clear(),
    };
    const api = createApiClient({
      apiUrl: "https://api.test",
      fetch: (input) => {
        const request = input as Request;
        this.requests.push(`${request.method} ${new URL(request.url).pathname}`);
        return this.transport(() => this.server.handleRequest(request));
      },
    });
    return new SyncEngine({ api, storage, createId: randomUUID, getCopySuffix: () => "(copy)" });
  }
}

/** Returns "name: A B C" for each trip, sorted. */
export function summarizeTrips(trips: { name: string; stops: { label: string }[] }[]) {
  return trips
    .map(({ name, stops }) => `${name}: ${stops.map(({ label }) => label).join(" ")}`)
    .sort();
}
