import { buildPlace } from "@dev/stubServer/placeRoutes";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import { Button } from "@/components/ui/Button";
import { useAddToTrip } from "@/hooks/useAddToTrip";

import { pressButton } from "../support/interactions";
import { createStops } from "../sync/FakeDevice";
import { getStopLabels, setUpTrips } from "./renderTrips";

async function openEditor(...labels: string[]) {
  const context = await setUpTrips(createStops(...labels));
  await context.renderRoute("TripEditor");
  await screen.findByTestId("map-line");
  return context;
}

test("a removed stop leaves the list", async () => {
  await openEditor("A", "B", "C");
  await pressButton("Stop 2: B");

  await pressButton("Remove stop");

  expect(getStopLabels()).toEqual(["A", "C"]);
});

test("a removed stop returns to its index on Undo", async () => {
  await openEditor("A", "B", "C");
  await pressButton("Stop 2: B");
  await pressButton("Remove stop");

  await pressButton("Undo");

  expect(getStopLabels()).toEqual(["A", "B", "C"]);
});

test("the last two stops cannot be removed", async () => {
  await openEditor("A", "B");

  await pressButton("Stop 1: A");

  expect(screen.getByText("Replace stop")).toBeOnTheScreen();
  expect(screen.queryByText("Remove stop")).toBeNull();
});

test("one of the last two stops can be replaced", async () => {
  const { places, favouriteIds, renderRoute } = await setUpTrips(createStops("A", "B"));
  places.push(buildPlace({ name: "Lakeside" }));
  favouriteIds.add(places[0].id);
  await renderRoute("TripEditor");
  await pressButton("Stop 1: A");

  await pressButton("Replace stop");
  await pressButton(/Lakeside/);

  expect(getStopLabels()).toEqual(["Lakeside", "B"]);
});

test("a screen reader's Move down reorders the stops", async () => {
  await openEditor("A", "B", "C");

  await fireEventAsync(screen.getByLabelText("Stop 1: A"), "accessibilityAction", {
    nativeEvent: { actionName: "Move down" },
  });

  expect(getStopLabels()).toEqual(["B", "A", "C"]);
});

test("a confirmed map tap adds a stop named after the nearest town", async () => {
  const { server, trips, tripId } = await openEditor("A", "B");
  server.addRoute("GET /geocode/reverse", () => ({ kind: "town", label: "Chur", lat: 47, lon: 9 }));

  await fireEventAsync(screen.getByTestId("map"), "press", { lat: 46.8, lon: 9.5 });
  await screen.findByText("Chur");
  await pressButton("Add");

  const expected = { order: 2, label: "Chur", lat: 46.8, lon: 9.5, refType: "pin" };
  await waitFor(() => expect(trips.getTrip(tripId).stops[2]).toEqual(expected));
});

test("a place along the route is inserted between the stops that it lies between", async () => {
  const { places } = await openEditor("A", "B", "C");
  places.push(
    buildPlace({ name: "Meadow", lat: 33.2, lon: 9.05 }),
    buildPlace({ name: "Too far", lat: 33.2, lon: 9.2 }),
  );
  await pressButton(/Sleep along the route/);
  await screen.findByText("1 place, in driving order");

  await pressButton("Add Meadow to the trip");

  expect(getStopLabels()).toEqual(["A", "B", "Meadow", "C"]);
});

describe("Add to trip", () => {
  function AddToTripButton() {
    const addToTrip = useAddToTrip();
    return <Button label="Add to trip" onPress={() => addToTrip(createStops("Zell")[0])} />;
  }

  async function chooseTrip(labels: string[], choice: string) {
    const { renderRoute } = await setUpTrips(createStops(...labels));
    await renderRoute("TripEditor", <AddToTripButton />);
    await screen.findByTestId("map-line");
    await pressButton("Add to trip");
    await pressButton(choice);
  }

  test("appends the stop to the chosen trip", async () => {
    await chooseTrip(["A", "B"], "Alps");

    expect(getStopLabels()).toEqual(["A", "B", "Zell"]);
  });

  test("starts a new trip as a draft", async () => {
    await chooseTrip(["A", "B"], "New trip");

    expect(screen.getByText("1 stop · Only on this device")).toBeOnTheScreen();
  });

  test("refuses a 26th stop", async () => {
    await chooseTrip([..."ABCDEFGHIJKLMNOPQRSTUVWXY"], "Alps");

    expect(screen.getByText(/A trip can have at most 25 stops/)).toBeOnTheScreen();
    expect(screen.getByText("25 stops")).toBeOnTheScreen();
  });
});
