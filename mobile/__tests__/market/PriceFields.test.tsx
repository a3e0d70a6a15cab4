import { screen } from "@testing-library/react-native";
import { useForm } from "react-hook-form";

import {
  createEmptyValues,
  type ListingFields,
  type ListingFormValues,
} from "@/lib/market/listingForm";
import { PriceFields } from "@/screens/market/editor/PriceFields";

import { enterText } from "../support/interactions";
import { renderAsGuest } from "../ui/renderAsGuest";

function PriceForm() {
  const { control } = useForm<ListingFormValues, unknown, ListingFields>({
    defaultValues: createEmptyValues("van", "DE"),
  });
  return <PriceFields control={control} isDaily={false} />;
}

test("shows the parsed price under the field", async () => {
  await renderAsGuest(<PriceForm />);

  await enterText("Price", "€ 18.500,-");

  expect(screen.getByText("€18,500")).toBeOnTheScreen();
});
