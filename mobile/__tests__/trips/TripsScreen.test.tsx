import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";

import { pressButton } from "../support/interactions";
import { createStops, summarizeTrips } from "../sync/FakeDevice";
import { getStopLabels, setUpTrips } from "./renderTrips";

async function chooseOption(option: string) {
  const context = await setUpTrips(createStops("A", "B"));
  await context.renderRoute("Trips");
  await pressButton("Options for Alps");
  await pressButton(option);
  return context;
}

async function submitName(name: string) {
  await fireEventAsync.changeText(screen.getByLabelText("Trip name"), name);
  await pressButton("Save");
}

async function importFile(text: string) {
  const { device, renderRoute } = await setUpTrips();
  device.sharing.pickedDocument = {
    name: "Coast.gpx",
    byteCount: text.length,
    readText: async () => text,
  };
  await renderRoute("Trips");
  await screen.findByText("No trips yet");
  await pressButton("Import GPX");
}

test("a duplicate is saved under a copy's name", async () => {
  const { trips } = await chooseOption("Duplicate");

  await waitFor(() =>
    expect(summarizeTrips(trips.listTrips())).toEqual(["Alps (copy): A B", "Alps: A B"]),
  );
});

test("a trip is deleted after a confirmation", async () => {
  const { trips } = await chooseOption("Delete trip");

  await pressButton("Delete");

  expect(screen.getByText("No trips yet")).toBeOnTheScreen();
  await waitFor(() => expect(trips.listTrips()).toEqual([]));
});

test("an offline rename shows at once", async () => {
  const { server } = await chooseOption("Rename");
  server.mode = "unreachable";

  await submitName(" Dolomites ");

  expect(screen.getByText("Dolomites")).toBeOnTheScreen();
});

test("an offline rename counts as a pending change", async () => {
  const { server } = await chooseOption("Rename");
  server.mode = "unreachable";

  await submitName("Dolomites");

  expect(await screen.findByText("1 change waiting to sync")).toBeOnTheScreen();
});

test("a conflict's notice leads to the copy", async () => {
  const { server, trips, saveOnServer } = await chooseOption("Rename");
  server.addRoute<Schemas["TripInput"]>("PUT /trips/:id", ({ params, body }) => {
    // Another device saves first.
    if (body.version === 1) saveOnServer(createStops("A", "B", "C"), 1);
    return trips.saveTrip(params.id, body);
  });
  await submitName("Dolomites");
  await screen.findByText("Both versions kept");

  await pressButton("Open the copy");

  expect(await screen.findByRole("heading", { name: "Dolomites (copy)" })).toBeOnTheScreen();
});

test("a long GPX track opens as a trip of 25 stops with a notice", async () => {
  const points = Array.from(
    { length: 40 },
    (_, index) => `<trkpt lat="4${index % 2}" lon="${index}"/>`,
  );

  await importFile(`<gpx><trk><trkseg>${points.join("")}</trkseg></trk></gpx>`);

  expect(await screen.findByText(/The file has 40 points/)).toBeOnTheScreen();
  expect(getStopLabels()).toHaveLength(25);
});

test("a file that is not GPX gets a message that says so", async () => {
  await importFile("<kml/>");

  expect(await screen.findByText(/This isn't a GPX file/)).toBeOnTheScreen();
});
