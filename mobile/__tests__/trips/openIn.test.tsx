import { screen } from "@testing-library/react-native";

import { pressButton } from "../support/interactions";
import { createStops } from "../sync/FakeDevice";
import { setUpTrips } from "./renderTrips";

async function openEditor(labels: string) {
  const { device, renderRoute } = await setUpTrips(createStops(...labels));
  await renderRoute("TripEditor");
  await screen.findByTestId("map-line");
  const openApp = jest.spyOn(device.links, "openUrl");
  return { device, openApp, openBrowser: jest.spyOn(device.links, "openWebPage") };
}

test("a missing map app falls back to the web link", async () => {
  const { openBrowser } = await openEditor("ABC");
  await pressButton("Open in…");

  await pressButton(/Google Maps/);

  expect(openBrowser).toHaveBeenCalledWith(
    expect.stringContaining("waypoints=33.000000%2C9.000000"),
  );
});

describe("a trip of 12 stops in Google Maps", () => {
  async function chooseGoogleMaps() {
    const { device, openApp } = await openEditor("ABCDEFGHIJKL");
    device.links.installedSchemes.push("comgooglemaps", "google.navigation");
    await pressButton("Open in…");
    await pressButton(/Google Maps/);
    return openApp;
  }

  test("names the dropped stops", async () => {
    await chooseGoogleMaps();

    expect(screen.getByText(/The last 2 stops are dropped/)).toBeOnTheScreen();
  });

  test("opens the dropped stops as a second part", async () => {
    const openApp = await chooseGoogleMaps();

    await pressButton(/Part 2: stops 10–12/);

    expect(openApp.mock.calls).toEqual([[expect.stringContaining("origin=37.000000%2C9.000000")]]);
  });
});

test("Navigate opens directions to one stop", async () => {
  const { device } = await openEditor("ABC");
  await pressButton("Navigate to B");

  await pressButton("Waze");

  expect(device.links.openedUrls).toEqual([
    "https://waze.com/ul?ll=33.000000%2C9.000000&navigate=yes",
  ]);
});
