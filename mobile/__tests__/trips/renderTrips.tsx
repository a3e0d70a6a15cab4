import { randomUUID } from "node:crypto";

import { FakeMapView } from "@dev/map/FakeMapView";
import { addPlaceRoutes } from "@dev/stubServer/placeRoutes";
import { addSyncRoutes } from "@dev/stubServer/syncRoutes";
import { screen } from "@testing-library/react-native";
import type { ReactNode } from "react";

import { SyncNotices } from "@/components/sync/SyncNotices";
import type { Schemas } from "@/lib/api/types";
import { type Route, type Stop, toTripInput } from "@/lib/trips/trip";
import { tripsRoutes } from "@/screens/trips/routes";

import { createDevice } from "../support/createDevice";
import { renderNavigator, RouteStack } from "../support/renderScreen";
import { startStubServer } from "../support/stubServer";

/** Returns a route of 100 km and one hour a leg. */
export function createRoute(stops: Schemas["Position"][], isEstimate = false): Route {
  const legs = stops
    .slice(1)
    .map((_, index) => ({ distanceM: 100_000, durationS: 3600, isEstimate, endIndex: index + 1 }));
  const geometry = stops.map(({ lat, lon }) => [lon, lat]);
  return {
    distanceM: legs.length * 100_000,
    durationS: legs.length * 3600,
    isEstimate,
    legs,
    geometry,
  };
}

/** Prepares a signed-in device. With `stops`, its account has the trip "Alps". */
export async function setUpTrips(stops?: Stop[], route?: Route) {
  const server = await startStubServer();
  const places: Schemas["Place"][] = [];
  const tables = addSyncRoutes(server, (id) => places.find((place) => place.id === id));
  addPlaceRoutes(server, places);
  server.addRoute<Schemas["RouteRequest"]>("POST /route", ({ body }) => createRoute(body.stops));
  const device = createDevice(
    server,
    server.accounts.addAccount({ vehicleDimensions: { heightM: 3.2 } }),
  );
  device.MapView = FakeMapView;

  const tripId = randomUUID();
  function saveOnServer(savedStops: Stop[], version: number, savedRoute?: Route) {
    const trip = { id: tripId, name: "Alps", stops: savedStops, route: savedRoute, updatedAt: "" };
    tables.trips.saveTrip(tripId, toTripInput(trip, version, randomUUID()));
  }
  if (stops) saveOnServer(stops, 0, route);

  function renderRoute(name: "Trips" | "TripEditor", sibling?: ReactNode) {
    return renderNavigator(
      <>
        <RouteStack routes={tripsRoutes} />
        <SyncNotices />
        {sibling}
      </>,
      [{ name, params: { tripId } }],
      device,
    );
  }

  return { server, device, places, ...tables, tripId, saveOnServer, renderRoute };
}

/** Returns the labels of the editor's stops, in order. */
export function getStopLabels() {
  return screen
    .getAllByLabelText(/^Stop \d+:/)
    .map(({ props }) => props.accessibilityLabel.split(": ")[1]);
}
