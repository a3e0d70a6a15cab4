import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoCard } from "@/components/media/PhotoCard";
import { Icon, type IconName } from "@/components/ui/Icon";
import { StatusTag } from "@/components/ui/StatusTag";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import type { Schemas } from "@/lib/api/types";

import { ListingPrice } from "./ListingPrice";

export const GRID_PHOTO_ASPECT_RATIO = 1;

interface ListingCardProps {
  listing: Schemas["ListingSummary"];
  /** The card fills a row instead of one cell of a two-column grid. */
  isWide?: boolean;
}

export const ListingCard = memo(function ListingCard({
  listing,
  isWide = false,
}: ListingCardProps): ReactElement {
  const navigation = useNavigation();
  const { formatCountry, formatDateRange } = useFormat();
  const { id, city, country, availableFrom, availableTo } = listing;

  return (
    <PhotoCard
      mediaKey={listing.coverKey}
      blurhash={listing.coverBlurhash}
      title={listing.title}
      tags={<StatusTag isOnPhoto status={listing.status} />}
      aspectRatio={isWide ? undefined : GRID_PHOTO_ASPECT_RATIO}
      isCompact={!isWide}
      onPress={() => navigation.navigate("ListingDetail", { id })}
    >
      <View style={styles.priceRow}>
        <ListingPrice listing={listing} variant={isWide ? "section" : "bodyStrong"} />
        {isWide && availableFrom && availableTo ? (
          <Caption icon="calendar-outline" text={formatDateRange(availableFrom, availableTo)} />
        ) : null}
      </View>
      <Caption
        icon="location-outline"
        text={`${city}, ${isWide ? formatCountry(country) : country}`}
      />
    </PhotoCard>
  );
});

function Caption({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.caption}>
      <Icon name={icon} size={14} color="textSecondary" />
      <Text variant="metadata" color="textSecondary" numberOfLines={1} style={styles.captionText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  priceRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  caption: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  captionText: { flexShrink: 1 },
});
