import { screen } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";
import type { Place } from "@/lib/places/types";

import { pressButton } from "../support/interactions";
import { buildPlaceAt, setUpPlaces } from "./renderPlaces";

export const MEMBER_ID = "00000000-0000-4000-8000-000000000001";

export async function openPlace(
  fields: Partial<Place>,
  accountFields?: Partial<Schemas["Account"]>,
) {
  const places = [buildPlaceAt(0, { name: "Lakeside", ...fields })];
  const context = await setUpPlaces(places, { id: MEMBER_ID, ...accountFields });
  await context.renderMap();
  await pressButton(/Lakeside/);
  await screen.findByText("Annecy, France");
  return { ...context, places, place: places[0] };
}
