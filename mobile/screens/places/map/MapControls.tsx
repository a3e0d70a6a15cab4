import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { floatingShadow, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from "@/constants/theme";
import { useMemberAction } from "@/hooks/useMemberAction";
import { createThemedStyles } from "@/hooks/useTheme";
import type { Position } from "@/lib/geo/position";

interface MapControlsProps {
  mapCenter: Position;
  isLocating: boolean;
  onCenterOnDevice: () => void;
}

export function MapControls({
  mapCenter,
  isLocating,
  onCenterOnDevice,
}: MapControlsProps): ReactElement {
  const { t } = useTranslation(["places", "offline"]);
  const styles = useStyles();
  const navigation = useNavigation();
  const openTrips = useMemberAction(() => navigation.navigate("Trips"), { isPrivate: true });
  const addPlace = useMemberAction(() => navigation.navigate("PlaceEditor", { mapCenter }));
  return (
    <View style={styles.row}>
      <Touchable aria-label={t("map.trips")} onPress={() => openTrips()} style={styles.trips}>
        <Icon name="mci:map-marker-path" size={22} color="accent" />
        <Text variant="labelStrong" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t("map.trips")}
        </Text>
      </Touchable>
      <View style={styles.column}>
        <IconButton
          variant="floating"
          icon="cloud-download-outline"
          label={t("offline:title")}
          onPress={() => navigation.navigate("OfflineRegions")}
        />
        <IconButton
          variant="floating"
          icon="mci:map-marker-plus-outline"
          label={t("editor.addTitle")}
          onPress={addPlace}
        />
        <IconButton
          variant="filled"
          icon="locate"
          label={t("map.centerOnDevice")}
          isLoading={isLocating}
          onPress={onCenterOnDevice}
          style={floatingShadow}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "flex-end",
    justifyContent: "space-between",
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.section,
    pointerEvents: "box-none",
  },
  column: { gap: spacing.gap, pointerEvents: "box-none" },
  trips: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.card,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
}));
