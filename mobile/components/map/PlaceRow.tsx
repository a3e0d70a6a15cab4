import type { ReactElement, ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { RemoteImage } from "@/components/media/RemoteImage";
import { ClampedText } from "@/components/ui/ClampedText";
import { Icon } from "@/components/ui/Icon";
import { Skeleton } from "@/components/ui/Skeleton";
import { LinesSkeleton } from "@/components/ui/Skeletons";
import { StatusTag } from "@/components/ui/StatusTag";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { placeTypeFills, radii, spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { type PlaceSummary, RATING_FORMAT } from "@/lib/places/types";

import { amenityIcons, placeTypeIcons } from "./placeIcons";

export const THUMBNAIL_SIZE = 64;
const SKELETON_ROW_COUNT = 3;
/** 20% opacity, appended to a hexadecimal colour. */
const TINT_ALPHA = "33";

export interface PlaceRowProps {
  place: PlaceSummary;
  /** Shown beside the name. */
  distanceM?: number;
  /** A further line of text, such as the town. */
  detail?: string;
  /** Lies outside the row's target, so it can be a button. */
  trailing?: ReactNode;
  onPress: () => void;
}

export function PlaceRow({
  place,
  distanceM,
  detail,
  trailing,
  onPress,
}: PlaceRowProps): ReactElement {
  const { t } = useTranslation("places");
  const { formatDistance, formatNumber } = useFormat();
  const isLargeText = useIsLargeText();
  const { name, type, coverKey, rating, reviewCount, amenities, maxHeightM } = place;
  return (
    <View style={styles.row}>
      <Touchable onPress={onPress} style={[styles.row, styles.target]}>
        <View style={[styles.thumbnail, { backgroundColor: placeTypeFills[type] + TINT_ALPHA }]}>
          <Icon name={placeTypeIcons[type]} size={28} color={type} />
          {coverKey && <RemoteImage mediaKey={coverKey} size="thumbnail" style={styles.photo} />}
        </View>
        <View style={styles.texts}>
          <View style={!isLargeText && styles.heading}>
            <ClampedText
              variant="bodyStrong"
              numberOfLines={distanceM === undefined ? 2 : 1}
              style={!isLargeText && styles.name}
            >
              {name}
            </ClampedText>
            {distanceM !== undefined && (
              <Text variant="labelStrong">{formatDistance(distanceM)}</Text>
            )}
          </View>
          {detail ? (
            <Text variant="label" color="textSecondary">
              {detail}
            </Text>
          ) : null}
          <View style={styles.facts}>
            <Text variant="labelStrong" color={type}>
              {t(`types.${type}`)}
            </Text>
            {rating !== undefined && (
              <View style={styles.fact}>
                <Icon name="star" size={13} color="star" />
                <Text variant="labelStrong">{formatNumber(rating, RATING_FORMAT)}</Text>
                <Text variant="label" color="textSecondary">{`(${reviewCount})`}</Text>
              </View>
            )}
            {place.isFree && (
              <Text variant="labelStrong" color="success">
                {t("facts.free")}
              </Text>
            )}
            {maxHeightM !== undefined && (
              <View style={styles.fact}>
                <Icon name="mci:arrow-expand-vertical" size={13} color="textSecondary" />
                <Text variant="label" color="textSecondary">{`${formatNumber(maxHeightM)} m`}</Text>
              </View>
            )}
            <StatusTag status={place.status} />
          </View>
          {amenities.length > 0 && (
            <View
              role="img"
              aria-label={amenities.map((amenity) => t(`amenities.${amenity}`)).join(", ")}
              style={styles.facts}
            >
              {amenities.map((amenity) => (
                <Icon key={amenity} name={amenityIcons[amenity]} size={16} color="textSecondary" />
              ))}
            </View>
          )}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

export function PlaceRowsSkeleton(): ReactElement {
  const { t } = useTranslation("common");
  return (
    <View accessible role="progressbar" aria-label={t("states.loading")}>
      {Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
        <View key={index} style={[styles.row, styles.skeletonRow]}>
          <Skeleton width={THUMBNAIL_SIZE} height={THUMBNAIL_SIZE} radius={radii.card} />
          <LinesSkeleton />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  target: { flex: 1, gap: spacing.gap, paddingVertical: spacing.sm },
  skeletonRow: { gap: spacing.gap, paddingVertical: spacing.sm },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: radii.card,
  },
  photo: { position: "absolute", inset: 0 },
  texts: { flex: 1, gap: 2 },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  name: { flex: 1 },
  facts: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.sm },
  fact: { flexDirection: "row", alignItems: "center", gap: 3 },
});
