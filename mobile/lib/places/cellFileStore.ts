import type { ApiClient } from "@/lib/api/client";
import { listPlaces } from "@/lib/api/places";
import { type CellRange, containsRange, getRangeBounds } from "@/lib/geo/grid";
import type { FileService } from "@/lib/services";
import { type KeyValueStorage, readJsonArray, writeJson } from "@/lib/storage";

import { splitIntoCells, summarizePlaces } from "./cells";
import type { PlaceCluster, PlaceSummary } from "./types";

/** The places of one API response. */
export interface CellBatch {
  range: CellRange;
  etag?: string;
  fetchedAt: number;
  places: PlaceSummary[];
}

/** The index entry of a stored `CellBatch`. */
export interface CellFile extends Omit<CellBatch, "places"> {
  path: string;
  byteCount: number;
  /** One for each cell with places, so that a zoomed-out offline map reads no file. */
  clusters: PlaceCluster[];
}

export interface CellFileStoreOptions {
  api: ApiClient;
  files: FileService;
  storage: KeyValueStorage;
  directory: string;
  /** Whether the files hold each place in full, as a `Place`. */
  hasDetails: boolean;
}

/** A directory of grid cells with its index: the map's cache, or one offline region. */
export class CellFileStore {
  entries: readonly CellFile[];
  private readonly indexKey: string;
  private isClosed = false;

  constructor(private readonly options: CellFileStoreOptions) {
    this.indexKey = `cellFiles.v1:${options.directory}`;
    this.entries =
      readJsonArray<CellFile>(
        options.storage,
        this.indexKey,
        ({ range, clusters }) => Array.isArray(range) && Array.isArray(clusters),
      ) ?? [];
  }

  /** Resolves to `null`, and drops the entry, if its file is missing or corrupt. */
  async readBatch(entry: CellFile): Promise<CellBatch | null> {
    try {
      const text = await this.options.files.readText(entry.path);
      const { range, etag, fetchedAt } = entry;
      return { range, etag, fetchedAt, places: JSON.parse(text ?? "") as PlaceSummary[] };
    } catch {
      await this.removeEntries((other) => other.path === entry.path);
      return null;
    }
  }

  /** Requests `range`, conditionally if exactly that range is stored. */
  async fetchBatch(range: CellRange, signal?: AbortSignal): Promise<CellBatch> {
    const { api, hasDetails } = this.options;
    const entry = this.findEntry(range);
    // The time of the request orders two responses correctly if the older one arrives last.
    const fetchedAt = Date.now();
    const result = await listPlaces(api, {
      bounds: getRangeBounds(range),
      hasDetails,
      etag: entry?.etag,
      signal,
    });
    if (result) return { ...result, range, fetchedAt };
    if (!entry) throw new Error(`status 304 for range ${range.join()} without If-None-Match`);
    const stored = await this.readBatch(entry);
    return stored ? { ...stored, fetchedAt } : this.fetchBatch(range, signal);
  }

  /** Replaces the files that `batch` covers, but only once its own file is written. */
  async saveBatch({ range, etag, fetchedAt, places }: CellBatch): Promise<void> {
    if (this.isClosed) return;
    const unchanged = this.findEntry(range);
    if (etag && unchanged?.etag === etag) {
      this.setEntries([
        ...this.entries.filter((other) => other !== unchanged),
        { ...unchanged, fetchedAt },
      ]);
      return;
    }
    const path = `${this.options.directory}/${range.join("_")}-${fetchedAt}.json`;
    const text = JSON.stringify(places);
    await this.writeFile(path, text);
    if (this.isClosed) return this.options.files.removePath(path);
    const clusters = splitIntoCells(places, range, fetchedAt)
      .filter((cell) => cell.places.length > 0)
      .map((cell) => summarizePlaces(cell.places));
    const entry = { range, etag, fetchedAt, path, byteCount: text.length, clusters };
    this.setEntries([...this.entries.filter((other) => other.path !== path), entry]);
    await this.removeEntries(
      (other) =>
        other !== entry && other.fetchedAt <= fetchedAt && containsRange(range, other.range),
    );
  }

  async removeEntries(isRemoved: (entry: CellFile) => boolean): Promise<void> {
    const removed = this.entries.filter(isRemoved);
    if (removed.length === 0) return;
    this.setEntries(this.entries.filter((entry) => !removed.includes(entry)));
    await Promise.all(removed.map((entry) => this.options.files.removePath(entry.path)));
  }

  /** Stops all writes, so that a late response stores nothing after a sign-out. */
  close(): void {
    this.isClosed = true;
  }

  async destroy(): Promise<void> {
    this.close();
    this.options.storage.remove(this.indexKey);
    await this.options.files.removePath(this.options.directory);
  }

  /** A partly written file is not in the index, so no eviction would ever remove it. */
  private async writeFile(path: string, text: string): Promise<void> {
    const { files } = this.options;
    try {
      await files.writeText(path, text);
    } catch (error) {
      await files.removePath(path);
      throw error;
    }
  }

  private findEntry(range: CellRange): CellFile | undefined {
    return this.entries.find((entry) => entry.range.join() === range.join());
  }

  private setEntries(entries: CellFile[]): void {
    this.entries = entries;
    if (!this.isClosed) writeJson(this.options.storage, this.indexKey, entries);
  }
}
