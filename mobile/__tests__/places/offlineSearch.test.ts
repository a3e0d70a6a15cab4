import { searchStoredLocations } from "@/lib/places/locations";

import { createPlacesDevice, loadNamesAt } from "./createPlacesDevice";
import { annecy, brest, downloadFrance, france } from "./downloadFrance";

test.each([
  ["BRÈST", ["Brest"]],
  ["porto", []],
  ["37.00769, -8.94489", ["37.00769, -8.94489"]],
  ["137.0, 8.9", []],
])("an offline search for %s finds %j", async (text, expected) => {
  const { offlineRegions } = await downloadFrance();

  const locations = await searchStoredLocations(offlineRegions.listStores(), text, annecy);

  expect(locations.map(({ label }) => label)).toEqual(expected);
});

test("an offline search ignores a place that a newer file no longer has", async () => {
  const places = [annecy, brest];
  const { cellCache, offlineRegions } = (await createPlacesDevice(places)).startApp();
  await loadNamesAt(cellCache, brest);
  places[1] = { ...brest, name: "Harbour" };
  await offlineRegions.downloadRegion(france);

  expect(await searchStoredLocations(cellCache.listStores(), "brest", annecy)).toEqual([]);
});
