import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlaceFilterSheet } from "@/components/map/PlaceFilterSheet";
import { placeTypeIcons } from "@/components/map/placeIcons";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { FilterButton } from "@/components/ui/FilterButton";
import { spacing } from "@/constants/theme";
import { useActionSheet } from "@/hooks/useOverlays";
import { createThemedStyles } from "@/hooks/useTheme";
import {
  countSheetFilters,
  EMPTY_PLACE_FILTERS,
  type PlaceFilters,
  toggleItem,
} from "@/lib/places/filters";
import type { PlaceType } from "@/lib/places/types";

/** The preselected type leads, so that it is visible without scrolling. */
const CHIP_TYPES: PlaceType[] = ["sleep", "park", "explore"];

export interface CorridorSearch {
  filters: PlaceFilters;
  radiusKm: number;
}

export interface CorridorSearchProps {
  search: CorridorSearch;
  onChange: (search: CorridorSearch) => void;
}

export const CORRIDOR_RADII_KM = [2, 5, 10, 25];

export const DEFAULT_CORRIDOR_SEARCH: CorridorSearch = {
  filters: { ...EMPTY_PLACE_FILTERS, types: ["sleep"] },
  radiusKm: 10,
};

export function CorridorFilters({ search, onChange }: CorridorSearchProps): ReactElement {
  const { t } = useTranslation(["trips", "places"]);
  const styles = useStyles();
  const showActionSheet = useActionSheet();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { filters } = search;
  const setFilters = (nextFilters: PlaceFilters): void =>
    onChange({ ...search, filters: nextFilters });

  function chooseRadius(): void {
    showActionSheet({
      title: t("corridor.radiusTitle"),
      actions: CORRIDOR_RADII_KM.map((radiusKm) => ({
        label: t("corridor.radius", { radiusKm }),
        isSelected: radiusKm === search.radiusKm,
        onPress: () => onChange({ ...search, radiusKm }),
      })),
    });
  }

  return (
    <View style={styles.band}>
      <ChipRow>
        <FilterButton
          activeCount={countSheetFilters(filters)}
          onPress={() => setIsSheetOpen(true)}
        />
        <Chip
          isInBar
          icon="chevron-down"
          label={t("corridor.radius", { radiusKm: search.radiusKm })}
          onPress={chooseRadius}
        />
        {CHIP_TYPES.map((type) => (
          <Chip
            isInBar
            key={type}
            label={t(`places:types.${type}`)}
            icon={placeTypeIcons[type]}
            isSelected={filters.types.includes(type)}
            onPress={() => setFilters({ ...filters, types: toggleItem(filters.types, type) })}
          />
        ))}
      </ChipRow>

      <PlaceFilterSheet
        isOpen={isSheetOpen}
        filters={filters}
        onApply={setFilters}
        onClose={() => setIsSheetOpen(false)}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  band: { paddingVertical: spacing.sm, backgroundColor: colors.surface },
}));
