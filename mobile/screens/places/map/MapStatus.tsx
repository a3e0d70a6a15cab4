import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Chip } from "@/components/ui/Chip";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { Text } from "@/components/ui/Text";
import { floatingShadow, MAX_BAR_FONT_SCALE, radii, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";

import type { MarkerStatus } from "./usePlaceMarkers";

/** Says why the map may lack places, so that an empty area is never mistaken for one without any. */
export function MapStatus({
  status,
  onRetry,
}: {
  status: MarkerStatus;
  onRetry: () => void;
}): ReactElement {
  const { t } = useTranslation("places");
  const styles = useStyles();
  return (
    <View style={styles.column}>
      <OfflineBanner style={styles.pill} />
      {status === "failed" && (
        <Chip isFloating icon="refresh" label={t("map.status.failed")} onPress={onRetry} />
      )}
      {status !== "failed" && status !== "complete" && (
        <View role="status" style={[styles.pill, styles.message]}>
          <Text variant="label" color="chipText" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
            {t(`map.status.${status}`)}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  column: {
    flex: 1,
    alignItems: "center",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    pointerEvents: "box-none",
  },
  pill: { borderRadius: radii.chip, ...floatingShadow },
  message: { paddingHorizontal: spacing.gap, paddingVertical: 6, backgroundColor: colors.surface },
}));
