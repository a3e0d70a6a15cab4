import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Field } from "@/components/forms/Field";
import { Chip } from "@/components/ui/Chip";
import { ChipRow } from "@/components/ui/ChipRow";
import { FilterSheet } from "@/components/ui/FilterSheet";
import { ListRow } from "@/components/ui/ListRow";
import { SwitchRow } from "@/components/ui/SwitchRow";
import { useAccount } from "@/hooks/useAccount";
import { useFormat } from "@/hooks/useFormat";
import { useMemberAction } from "@/hooks/useMemberAction";
import { EMPTY_PLACE_FILTERS, type PlaceFilters, toggleItem } from "@/lib/places/filters";
import { AMENITIES } from "@/lib/places/types";

import { amenityIcons } from "./placeIcons";

const MIN_RATINGS = [0, 3, 4, 4.5];

interface PlaceFilterSheetProps {
  isOpen: boolean;
  filters: PlaceFilters;
  onApply: (filters: PlaceFilters) => void;
  onClose: () => void;
}

/** Edits every filter but `types`, which Clear keeps. */
export function PlaceFilterSheet({
  isOpen,
  filters,
  onApply,
  onClose,
}: PlaceFilterSheetProps): ReactElement {
  const { t } = useTranslation("places");
  const { formatNumber } = useFormat();
  const navigation = useNavigation();
  const hasVehicleDimensions = Object.values(useAccount()?.vehicleDimensions ?? {}).some(Boolean);
  const openProfileEditor = useMemberAction(() => navigation.navigate("ProfileEditor"));

  return (
    <FilterSheet
      isOpen={isOpen}
      value={filters}
      defaultValue={{ ...EMPTY_PLACE_FILTERS, types: filters.types }}
      onApply={onApply}
      onClose={onClose}
    >
      {(draft, updateDraft) => (
        <>
          <Field label={t("amenitiesTitle")}>
            <ChipRow isWrapped>
              {AMENITIES.map((amenity) => (
                <Chip
                  key={amenity}
                  label={t(`amenities.${amenity}`)}
                  icon={amenityIcons[amenity]}
                  isSelected={draft.amenities.includes(amenity)}
                  onPress={() => updateDraft({ amenities: toggleItem(draft.amenities, amenity) })}
                />
              ))}
            </ChipRow>
          </Field>
          <Field label={t("filters.rating")}>
            <ChipRow isWrapped>
              {MIN_RATINGS.map((minRating) => (
                <Chip
                  key={minRating}
                  label={minRating === 0 ? t("filters.anyRating") : `${formatNumber(minRating)}+`}
                  icon={minRating === 0 ? undefined : "star"}
                  isSelected={draft.minRating === minRating}
                  onPress={() => updateDraft({ minRating })}
                />
              ))}
            </ChipRow>
          </Field>
          <View>
            <SwitchRow
              label={t("filters.free")}
              description={t("filters.freeHint")}
              value={draft.isFreeOnly}
              onChange={(isFreeOnly) => updateDraft({ isFreeOnly })}
            />
            {hasVehicleDimensions ? (
              <SwitchRow
                label={t("filters.vehicleSize")}
                description={t("filters.vehicleSizeHint")}
                value={draft.hasVehicleSizeFilter}
                onChange={(hasVehicleSizeFilter) => updateDraft({ hasVehicleSizeFilter })}
              />
            ) : (
              <ListRow
                title={t("filters.vehicleSize")}
                subtitle={t("filters.vehicleSizeMissing")}
                onPress={() => {
                  onApply(draft);
                  onClose();
                  openProfileEditor();
                }}
              />
            )}
          </View>
        </>
      )}
    </FilterSheet>
  );
}
