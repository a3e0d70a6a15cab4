import BottomSheet, { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import { PlaceRow } from "@/components/map/PlaceRow";
import { Chip } from "@/components/ui/Chip";
import { SheetBackground, SheetHandle } from "@/components/ui/SheetFrame";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { floatingShadow, MAX_BAR_FONT_SCALE, radii, spacing } from "@/constants/theme";
import type { LocationFailure } from "@/hooks/useDevicePosition";
import { createThemedStyles } from "@/hooks/useTheme";
import type { NearbyPlace } from "@/lib/places/nearby";

import { BackInterceptor } from "./BackInterceptor";
import { NearbyFooter, NearbyNotice } from "./NearbyStates";
import type { MapFilters } from "./useMapFilters";
import type { NearbyOrigin } from "./useNearbyOrigin";
import type { NearbyPlaces } from "./useNearbyPlaces";

/** Shows the heading and the nearest place. */
const COLLAPSED_HEIGHT = 162;

interface NearbySheetProps {
  nearby: NearbyPlaces;
  origin: NearbyOrigin;
  locationFailure: LocationFailure | undefined;
  mapFilters: MapFilters;
  /** The expanded sheet leaves this much of the screen's top uncovered. */
  topInset: number;
  onRequestPosition: () => void;
}

export function getCollapsedSheetHeight(fontScale: number): number {
  return COLLAPSED_HEIGHT * Math.min(Math.max(1, fontScale), MAX_BAR_FONT_SCALE);
}

export function NearbySheet({
  nearby,
  origin,
  locationFailure,
  mapFilters,
  topInset,
  onRequestPosition,
}: NearbySheetProps): ReactElement {
  const { t } = useTranslation("places");
  const styles = useStyles();
  const sheetRef = useRef<BottomSheet>(null);
  const { fontScale } = useWindowDimensions();
  const snapPoints = useMemo(
    () => [getCollapsedSheetHeight(fontScale), "62%", "100%"],
    [fontScale],
  );
  const [snapIndex, setSnapIndex] = useState(0);

  return (
    <BottomSheet
      ref={sheetRef}
      snapPoints={snapPoints}
      topInset={topInset}
      enableDynamicSizing={false}
      animateOnMount={false}
      onChange={setSnapIndex}
      // By default the sheet is one accessibility element, which hides its rows from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={SheetHandle}
      backgroundComponent={SheetBackground}
      style={styles.sheet}
    >
      {snapIndex > 0 && <BackInterceptor onBack={() => sheetRef.current?.collapse()} />}
      <View style={styles.header}>
        <Touchable
          aria-expanded={snapIndex > 0}
          onPress={() => sheetRef.current?.snapToIndex((snapIndex + 1) % snapPoints.length)}
          style={styles.titles}
        >
          <Text variant="section" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t("nearby.title")}
          </Text>
          <Text
            variant="label"
            color="textSecondary"
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {t(origin.isDevice ? "nearby.fromDevice" : "nearby.fromMapCenter")}
          </Text>
        </Touchable>
        {locationFailure && (
          <Chip
            isInBar
            icon="locate"
            label={t(`location.${locationFailure}.prompt`)}
            onPress={onRequestPosition}
          />
        )}
        {origin.toggleOrigin && (
          <Chip
            isInBar
            icon="scan-outline"
            label={t("nearby.useMapCenter")}
            isSelected={!origin.isDevice}
            onPress={origin.toggleOrigin}
          />
        )}
      </View>
      <BottomSheetFlatList
        testID="nearby-list"
        data={nearby.items}
        keyExtractor={(item: NearbyPlace) => item.place.id}
        renderItem={({ item }: { item: NearbyPlace }) => <NearbyRow {...item} />}
        windowSize={5}
        ListHeaderComponent={<NearbyNotice nearby={nearby} />}
        ListFooterComponent={<NearbyFooter nearby={nearby} mapFilters={mapFilters} />}
        contentContainerStyle={styles.list}
      />
    </BottomSheet>
  );
}

const NearbyRow = memo(function NearbyRow({ place, distanceM }: NearbyPlace): ReactElement {
  const navigation = useNavigation();
  return (
    <PlaceRow
      place={place}
      distanceM={distanceM}
      onPress={() => navigation.navigate("PlaceDetail", { id: place.id })}
    />
  );
});

const useStyles = createThemedStyles((colors) => ({
  sheet: { borderRadius: radii.sheet, ...floatingShadow },
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.xs,
  },
  titles: { flex: 1 },
  list: {
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.section,
  },
}));
