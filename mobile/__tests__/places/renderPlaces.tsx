import { DEFAULT_POSITION } from "@dev/defaultPosition";
import { FakeMapView } from "@dev/map/FakeMapView";
import { addPlaceRoutes, buildPlace } from "@dev/stubServer/placeRoutes";
import { addSyncRoutes } from "@dev/stubServer/syncRoutes";
import { fireEventAsync, screen } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";
import { METRES_PER_DEGREE, type Position } from "@/lib/geo/position";
import type { Place } from "@/lib/places/types";
import { MapScreen } from "@/screens/places/map/MapScreen";
import { placesRoutes } from "@/screens/places/routes";

import "../query/unrefQueryTimers";
import { createDevice } from "../support/createDevice";
import { renderScreen, RouteStack } from "../support/renderScreen";
import { startStubServer } from "../support/stubServer";

// The test renderer has no native views, and the Nearby sheet warns without its list's handle.
jest.mock("@gorhom/bottom-sheet/src/utilities/findNodeHandle", () => ({ findNodeHandle: () => 1 }));

/** Builds a place `distanceM` north of the fake device. */
export function buildPlaceAt(distanceM: number, fields: Partial<Place>) {
  return buildPlace({
    ...DEFAULT_POSITION,
    lat: DEFAULT_POSITION.lat + distanceM / METRES_PER_DEGREE,
    ...fields,
  });
}

/** Serves `places` to a member's device. `renderMap` opens the Map tab, with the area's routes. */
export async function setUpPlaces(places: Place[], accountFields?: Partial<Schemas["Account"]>) {
  const server = await startStubServer();
  addPlaceRoutes(server, places);
  const { favouriteIds } = addSyncRoutes(server, (id) => places.find((place) => place.id === id));
  const device = createDevice(server, server.accounts.addAccount(accountFields));
  const renderMap = () =>
    renderScreen(<RouteStack routes={{ Map: { component: MapScreen }, ...placesRoutes }} />, {
      ...device,
      MapView: FakeMapView,
    });
  return { server, device, favouriteIds, renderMap };
}

export function panMap(center: Position, zoom: number) {
  return fireEventAsync(screen.getByTestId("map"), "cameraChange", { center, zoom });
}
