import { CountryPicker } from "@/components/forms/CountryPicker";

import { enterText, pressButton } from "../support/interactions";
import { renderAsGuest } from "./renderAsGuest";

test("finds a country without its accents", async () => {
  const onChange = jest.fn();
  await renderAsGuest(<CountryPicker label="Country" value={null} onChange={onChange} />);
  await pressButton(/^Country/);

  await enterText("Search countries", "REUNION");
  await pressButton("Réunion");

  expect(onChange).toHaveBeenCalledWith("RE");
});
