import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";

import { pressButton } from "../support/interactions";
import { createStops } from "../sync/FakeDevice";
import { createRoute, setUpTrips } from "./renderTrips";

const STOPS = createStops("A", "B", "C", "D");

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

  test("the route is requested only once the 1 s debounce has passed", async () => {
    const { device, renderRoute } = await setUpTrips(STOPS);
    const fetchSpy = jest.spyOn(device, "fetch");
    const countRouteRequests = () =>
      fetchSpy.mock.calls.filter(([request]) => (request as Request).url.endsWith("/route")).length;
    await renderRoute("TripEditor");
    await screen.findByTestId("map-line");
    fetchSpy.mockClear();
    jest.useFakeTimers({ doNotFake: ["nextTick", "queueMicrotask", "setImmediate"] });

    await fireEventAsync(screen.getByLabelText("Stop 1: A"), "accessibilityAction", {
      nativeEvent: { actionName: "Move down" },
    });

    await act(() => jest.advanceTimersByTimeAsync(999));
    expect(countRouteRequests()).toBe(0);
    await act(() => jest.advanceTimersByTimeAsync(1));
    expect(countRouteRequests()).toBe(1);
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

test("a routing failure shows straight segments without a distance, until Retry succeeds", async () => {
  const { server, renderRoute } = await setUpTrips(STOPS);
  server.failNextRequest("POST /route", 503, { code: "route_unavailable" });
  await renderRoute("TripEditor");
  await screen.findByText("Route unavailable");
  expect(screen.getByTestId("map-dashed-line")).toBeOnTheScreen();
  expect(screen.queryByText(/km ·/)).toBeNull();

  await pressButton("Retry");

  expect(await screen.findByTestId("map-line")).toBeOnTheScreen();
});

test("a saved route stays while routing fails", async () => {
  const { server, renderRoute } = await setUpTrips(STOPS, createRoute(STOPS));
  server.failNextRequest("POST /route", 503, { code: "route_unavailable" });

  await renderRoute("TripEditor");
  await waitFor(() => expect(server.listRequests("POST /route")).toHaveLength(1));

  expect(screen.getByText("300 km · 3 h")).toBeOnTheScreen();
});

test("only a route computed for the van's current size is said to avoid its restrictions", async () => {
  const { server, renderRoute } = await setUpTrips(STOPS, createRoute(STOPS));
  const pendingResponses: (() => void)[] = [];
  server.addRoute(
    "POST /route",
    () => new Promise((resolve) => pendingResponses.push(() => resolve(createRoute(STOPS)))),
  );
  await renderRoute("TripEditor");
  await waitFor(() => expect(pendingResponses).toHaveLength(1));
  expect(screen.getByText(/^Saved route/)).toBeOnTheScreen();

  pendingResponses[0]();

  expect(await screen.findByText(/^Avoids known restrictions/)).toBeOnTheScreen();
});

test("a saved route is withdrawn once the van no longer fits it", async () => {
  const { server, trips, tripId, renderRoute } = await setUpTrips(STOPS, createRoute(STOPS));
  server.failNextRequest("POST /route", 422, { code: "no_route_for_vehicle" });

  await renderRoute("TripEditor");

  expect(await screen.findByText("No route for your van's size")).toBeOnTheScreen();
  await waitFor(() => expect(trips.getTrip(tripId).geometry).toBeUndefined());
});

test("an offline edit is routed and synchronised when the connection returns", async () => {
  const { server, device, trips, tripId, renderRoute } = await setUpTrips(STOPS);
  await renderRoute("TripEditor");
  await waitFor(() => expect(trips.getTrip(tripId).version).toBe(2));
  await pressButton("Stop 4: D");
  server.mode = "unreachable";
  await pressButton("Remove stop");
  await screen.findByText("3 stops · Waiting to sync");
  expect(await screen.findByText("Route unavailable")).toBeOnTheScreen();

  server.mode = "online";
  await act(async () => device.network.emit(true));

  await waitFor(() => expect(trips.getTrip(tripId).distanceM).toBe(200_000));
});
