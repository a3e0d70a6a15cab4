import { screen } from "@testing-library/react-native";

import { ClampedText } from "@/components/ui/ClampedText";

import { setFontScale } from "../support/setFontScale";
import { renderAsGuest } from "./renderAsGuest";

test.each([
  [1.3, 2],
  [2, 4],
])("at font scale %d, two lines become %d", async (fontScale, expectedLineCount) => {
  setFontScale(fontScale);

  await renderAsGuest(<ClampedText numberOfLines={2}>Lakeside</ClampedText>);

  expect(screen.getByText("Lakeside")).toHaveProp("numberOfLines", expectedLineCount);
});
