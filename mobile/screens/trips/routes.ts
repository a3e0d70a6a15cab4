import type { AreaRoutes } from "@/navigation/types";

export type TripsParams = {
  Trips: undefined;
  TripEditor: { tripId: string };
};

export const tripsRoutes: AreaRoutes = {};
