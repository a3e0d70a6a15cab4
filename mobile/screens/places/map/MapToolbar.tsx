import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { LocationSearch } from "@/components/map/LocationSearch";
import { PlaceFilterSheet } from "@/components/map/PlaceFilterSheet";
import { placeTypeIcons } from "@/components/map/placeIcons";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { FilterButton } from "@/components/ui/FilterButton";
import { HeaderRow } from "@/components/ui/HeaderRow";
import { Icon } from "@/components/ui/Icon";
import { InboxButtons } from "@/components/ui/InboxButtons";
import { Sheet } from "@/components/ui/Sheet";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { floatingShadow, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from "@/constants/theme";
import { useMemberAction } from "@/hooks/useMemberAction";
import { createThemedStyles } from "@/hooks/useTheme";
import type { Schemas } from "@/lib/api/types";
import type { Position } from "@/lib/geo/position";
import { countSheetFilters, toggleItem } from "@/lib/places/filters";
import { PLACE_TYPES } from "@/lib/places/types";

import { StatusBarScrim } from "./StatusBarScrim";
import type { MapFilters } from "./useMapFilters";

interface MapToolbarProps {
  mapCenter: Position;
  mapFilters: MapFilters;
  onSelectLocation: (location: Schemas["Location"]) => void;
  onHeightChange: (height: number) => void;
}

/** The search and the filters that float over the top of the map. */
export function MapToolbar({
  mapCenter,
  mapFilters,
  onSelectLocation,
  onHeightChange,
}: MapToolbarProps): ReactElement {
  const { t } = useTranslation("places");
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + spacing.sm;
  const [openSheet, setOpenSheet] = useState<"search" | "filters">();
  const { filters, favourites, setFilters } = mapFilters;
  const setIsFavouritesOnly = useMemberAction(mapFilters.setIsFavouritesOnly, { isPrivate: true });
  const closeSheet = (): void => setOpenSheet(undefined);

  function selectLocation(location: Schemas["Location"]): void {
    closeSheet();
    onSelectLocation(location);
  }

  return (
    <View
      onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.toolbar, { paddingTop }]}
    >
      <StatusBarScrim />
      <HeaderRow>
        <View style={[styles.group, styles.searchGroup]}>
          <Touchable
            aria-label={t("search.title")}
            onPress={() => setOpenSheet("search")}
            style={styles.search}
          >
            <Icon name="search" color="textSecondary" />
            <Text
              color="textSecondary"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              style={styles.searchText}
            >
              {t("search.title")}
            </Text>
          </Touchable>
          <FilterButton
            isInSearchField
            activeCount={countSheetFilters(filters)}
            onPress={() => setOpenSheet("filters")}
          />
        </View>
        <View style={styles.group}>
          <InboxButtons />
        </View>
      </HeaderRow>
      <ChipRow>
        {PLACE_TYPES.map((type) => (
          <Chip
            key={type}
            isFloating
            label={t(`types.${type}`)}
            icon={placeTypeIcons[type]}
            isSelected={filters.types.includes(type)}
            onPress={() => setFilters({ ...filters, types: toggleItem(filters.types, type) })}
          />
        ))}
        <Chip
          isFloating
          label={t("favourites.title")}
          icon="heart"
          isSelected={favourites !== undefined}
          onPress={() => setIsFavouritesOnly(!favourites)}
        />
      </ChipRow>
      <Sheet
        isFullHeight
        isScrollable={false}
        isOpen={openSheet === "search"}
        title={t("search.title")}
        onClose={closeSheet}
      >
        <LocationSearch
          autoFocus
          near={mapCenter}
          idleContent={
            <Text variant="label" color="textSecondary">
              {t("search.hint")}
            </Text>
          }
          onSelect={selectLocation}
        />
      </Sheet>
      <PlaceFilterSheet
        isOpen={openSheet === "filters"}
        filters={filters}
        onApply={setFilters}
        onClose={closeSheet}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toolbar: { gap: spacing.xs, paddingBottom: spacing.xs, pointerEvents: "box-none" },
  group: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.xs,
    borderRadius: radii.button,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  searchGroup: { flex: 1 },
  search: {
    flex: 1,
    alignSelf: "stretch",
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.sm,
  },
  searchText: { flex: 1 },
}));
