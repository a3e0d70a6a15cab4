import { type Bounds, clampNumber } from "./bounds";
import type { Position } from "./position";

export const CELL_SIZE_DEG = 0.25;
/** The API lists places in a box of at most 2° by 2°. */
export const MAX_REQUEST_SPAN = 8;

export interface Cell {
  column: number;
  row: number;
}

/** A rectangle of cells. The maximums are inclusive. */
export type CellRange = [minColumn: number, minRow: number, maxColumn: number, maxRow: number];

const COLUMN_COUNT = 360 / CELL_SIZE_DEG;
const ROW_COUNT = 180 / CELL_SIZE_DEG;

export function getCell({ lat, lon }: Position): Cell {
  return {
    column: clampNumber(Math.floor(lon / CELL_SIZE_DEG), -COLUMN_COUNT / 2, COLUMN_COUNT / 2 - 1),
    row: clampNumber(Math.floor(lat / CELL_SIZE_DEG), -ROW_COUNT / 2, ROW_COUNT / 2 - 1),
  };
}

export function getCellKey({ column, row }: Cell): number {
  return row * COLUMN_COUNT + column;
}

/** Returns the cells that `bounds` touches. */
export function getCellRange([minLon, minLat, maxLon, maxLat]: Bounds): CellRange {
  const first = getCell({ lat: minLat, lon: minLon });
  const last = getCell({ lat: maxLat, lon: maxLon });
  return [first.column, first.row, last.column, last.row];
}

export function getRangeBounds([minColumn, minRow, maxColumn, maxRow]: CellRange): Bounds {
  return [
    minColumn * CELL_SIZE_DEG,
    minRow * CELL_SIZE_DEG,
    (maxColumn + 1) * CELL_SIZE_DEG,
    (maxRow + 1) * CELL_SIZE_DEG,
  ];
}

/** Returns the number of cells along the longer side of `range`. */
export function getRangeSpan([minColumn, minRow, maxColumn, maxRow]: CellRange): number {
  return Math.max(maxColumn - minColumn, maxRow - minRow) + 1;
}

export function listCells([minColumn, minRow, maxColumn, maxRow]: CellRange): Cell[] {
  const cells: Cell[] = [];
  for (let row = minRow; row <= maxRow; row++) {
    for (let column = minColumn; column <= maxColumn; column++) cells.push({ column, row });
  }
  return cells;
}

export function containsCell(range: CellRange, { column, row }: Cell): boolean {
  return column >= range[0] && row >= range[1] && column <= range[2] && row <= range[3];
}

export function containsRange(outer: CellRange, inner: CellRange): boolean {
  return (
    inner[0] >= outer[0] && inner[1] >= outer[1] && inner[2] <= outer[2] && inner[3] <= outer[3]
  );
}

/** Returns the block of a coarser grid, `span` cells wide, that contains `cell`. */
export function getBlockRange({ column, row }: Cell, span: number): CellRange {
  const minColumn = Math.floor(column / span) * span;
  const minRow = Math.floor(row / span) * span;
  return [minColumn, minRow, minColumn + span - 1, minRow + span - 1];
}

/** Covers `cells` with disjoint ranges of at most `maxSpan` cells a side; with one if it fits. */
export function coverCells(cells: readonly Cell[], maxSpan: number): CellRange[] {
  if (cells.length === 0) return [];
  const enclosingRange = getEnclosingRange(cells);
  if (getRangeSpan(enclosingRange) <= maxSpan) return [enclosingRange];

  const cellsByBlock = new Map<string, Cell[]>();
  for (const cell of cells) {
    const blockKey = getBlockRange(cell, maxSpan).join();
    cellsByBlock.set(blockKey, [...(cellsByBlock.get(blockKey) ?? []), cell]);
  }
  return [...cellsByBlock.values()].map(getEnclosingRange);
}

function getEnclosingRange(cells: readonly Cell[]): CellRange {
  const columns = cells.map((cell) => cell.column);
  const rows = cells.map((cell) => cell.row);
  return [Math.min(...columns), Math.min(...rows), Math.max(...columns), Math.max(...rows)];
}
