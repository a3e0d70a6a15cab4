import { type Observable, observable } from "@legendapp/state";

import { listPlaceCells } from "@/lib/api/places";
import { type CellRange, coverCells } from "@/lib/geo/grid";
import { CellFileStore } from "@/lib/places/cellFileStore";
import { REGION_FILE_SPAN, type RegionDefinition } from "@/lib/places/regions";
import { listStoredClusters } from "@/lib/places/storedCells";
import type { FileService } from "@/lib/services";
import { readJson, writeJson } from "@/lib/storage";

import type { AccountScope } from "./accountScope";

const STORAGE_KEY = "offlineRegions.v1";

export interface OfflineRegion {
  definition: RegionDefinition;
  /** The RFC 3339 time of the last complete download. */
  downloadedAt?: string;
  placeCount: number;
  byteCount: number;
  /** From 0 to 1 while a download runs. */
  progress?: number;
}

/** Downloads regions as cell files, which `PlaceCellCache` reads like its own. */
export class OfflineRegionManager {
  readonly regions$: Observable<Record<string, OfflineRegion>>;
  private readonly stores = new Map<string, CellFileStore>();
  private readonly downloads = new Map<string, AbortController>();

  constructor(
    private readonly scope: Pick<AccountScope, "api" | "storage" | "directory">,
    private readonly files: FileService,
  ) {
    this.regions$ = observable(readJson(scope.storage, STORAGE_KEY, isValidRegionMap) ?? {});
  }

  listStores = (): CellFileStore[] =>
    Object.keys(this.regions$.peek()).map((id) => this.openStore(id));

  /**
   * Downloads, resumes or updates a region; a file that is still current costs one 304. A failure
   * rejects and leaves every earlier file in use. A cancelled download resolves.
   */
  async downloadRegion(definition: RegionDefinition): Promise<void> {
    const { id } = definition;
    if (this.downloads.has(id)) return;
    const controller = new AbortController();
    const { signal } = controller;
    const store = this.openStore(id);
    this.downloads.set(id, controller);
    try {
      this.updateRegion(id, {
        definition: this.regions$.peek()[id]?.definition ?? definition,
        progress: 0,
      });
      const ranges = await this.listRanges(definition, signal);
      for (const [index, range] of ranges.entries()) {
        await store.saveBatch(await store.fetchBatch(range, signal));
        if (signal.aborted) return;
        this.updateRegion(id, { progress: (index + 1) / ranges.length });
      }
      const rangeKeys = ranges.map((range) => range.join());
      await store.removeEntries((entry) => !rangeKeys.includes(entry.range.join()));
      if (!signal.aborted)
        this.updateRegion(id, { definition, downloadedAt: new Date().toISOString() });
    } catch (error) {
      if (!signal.aborted) throw error;
    } finally {
      if (!signal.aborted) this.stopDownload(id);
    }
  }

  stopDownload(id: string): void {
    this.downloads.get(id)?.abort();
    if (this.downloads.delete(id)) this.updateRegion(id, { progress: undefined });
  }

  async removeRegion(id: string): Promise<void> {
    this.stopDownload(id);
    const store = this.openStore(id);
    this.stores.delete(id);
    this.regions$[id].delete();
    this.saveRegions();
    await store.destroy();
  }

  /** Stops every download and write. */
  close(): void {
    for (const id of [...this.downloads.keys()]) this.stopDownload(id);
    for (const store of this.stores.values()) store.close();
  }

  private async listRanges(
    definition: RegionDefinition,
    signal: AbortSignal,
  ): Promise<CellRange[]> {
    if (definition.kind === "trip") return definition.ranges;
    const { items } = await listPlaceCells(this.scope.api, definition.country, signal);
    return coverCells(items, REGION_FILE_SPAN);
  }

  private openStore(id: string): CellFileStore {
    const directory = `${this.scope.directory}/offline-regions/${id}`;
    const store =
      this.stores.get(id) ??
      new CellFileStore({ ...this.scope, files: this.files, directory, hasDetails: true });
    this.stores.set(id, store);
    return store;
  }

  private updateRegion(id: string, change: Partial<OfflineRegion>): void {
    const store = this.openStore(id);
    const clusters = listStoredClusters([store]);
    this.regions$[id].set({
      ...this.regions$.peek()[id],
      ...change,
      placeCount: clusters.reduce(
        (sum, { park, sleep, explore }) => sum + park + sleep + explore,
        0,
      ),
      byteCount: store.entries.reduce((sum, entry) => sum + entry.byteCount, 0),
    });
    this.saveRegions();
  }

  private saveRegions(): void {
    // No download survives a restart, so `progress` is not stored.
    const regions = Object.entries(this.regions$.peek()).map(([id, region]) => [
      id,
      { ...region, progress: undefined },
    ]);
    writeJson(this.scope.storage, STORAGE_KEY, Object.fromEntries(regions));
  }
}

function isValidRegionMap(regions: Record<string, OfflineRegion>): boolean {
  return (
    typeof regions === "object" &&
    Object.entries(regions).every(([id, { definition }]) => definition.id === id)
  );
}
