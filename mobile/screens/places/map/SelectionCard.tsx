import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PlaceRow } from "@/components/map/PlaceRow";
import { Button } from "@/components/ui/Button";
import { IconButton } from "@/components/ui/IconButton";
import { ListRow } from "@/components/ui/ListRow";
import { floatingShadow, radii, spacing } from "@/constants/theme";
import { useNavigateTo } from "@/hooks/useNavigateTo";
import { createThemedStyles } from "@/hooks/useTheme";
import { getDistanceM, type Position } from "@/lib/geo/position";

import { FavouriteButton } from "../FavouriteButton";
import { BackInterceptor } from "./BackInterceptor";
import type { MapSelection } from "./useMapSelection";

interface SelectionCardProps {
  selection: MapSelection;
  devicePosition: Position | undefined;
  onClose: () => void;
  onHeightChange: (height: number) => void;
}

export function SelectionCard({
  selection: { location, place },
  devicePosition,
  onClose,
  onHeightChange,
}: SelectionCardProps): ReactElement {
  const { t } = useTranslation(["places", "common"]);
  const styles = useStyles();
  const navigation = useNavigation();
  const navigateTo = useNavigateTo();
  const { kind, refId } = location;

  function openDetail(): void {
    if (refId) navigation.navigate(kind === "event" ? "EventDetail" : "PlaceDetail", { id: refId });
  }

  return (
    <View onLayout={(event) => onHeightChange(event.nativeEvent.layout.height)} style={styles.card}>
      <BackInterceptor onBack={onClose} />
      {place ? (
        <PlaceRow
          place={place}
          distanceM={devicePosition && getDistanceM(devicePosition, place)}
          onPress={openDetail}
        />
      ) : (
        <ListRow
          icon="location"
          title={location.label}
          subtitle={location.area}
          onPress={refId ? openDetail : undefined}
        />
      )}
      <View style={styles.actions}>
        <View style={styles.buttons}>
          <Button
            isInBar
            isExpanded
            size="small"
            label={t("detail.navigate")}
            onPress={() => navigateTo(location)}
          />
          {refId && (
            <Button
              isInBar
              isExpanded
              size="small"
              variant="secondary"
              label={t("map.details")}
              onPress={openDetail}
            />
          )}
        </View>
        {place && <FavouriteButton place={place} />}
        <IconButton
          icon="close"
          color="textSecondary"
          label={t("common:actions.close")}
          onPress={onClose}
        />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    position: "absolute",
    right: 0,
    bottom: 0,
    left: 0,
    gap: spacing.xs,
    paddingTop: spacing.gap,
    paddingHorizontal: spacing.gutter,
    paddingBottom: spacing.section,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
    ...floatingShadow,
  },
  actions: { flexDirection: "row", marginRight: -spacing.sm },
  buttons: { flex: 1, flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
}));
