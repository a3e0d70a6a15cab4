import type { Schemas } from "@/lib/api/types";
import { foldText } from "@/lib/format/text";
import type { Position } from "@/lib/geo/position";

import { sortByDistance } from "./nearby";
import type { LoadedCells, Place, PlaceSummary } from "./types";

const MAX_RESULT_COUNT = 20;

/** Matches the names of loaded places, and the towns of downloaded ones, nearest first. */
export function searchLoadedPlaces(
  cells: LoadedCells,
  text: string,
  near?: Position,
): Schemas["Location"][] {
  const foldedText = foldText(text);
  const matches = [...cells.values()].flatMap((cell) =>
    cell.places.filter(({ name, town = "" }: PlaceSummary & Partial<Place>) =>
      foldText(`${name} ${town}`).includes(foldedText),
    ),
  );
  const places = near ? sortByDistance(matches, near).map(({ place }) => place) : matches;
  return places.slice(0, MAX_RESULT_COUNT).map(convertToLocation);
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
