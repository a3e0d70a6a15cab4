import { randomUUID } from "node:crypto";

import type { Schemas } from "@/lib/api/types";
import type { Bounds } from "@/lib/geo/bounds";
import { CELL_SIZE_DEG, getBlockRange, getCell } from "@/lib/geo/grid";
import { summarizePlaces } from "@/lib/places/cells";
import type { Place } from "@/lib/places/types";

import { StubProblem } from "./StubProblem";
import type { StubRequest, StubServer } from "./StubServer";

const CLUSTER_SPAN = 16;

export function buildPlace(fields: Partial<Place> = {}): Place {
  return {
    id: randomUUID(),
    name: "Lakeside aire",
    type: "sleep",
    lat: 45.9,
    lon: 6.13,
    amenities: [],
    reviewCount: 0,
    status: "approved",
    country: "FR",
    town: "Annecy",
    description: "",
    photoKeys: [],
    source: "member",
    latestReviews: [],
    ...fields,
  };
}

/** Serves `places`, which a test may change at any time. */
export function addPlaceRoutes(server: StubServer, places: Place[]): void {
  function listPlacesInBox(request: StubRequest): Place[] {
    const [minLon, minLat, maxLon, maxLat] = parseBounds(request);
    return places.filter(
      ({ lat, lon }) => lon >= minLon && lat >= minLat && lon < maxLon && lat < maxLat,
    );
  }

  server.addRoute("GET /places", (request) => {
    const [minLon, minLat, maxLon, maxLat] = parseBounds(request);
    if (maxLon - minLon > 2 || maxLat - minLat > 2) throw new StubProblem(400);
    const omittedDetails = {
      description: undefined,
      latestReviews: undefined,
      photoKeys: undefined,
      town: undefined,
    };
    return { items: listPlacesInBox(request).map((place) => ({ ...place, ...omittedDetails })) };
  });
  server.addRoute("GET /places/details", (request) => ({ items: listPlacesInBox(request) }));
  server.addRoute("GET /places/clusters", (request) => ({
    cellSizeDeg: CLUSTER_SPAN * CELL_SIZE_DEG,
    items: groupByBlock(listPlacesInBox(request), CLUSTER_SPAN).map(summarizePlaces),
  }));
  server.addRoute("GET /places/cells", ({ query }) => {
    const groups = groupByBlock(
      places.filter((place) => place.country === query.country),
      1,
    );
    return { items: groups.map((group) => ({ ...getCell(group[0]), placeCount: group.length })) };
  });
  server.addRoute("GET /places/:id", ({ params }): Schemas["Place"] => {
    const place = places.find(({ id }) => id === params.id);
    if (!place) throw new StubProblem(404);
    return place;
  });
}

function parseBounds({ query }: StubRequest): Bounds {
  return query.bbox.split(",").map(Number) as Bounds;
}

function groupByBlock(places: Place[], span: number): Place[][] {
  const groups: Record<string, Place[]> = {};
  for (const place of places) {
    const blockKey = getBlockRange(getCell(place), span).join();
    groups[blockKey] ??= [];
    groups[blockKey].push(place);
  }
  return Object.values(groups);
}
