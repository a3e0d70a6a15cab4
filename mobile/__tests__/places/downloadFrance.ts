import { buildPlace } from "@dev/stubServer/placeRoutes";

import { defineCountryRegion } from "@/lib/places/regions";

import { createPlacesDevice } from "./createPlacesDevice";

export const france = defineCountryRegion("FR");
export const annecy = buildPlace({
  name: "Annecy",
  lat: 45.9,
  lon: 6.1,
  description: "By the lake",
});
export const brest = buildPlace({ name: "Brest", lat: 48.4, lon: -4.5, type: "park" });
export const porto = buildPlace({ name: "Porto", lat: 41.1, lon: -8.6, country: "PT" });

export async function downloadFrance() {
  const places = [annecy, brest, porto];
  const device = await createPlacesDevice(places);
  const { offlineRegions } = device.startApp();
  await offlineRegions.downloadRegion(france);
  return { ...device, places, offlineRegions };
}
