import type { Schemas } from "@/lib/api/types";
import { foldText } from "@/lib/format/text";
import { formatPosition, parsePosition, type Position } from "@/lib/geo/position";

import { sortByDistance } from "./nearby";
import { findStoredPlaces } from "./storedCells";
import type { CellFileStore } from "./cellFileStore";
import type { Place, PlaceSummary } from "./types";

const MAX_RESULT_COUNT = 20;

/** Matches decimal coordinates, the names of stored places and the towns of downloaded ones. */
export async function searchStoredLocations(
  stores: CellFileStore[],
  text: string,
  near: Position,
  signal?: AbortSignal,
): Promise<Schemas["Location"][]> {
  const position = parsePosition(text);
  if (position) return [{ ...position, kind: "coordinates", label: formatPosition(position) }];

  const foldedText = foldText(text);
  const predicate = ({ name, town = "" }: PlaceSummary & Partial<Place>): boolean =>
    foldText(`${name} ${town}`).includes(foldedText);
  const places = await findStoredPlaces(stores, {
    near,
    predicate,
    minCount: MAX_RESULT_COUNT,
    signal,
  });
  return sortByDistance(places, near)
    .slice(0, MAX_RESULT_COUNT)
    .map(({ place }) => convertToLocation(place));
}

export function convertToLocation({
  id,
  name,
  town,
  country,
  lat,
  lon,
}: PlaceSummary & Partial<Place>): Schemas["Location"] {
  return { kind: "place", label: name, area: town, country, lat, lon, refId: id };
}
