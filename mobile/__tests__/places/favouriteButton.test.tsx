import { buildPlace } from "@dev/stubServer/placeRoutes";
import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";
import { Profiler } from "react";

import { FavouriteButton } from "@/screens/places/FavouriteButton";

import { renderScreen } from "../support/renderScreen";
import { setUpPlaces } from "./renderPlaces";

test("a heart re-renders only its own button", async () => {
  const places = [buildPlace(), buildPlace()];
  const { device, favouriteIds } = await setUpPlaces(places);
  const renderedIds = new Set<string>();
  const buttons = places.map((place) => (
    <Profiler key={place.id} id={place.id} onRender={(id) => renderedIds.add(id)}>
      <FavouriteButton place={place} />
    </Profiler>
  ));
  await renderScreen(<>{buttons}</>, device);
  renderedIds.clear();

  await fireEventAsync.press(screen.getAllByLabelText("Add to favourites")[0]);

  await waitFor(() => expect(favouriteIds.size).toBe(1));
  expect([...renderedIds]).toEqual([places[0].id]);
});
