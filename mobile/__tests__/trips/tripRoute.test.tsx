import { useIsFetching } from "@tanstack/react-query";
import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { Text } from "react-native";

import type { Schemas } from "@/lib/api/types";

import { pressButton } from "../support/interactions";
import { createStops } from "../sync/FakeDevice";
import { createRoute, setUpTrips } from "./renderTrips";

const STOPS = createStops("A", "B", "C", "D");

/** The editor shows no change when routing fails for a saved route, so a test waits for this text. */
function RouteFetchStatus() {
  const fetchCount = useIsFetching({ queryKey: ["route"] });
  return <Text>Route query: {fetchCount > 0 ? "fetching" : "idle"}</Text>;
}

test("the computed route is shown with its legs", async () => {
  const { renderRoute } = await setUpTrips(STOPS);

  await renderRoute("TripEditor");

  expect(await screen.findByText("300 km · 3 h")).toBeOnTheScreen();
  expect(screen.getAllByText("100 km · 1 h")).toHaveLength(3);
});

test("the computed route is saved with the trip", async () => {
  const { trips, tripId, renderRoute } = await setUpTrips(STOPS);

  await renderRoute("TripEditor");

  await waitFor(() => expect(trips.getTrip(tripId)).toMatchObject(createRoute(STOPS)));
});

describe("after a trip edit", () => {
  afterEach(() => jest.useRealTimers());

  test.each([
    [0, 999],
    [1, 1_000],
  ])("%i route requests are sent within %i ms", async (expectedCount, elapsedMs) => {
    const { device, renderRoute } = await setUpTrips(STOPS);
    const fetchSpy = jest.spyOn(device, "fetch");
    await renderRoute("TripEditor");
    await screen.findByTestId("map-line");
    fetchSpy.mockClear();
    jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });

    await fireEventAsync(screen.getByLabelText("Stop 1: A"), "accessibilityAction", {
      nativeEvent: { actionName: "Move down" },
    });
    await act(() => jest.advanceTimersByTimeAsync(elapsedMs));

    const urls = fetchSpy.mock.calls.map(([request]) => (request as Request).url);
    expect(urls.filter((url) => url.endsWith("/route"))).toHaveLength(expectedCount);
  });
});

test("an estimate says that it ignores the van's size", async () => {
  const { server, renderRoute } = await setUpTrips(STOPS);
  server.addRoute("POST /route", () => createRoute(STOPS, true));

  await renderRoute("TripEditor");

  expect(await screen.findByText("about 300 km · 3 h")).toBeOnTheScreen();
  expect(screen.getByText(/doesn't consider your van's size/)).toBeOnTheScreen();
});

test("a late response for older stops is neither shown nor saved", async () => {
  const { server, trips, tripId, renderRoute } = await setUpTrips(STOPS);
  const pendingResponses: (() => void)[] = [];
  server.addRoute<Schemas["RouteRequest"]>(
    "POST /route",
    ({ body }) =>
      new Promise((resolve) => pendingResponses.push(() => resolve(createRoute(body.stops)))),
  );
  await renderRoute("TripEditor");
  await waitFor(() => expect(pendingResponses).toHaveLength(1));
  await pressButton("Stop 4: D");
  await pressButton("Remove stop");
  await waitFor(() => expect(pendingResponses).toHaveLength(2));

  pendingResponses.reverse().forEach((sendResponse) => sendResponse());

  await waitFor(() => expect(trips.getTrip(tripId).distanceM).toBe(200_000));
  expect(screen.getByText("200 km · 2 h")).toBeOnTheScreen();
  const savedBodies = server.listRequests("PUT /trips/:id").map(({ body }) => body);
  expect(savedBodies).not.toContainEqual(expect.objectContaining({ distanceM: 300_000 }));
});

describe("after a routing failure", () => {
  beforeEach(async () => {
    const { server, renderRoute } = await setUpTrips(STOPS);
    server.failNextRequest("POST /route", 503, { code: "route_unavailable" });
    await renderRoute("TripEditor");
    await screen.findByText("Route unavailable");
  });

  test("the map shows straight segments", () => {
    expect(screen.getByTestId("map-dashed-line")).toBeOnTheScreen();
  });

  test("no distance is shown", () => {
    expect(screen.queryByText(/km ·/)).toBeNull();
  });

  test("Retry computes the route", async () => {
    await pressButton("Retry");

    expect(await screen.findByTestId("map-line")).toBeOnTheScreen();
  });
});

test("a saved route stays after a routing failure", async () => {
  const { server, renderRoute } = await setUpTrips(STOPS, createRoute(STOPS));
  server.failNextRequest("POST /route", 503, { code: "route_unavailable" });

  await renderRoute("TripEditor", <RouteFetchStatus />);
  await waitFor(() => expect(server.listRequests("POST /route")).toHaveLength(1));
  await screen.findByText("Route query: idle");

  expect(screen.getByText("300 km · 3 h")).toBeOnTheScreen();
});

test("a saved route is not said to avoid the van's restrictions", async () => {
  const { server, renderRoute } = await setUpTrips(STOPS, createRoute(STOPS));
  server.addRoute("POST /route", () => new Promise(() => {}));

  await renderRoute("TripEditor");

  expect(await screen.findByText(/^Saved route/)).toBeOnTheScreen();
  expect(screen.queryByText(/^Avoids known restrictions/)).toBeNull();
});

test("a recomputed route is said to avoid the van's restrictions", async () => {
  const { renderRoute } = await setUpTrips(STOPS, createRoute(STOPS));

  await renderRoute("TripEditor");

  expect(await screen.findByText(/^Avoids known restrictions/)).toBeOnTheScreen();
});

test("a saved route is withdrawn once the van no longer fits it", async () => {
  const { server, trips, tripId, renderRoute } = await setUpTrips(STOPS, createRoute(STOPS));
  server.failNextRequest("POST /route", 422, { code: "no_route_for_vehicle" });

  await renderRoute("TripEditor");

  expect(await screen.findByText("No route for your van's size")).toBeOnTheScreen();
  await waitFor(() => expect(trips.getTrip(tripId).geometry).toBeUndefined());
});

describe("an offline edit", () => {
  async function removeStopOffline() {
    const context = await setUpTrips(STOPS);
    await context.renderRoute("TripEditor");
    await waitFor(() => expect(context.trips.getTrip(context.tripId).version).toBe(2));
    await pressButton("Stop 4: D");
    context.server.mode = "unreachable";
    await pressButton("Remove stop");
    await screen.findByText("3 stops · Waiting to sync");
    return context;
  }

  test("leaves the trip without a route", async () => {
    await removeStopOffline();

    expect(await screen.findByText("Route unavailable")).toBeOnTheScreen();
  });

  test("reaches the server with its route when the connection returns", async () => {
    const { server, device, trips, tripId } = await removeStopOffline();
    await screen.findByText("Route unavailable");

    server.mode = "online";
    await act(async () => device.network.emit(true));

    await waitFor(() => expect(trips.getTrip(tripId).distanceM).toBe(200_000));
  });
});
