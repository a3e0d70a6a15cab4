import { useFormat } from "@/hooks/useFormat";
import { hasDetails, type PlaceSummary } from "@/lib/places/types";

/** Returns a function that formats the town and country, which a summary lacks. */
export function usePlaceArea(): (place: PlaceSummary) => string | undefined {
  const { formatCountry } = useFormat();
  return (place) =>
    hasDetails(place)
      ? [place.town, formatCountry(place.country)].filter(Boolean).join(", ")
      : undefined;
}
