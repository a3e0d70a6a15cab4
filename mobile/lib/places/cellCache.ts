import {
  type Cell,
  type CellRange,
  containsCell,
  containsRange,
  coverCells,
  getCellKey,
  getRangeSpan,
  MAX_REQUEST_SPAN,
} from "@/lib/geo/grid";
import type { Unsubscribe } from "@/lib/services";

import type { CellBatch, CellFileStore } from "./cellFileStore";
import { splitIntoCells } from "./cells";
import { findNewestFile } from "./storedCells";
import type { LoadedCells } from "./types";

/** Panning revalidates a cell of this age. Older data is still shown, however old. */
const CELL_MAX_AGE_MS = 24 * 60 * 60 * 1000;
export const MAX_CACHE_FILE_COUNT = 200;
const MAX_CACHE_BYTE_COUNT = 20_000_000;
/** Places and cells held in memory; twice the largest country. */
const MAX_LOADED_ITEM_COUNT = 120_000;

/**
 * Holds the grid cells that pins, filters, Nearby and the corridor search work on. A cell comes
 * from the newest file that covers it, be that cached or part of an offline region, else from the API.
 */
export class PlaceCellCache {
  private cells: LoadedCells = new Map();
  private readonly listeners = new Set<() => void>();
  private readonly requests = new Map<CellRange, Promise<void>>();

  constructor(
    private readonly cacheStore: CellFileStore,
    private readonly getRegionStores: () => CellFileStore[],
    private readonly isOnline: () => boolean,
  ) {}

  getCells = (): LoadedCells => this.cells;

  subscribe = (listener: () => void): Unsubscribe => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /**
   * Resolves to whether all of `cells` are loaded, and never rejects. Cells older than `maxAgeMs`
   * count as loaded and are revalidated in the background.
   */
  async loadCells(cells: readonly Cell[], maxAgeMs = CELL_MAX_AGE_MS): Promise<boolean> {
    const isLoaded = (cell: Cell): boolean => this.cells.has(getCellKey(cell));
    const isStale = (cell: Cell): boolean => Date.now() - this.getFetchedAt(cell) >= maxAgeMs;

    await this.readStoredCells(cells);
    if (this.isOnline()) {
      const staleCells = cells.filter((cell) => isStale(cell) && !this.findRequest(cell));
      for (const range of coverCells(staleCells, MAX_REQUEST_SPAN)) this.startRequest(range);
    }
    await Promise.all(
      cells.filter((cell) => !isLoaded(cell)).flatMap((cell) => this.findRequest(cell) ?? []),
    );
    return cells.every(isLoaded);
  }

  /** Revalidates `cells` after a write, which a request that is already in flight may have missed. */
  async refreshCells(cells: readonly Cell[]): Promise<void> {
    await Promise.all(cells.flatMap((cell) => this.findRequest(cell) ?? []));
    await this.loadCells(cells, 0);
  }

  listStores(): CellFileStore[] {
    return [this.cacheStore, ...this.getRegionStores()];
  }

  private getFetchedAt(cell: Cell): number {
    return this.cells.get(getCellKey(cell))?.fetchedAt ?? -Infinity;
  }

  private async readStoredCells(cells: readonly Cell[]): Promise<void> {
    for (const cell of cells) {
      let file = findNewestFile(this.listStores(), cell);
      // An unreadable file leaves the index, so the next iteration finds an older one.
      while (file && file.entry.fetchedAt > this.getFetchedAt(cell)) {
        const batch = await file.store.readBatch(file.entry).catch(() => null);
        if (batch) this.addBatch(batch);
        file = batch ? undefined : findNewestFile(this.listStores(), cell);
      }
    }
  }

  private findRequest(cell: Cell): Promise<void> | undefined {
    return [...this.requests].find(([range]) => containsCell(range, cell))?.[1];
  }

  private startRequest(staleRange: CellRange): void {
    // An ETag belongs to a whole response, so a stored range that contains the cells is repeated.
    const [storedRange] = this.cacheStore.entries
      .map((entry) => entry.range)
      .filter((range) => containsRange(range, staleRange))
      .sort((a, b) => getRangeSpan(a) - getRangeSpan(b));
    const range = storedRange ?? staleRange;
    if (this.requests.has(range)) return;
    const request = this.cacheStore
      .fetchBatch(range)
      .then((batch) => this.cacheBatch(batch))
      // A failed request leaves its cells unloaded, which `loadCells` reports.
      .catch(() => undefined)
      .finally(() => this.requests.delete(range));
    this.requests.set(range, request);
  }

  private async cacheBatch(batch: CellBatch): Promise<void> {
    this.addBatch(batch);
    await this.cacheStore.saveBatch(batch);
    let byteCount = 0;
    const keptEntries = this.cacheStore.entries
      .slice(-MAX_CACHE_FILE_COUNT)
      .reverse()
      .filter((entry) => (byteCount += entry.byteCount) <= MAX_CACHE_BYTE_COUNT);
    await this.cacheStore.removeEntries((entry) => !keptEntries.includes(entry));
  }

  private addBatch({ places, range, fetchedAt }: CellBatch): void {
    const cells = new Map(this.cells);
    for (const cell of splitIntoCells(places, range, fetchedAt)) {
      if (fetchedAt < this.getFetchedAt(cell)) continue;
      // Deleting first moves the cell to the end of the eviction order.
      cells.delete(getCellKey(cell));
      cells.set(getCellKey(cell), cell);
    }
    let itemCount = [...cells.values()].reduce((sum, cell) => sum + cell.places.length + 1, 0);
    for (const [key, cell] of cells) {
      if (itemCount <= MAX_LOADED_ITEM_COUNT) break;
      cells.delete(key);
      itemCount -= cell.places.length + 1;
    }
    this.cells = cells;
    this.listeners.forEach((listener) => listener());
  }
}
