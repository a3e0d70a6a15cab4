import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "@/components/ui/EmptyState";
import { countSheetFilters, EMPTY_PLACE_FILTERS } from "@/lib/places/filters";

import { CORRIDOR_RADII_KM, type CorridorSearchProps } from "./CorridorFilters";

/** Offers the next wider radius, and at the widest to clear the filters. */
export function EmptyCorridor({ search, onChange }: CorridorSearchProps): ReactElement {
  const { t } = useTranslation(["trips", "common"]);
  const widerRadiusKm = CORRIDOR_RADII_KM.find((radiusKm) => radiusKm > search.radiusKm);
  const hasFilters = search.filters.types.length + countSheetFilters(search.filters) > 0;

  const widenAction = widerRadiusKm
    ? {
        label: t("corridor.empty.widen", { radiusKm: widerRadiusKm }),
        onPress: () => onChange({ ...search, radiusKm: widerRadiusKm }),
      }
    : undefined;
  const clearAction = hasFilters
    ? {
        label: t("common:filters.clear"),
        onPress: () => onChange({ ...search, filters: EMPTY_PLACE_FILTERS }),
      }
    : undefined;

  return (
    <EmptyState
      icon="moon-outline"
      title={t("corridor.empty.title")}
      message={t("corridor.empty.message", { radiusKm: search.radiusKm })}
      action={widenAction ?? clearAction}
    />
  );
}
