import { DEFAULT_POSITION } from "@dev/defaultPosition";
import { buildPlace } from "@dev/stubServer/placeRoutes";
import type { StubServer } from "@dev/stubServer/StubServer";
import { act, fireEventAsync, screen, waitFor, within } from "@testing-library/react-native";

import { pressButton } from "../support/interactions";
import { buildPlaceAt, panMap, setUpPlaces } from "./renderPlaces";

const lakeside = buildPlaceAt(3_000, { name: "Lakeside", maxHeightM: 2 });
const hilltop = buildPlaceAt(-12_000, { name: "Hilltop", type: "park" });
const viewpoints = Array.from({ length: 10 }, () =>
  buildPlaceAt(14_000, { name: "Viewpoint", type: "explore" }),
);
const harbour = buildPlace({ name: "Harbour", lat: 48.4, lon: -4.5, description: "Gulls at dawn" });
const places = [hilltop, lakeside, ...viewpoints, harbour];

async function openLoadedMap() {
  const context = await setUpPlaces(places);
  await context.renderMap();
  await screen.findByLabelText("sleep pin");
  return context;
}

/** Gives a request that the app has started the time to reach `server`. */
async function waitForRoundTrip(server: StubServer) {
  await act(() => fetch(`${server.url}/healthz`));
}

async function expectNearestPlace(text: RegExp) {
  await waitFor(() =>
    expect(within(screen.getByTestId("nearby-list")).getAllByRole("button")[0]).toHaveTextContent(
      text,
    ),
  );
}

test("requests the location permission", async () => {
  const { device, renderMap } = await setUpPlaces(places);

  await renderMap();

  await screen.findByLabelText("sleep pin");
  expect(device.location.permission).toBe("granted");
});

test("lists the nearest place first", async () => {
  const { renderMap } = await setUpPlaces(places);

  await renderMap();

  await expectNearestPlace(/Lakeside3\.0 km/);
});

test("needs one request for the first view", async () => {
  const { server, renderMap } = await setUpPlaces(places);

  await renderMap();
  await screen.findByLabelText("sleep pin");

  expect(server.listRequests("GET /places")).toHaveLength(1);
});

test("needs no request for a pan over loaded cells", async () => {
  const { server } = await openLoadedMap();

  await panMap({ lat: 45.88, lon: 6.13 }, 10);
  await waitForRoundTrip(server);

  expect(server.listRequests("GET /places")).toHaveLength(1);
});

test("needs no request for a filter", async () => {
  const { server } = await openLoadedMap();

  await fireEventAsync.press(screen.getByLabelText("Park"));
  await waitForRoundTrip(server);

  expect(server.listRequests("GET /places")).toHaveLength(1);
});

test("shows only the places of the chosen type", async () => {
  await openLoadedMap();

  await fireEventAsync.press(screen.getByLabelText("Park"));

  await expectNearestPlace(/Hilltop12\.0 km/);
  expect(screen.queryByLabelText("sleep pin")).toBeNull();
});

test("keeps places of unknown height in Fits my van", async () => {
  const { renderMap } = await setUpPlaces(places, { vehicleDimensions: { heightM: 2.85 } });
  await renderMap();
  await expectNearestPlace(/Lakeside/);

  await pressButton("Filters");
  await fireEventAsync.press(screen.getByRole("switch", { name: "Fits my van" }));
  await pressButton("Apply");

  await expectNearestPlace(/Hilltop/);
});

describe("without the location permission", () => {
  async function openMapWithoutPermission() {
    const { device, renderMap } = await setUpPlaces(places);
    device.location.promptAnswer = "denied";
    await renderMap();
    return device;
  }

  test("lists the places nearest to the centre of a zoomed-out map", async () => {
    await openMapWithoutPermission();

    await panMap({ lat: 49, lon: -9 }, 4);

    await expectNearestPlace(/Harbour/);
  });

  test("offers to allow location", async () => {
    await openMapWithoutPermission();

    expect(await screen.findByRole("button", { name: "Allow location" })).toBeOnTheScreen();
  });

  test("opens the settings from Centre on me", async () => {
    const device = await openMapWithoutPermission();
    await pressButton("Centre on me");

    await pressButton("Open settings");

    expect(device.links.settingsOpenCount).toBe(1);
  });

  test("uses the position on return from the settings that granted it", async () => {
    const device = await openMapWithoutPermission();
    await pressButton("Centre on me");
    await pressButton("Open settings");
    device.location.permission = "granted";

    await act(async () => device.appState.emit(true));

    await expectNearestPlace(/Lakeside3\.0 km/);
  });
});

test.each([
  ["services_off", "Location is turned off"],
  ["no_fix", "Your position wasn't found"],
] as const)("shows a specific message for status %s", async (status, title) => {
  const { device, renderMap } = await setUpPlaces(places);
  device.location.result = { status };
  await renderMap();

  await pressButton("Centre on me");

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test("shows counts when zoomed out", async () => {
  await openLoadedMap();

  await panMap(DEFAULT_POSITION, 7);

  expect(await screen.findByLabelText("cluster of 12")).toBeOnTheScreen();
});

test("zooms in on a tapped cluster", async () => {
  await openLoadedMap();
  await panMap(DEFAULT_POSITION, 7);

  await fireEventAsync.press(await screen.findByLabelText("cluster of 12"));

  expect(await screen.findByLabelText("cluster of 10")).toBeOnTheScreen();
});

test("saves a favourite from the selected pin", async () => {
  const { favouriteIds } = await openLoadedMap();
  await fireEventAsync.press(screen.getByLabelText("park pin"));

  await pressButton("Add to favourites");

  await waitFor(() => expect([...favouriteIds]).toEqual([hilltop.id]));
});

test("shows only favourites with the Favourites filter", async () => {
  const { favouriteIds, renderMap } = await setUpPlaces(places);
  favouriteIds.add(hilltop.id);
  await renderMap();
  await screen.findByLabelText("sleep pin");

  await pressButton("Favourites");

  await expectNearestPlace(/Hilltop/);
  expect(screen.queryByLabelText("sleep pin")).toBeNull();
});

test("offers Retry when places fail to load", async () => {
  const { server } = await openLoadedMap();
  server.failNextRequest("GET /places", 500);
  await panMap(harbour, 10);

  await pressButton("Places didn't load. Retry");

  expect(await screen.findByTestId(`map-marker-${harbour.id}`)).toBeOnTheScreen();
});

describe("after an offline restart with a downloaded country", () => {
  beforeEach(async () => {
    const { server, device, renderMap } = await setUpPlaces(places);
    await renderMap();
    await pressButton("Offline maps");
    await pressButton("Download a country");
    await fireEventAsync.press(screen.getByText("France"));
    await screen.findByText(/13 places.*Updated/s);
    await screen.unmountAsync();
    server.mode = "unreachable";
    device.network.emit(false);
    device.location.permission = "denied";
    await renderMap();
    await panMap({ lat: 48, lon: -4 }, 3);
  });

  test("shows its clusters", async () => {
    expect(await screen.findByLabelText("cluster of 12")).toBeOnTheScreen();
  });

  test("lists its places in Nearby", async () => {
    await expectNearestPlace(/Harbour/);
  });

  test("opens a place's details", async () => {
    await pressButton(/Harbour/);

    expect(await screen.findByText("Gulls at dawn")).toBeOnTheScreen();
  });
});
