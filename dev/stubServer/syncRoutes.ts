import type { Schemas } from "@/lib/api/types";

import type { StubServer } from "./StubServer";
import { StubTrips } from "./StubTrips";

export interface SyncTables {
  trips: StubTrips;
  /** In the order of saving. */
  favouriteIds: Set<string>;
}

/** Adds the trip and favourite routes, for a single account. */
export function addSyncRoutes(
  server: Pick<StubServer, "addRoute">,
  findPlace: (id: string) => Schemas["PlaceSummary"] | undefined = () => undefined,
): SyncTables {
  const trips = new StubTrips();
  server.addRoute("GET /trips", () => ({ items: trips.listTrips(), nextCursor: null }));
  server.addRoute("GET /trips/:id", ({ params }) => trips.getTrip(params.id));
  server.addRoute<Schemas["TripInput"]>("PUT /trips/:id", ({ params, body }) =>
    trips.saveTrip(params.id, body),
  );
  server.addRoute("DELETE /trips/:id", ({ params, query }) =>
    trips.deleteTrip(params.id, Number(query.version)),
  );

  const favouriteIds = new Set<string>();
  server.addRoute("GET /favourites", () => ({
    items: [...favouriteIds].reverse().flatMap((id) => findPlace(id) ?? []),
    nextCursor: null,
  }));
  server.addRoute("PUT /favourites/:id", ({ params }) => void favouriteIds.add(params.id));
  server.addRoute("DELETE /favourites/:id", ({ params }) => void favouriteIds.delete(params.id));

  return { trips, favouriteIds };
}
