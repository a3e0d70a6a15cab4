import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { Text } from "@/components/ui/Text";
import { floatingShadow, MAX_BAR_FONT_SCALE, sizes, spacing } from "@/constants/theme";
import { useApi } from "@/hooks/useApi";
import { describePosition } from "@/lib/api/geocoding";
import { formatPosition, type Position } from "@/lib/geo/position";
import type { Stop } from "@/lib/trips/trip";

/** The height of the map that the card covers, from its lower edge. */
export const TAPPED_POSITION_CARD_INSET = spacing.gap + sizes.touchTarget + 2 * spacing.xs;

interface TappedPositionCardProps {
  position: Position;
  onAdd: (stop: Stop) => void;
  /** Also called after `onAdd`. */
  onClose: () => void;
}

/** Asks before a tap on the map becomes a stop, since a pan often ends in an unintended tap. */
export function TappedPositionCard({
  position,
  onAdd,
  onClose,
}: TappedPositionCardProps): ReactElement {
  const { t } = useTranslation(["trips", "common"]);
  const api = useApi();
  const { data: location } = useQuery({
    queryKey: ["positionLabel", position],
    queryFn: () => describePosition(api, position),
    gcTime: 0,
    meta: { isPersisted: false },
  });
  const label = location?.label ?? formatPosition(position);

  function addStop(): void {
    onAdd({ ...position, label, refType: "pin" });
    onClose();
  }

  return (
    <Card style={styles.card}>
      <IconButton
        icon="close"
        color="textSecondary"
        label={t("common:actions.cancel")}
        onPress={onClose}
      />
      <Text
        variant="bodyStrong"
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.label}
      >
        {label}
      </Text>
      <Button isInBar size="small" label={t("editor.addHere")} onPress={addStop} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    position: "absolute",
    left: spacing.gap,
    right: spacing.gap,
    bottom: spacing.gap,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xs,
    padding: spacing.xs,
    ...floatingShadow,
  },
  label: { flex: 1 },
});
