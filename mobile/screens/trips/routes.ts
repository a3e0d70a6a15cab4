import type { GpxImportReport } from "@/lib/trips/gpxImport";
import type { AreaRoutes } from "@/navigation/types";

import { RouteCorridorScreen } from "./corridor/RouteCorridorScreen";
import { TripEditorScreen } from "./editor/TripEditorScreen";
import { TripsScreen } from "./list/TripsScreen";

export type TripsParams = {
  Trips: undefined;
  /** Without `tripId`, the first stop creates the trip. */
  TripEditor: { tripId?: string; importReport?: GpxImportReport };
  RouteCorridor: { tripId: string };
};

export const tripsRoutes: AreaRoutes<keyof TripsParams> = {
  Trips: { component: TripsScreen, path: "trips" },
  TripEditor: { component: TripEditorScreen, path: "trips/:tripId" },
  RouteCorridor: { component: RouteCorridorScreen },
};
