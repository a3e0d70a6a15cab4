import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PlaceRowsSkeleton } from "@/components/map/PlaceRow";
import { Chip } from "@/components/ui/Chip";
import { Notice } from "@/components/ui/Notice";
import { Text } from "@/components/ui/Text";
import { MAX_BAR_FONT_SCALE, spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useIsOnline } from "@/hooks/useIsOnline";
import { countSheetFilters } from "@/lib/places/filters";

import type { MapFilters } from "./useMapFilters";
import type { NearbyPlaces } from "./useNearbyPlaces";

/** Warns above the rows that a failed request may have left out nearer places. */
export function NearbyNotice({ nearby }: { nearby: NearbyPlaces }): ReactElement | null {
  const { t } = useTranslation(["places", "common"]);
  const isOnline = useIsOnline();
  if (!nearby.isIncomplete || !isOnline || nearby.items.length === 0) return null;
  return (
    <Notice
      tone="danger"
      message={t("nearby.failed")}
      action={{ label: t("common:actions.retry"), onPress: nearby.retry }}
    />
  );
}

/** Says how far the list reaches and offers the next step. It fits the collapsed sheet. */
export function NearbyFooter({
  nearby,
  mapFilters,
}: {
  nearby: NearbyPlaces;
  mapFilters: MapFilters;
}): ReactElement | null {
  const { t } = useTranslation(["places", "common"]);
  const { formatRouteDistance } = useFormat();
  const isOnline = useIsOnline();
  const { items, radiusM, isLoading, isIncomplete, extendRadius } = nearby;
  const { filters, favourites, clearFilters } = mapFilters;
  const isEmpty = items.length === 0;
  const isFiltered =
    favourites !== undefined || filters.types.length + countSheetFilters(filters) > 0;

  function getMessage(): string | undefined {
    const distance = formatRouteDistance(radiusM);
    if (favourites) return isEmpty ? t("nearby.noFavourites") : undefined;
    if (isIncomplete && isOnline) return isEmpty ? t("common:states.error.title") : undefined;
    if (isIncomplete) return t(isEmpty ? "nearby.offlineEmpty" : "nearby.offline");
    if (isEmpty) return t(isFiltered ? "nearby.noMatches" : "nearby.empty", { distance });
    return extendRadius && t("nearby.end", { distance });
  }

  if (isLoading) return <PlaceRowsSkeleton />;
  const message = getMessage();
  if (!message) return null;
  return (
    <View style={styles.footer}>
      <Text
        variant="label"
        color="textSecondary"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.message}
      >
        {message}
      </Text>
      <View>
        {isEmpty && isFiltered && (
          <Chip isInBar label={t("common:filters.clear")} onPress={clearFilters} />
        )}
        {isIncomplete && isOnline ? (
          <Chip isInBar label={t("common:actions.retry")} onPress={nearby.retry} />
        ) : (
          extendRadius && <Chip isInBar label={t("nearby.extend")} onPress={extendRadius} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: "row", gap: spacing.gap },
  message: { flex: 1, paddingVertical: spacing.gap },
});
