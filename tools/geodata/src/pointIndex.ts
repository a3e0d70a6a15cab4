import CheapRuler from "cheap-ruler";
import Flatbush from "flatbush";
import type { Position } from "geojson";

export function measureDistanceKm([fromLon, fromLat]: Position, [toLon, toLat]: Position): number {
  return new CheapRuler((fromLat + toLat) / 2).distance([fromLon, fromLat], [toLon, toLat]);
}

export interface Neighbor<T> {
  item: T;
  distanceKm: number;
}

/** A static spatial index for radius queries. */
export class PointIndex<T extends { position: Position }> {
  private readonly tree: Flatbush;

  constructor(private readonly items: T[]) {
    this.tree = new Flatbush(items.length);
    for (const { position } of items) {
      this.tree.add(position[0], position[1]);
    }
    this.tree.finish();
  }

  /** Returns the items within `radiusKm` of `center` that satisfy `predicate`, nearest first. */
  findNeighbors(
    center: Position,
    radiusKm: number,
    predicate: (item: T) => boolean,
  ): Neighbor<T>[] {
    const [lon, lat] = center;
    const bounds = new CheapRuler(lat).bufferPoint([lon, lat], radiusKm);
    return this.tree
      .search(...bounds, (index) => predicate(this.items[index]))
      .map((index) => this.items[index])
      .map((item) => ({ item, distanceKm: measureDistanceKm(center, item.position) }))
      .filter(({ distanceKm }) => distanceKm <= radiusKm)
      .sort((first, second) => first.distanceKm - second.distanceKm);
  }
}
