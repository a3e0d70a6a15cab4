import { screen, waitFor } from "@testing-library/react-native";

import { pressButton } from "../support/interactions";
import { buildPlaceAt, setUpPlaces } from "./renderPlaces";

test.each([
  [99, 1],
  [101, 0],
])("a position %d m from a place gets %d duplicate warnings", async (distanceM, warningCount) => {
  const { renderMap } = await setUpPlaces([buildPlaceAt(distanceM, { name: "Lakeside" })]);
  await renderMap();
  await screen.findByLabelText("sleep pin");
  await pressButton("Add place");

  await pressButton(/Choose the position/);
  await pressButton("Use my current position");
  await pressButton("Use this position");

  await waitFor(() => expect(screen.queryByText("Choose a position")).toBeNull());
  expect(screen.queryAllByText(/is \d+ m from here/)).toHaveLength(warningCount);
});
