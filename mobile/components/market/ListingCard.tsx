import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { PhotoCard } from "@/components/media/PhotoCard";
import { ClampedText } from "@/components/ui/ClampedText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { StatusTag } from "@/components/ui/StatusTag";
import { spacing, typography } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import type { Schemas } from "@/lib/api/types";

import { ListingPrice, usePriceText } from "./ListingPrice";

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
  const { amount, unit } = usePriceText(listing);
  const { id, title, city, country, availableFrom, availableTo } = listing;
  const cardProps = {
    mediaKey: listing.coverKey,
    blurhash: listing.coverBlurhash,
    tags: <StatusTag isOnPhoto status={listing.status} />,
    onPress: () => navigation.navigate("ListingDetail", { id }),
  };

  // A two-line title would cover half of a small photo, so the price takes its position.
  if (!isWide) {
    return (
      <PhotoCard
        {...cardProps}
        // A long price wraps before its currency code, not inside it.
        title={(amount + unit).replace("\u00a0", " ")}
        aspectRatio={GRID_PHOTO_ASPECT_RATIO}
        photoSize="thumbnail"
      >
        <ClampedText variant="labelStrong" numberOfLines={2} style={styles.gridTitle}>
          {title}
        </ClampedText>
        <Caption icon="location-outline" text={`${city}, ${country}`} />
      </PhotoCard>
    );
  }
  return (
    <PhotoCard {...cardProps} title={title}>
      <View style={styles.priceRow}>
        <ListingPrice listing={listing} variant="section" />
        {availableFrom && availableTo ? (
          <Caption icon="calendar-outline" text={formatDateRange(availableFrom, availableTo)} />
        ) : null}
      </View>
      <Caption icon="location-outline" text={`${city}, ${formatCountry(country)}`} />
    </PhotoCard>
  );
});

function Caption({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.caption}>
      <Icon name={icon} size={14} color="textSecondary" />
      <ClampedText
        variant="metadata"
        color="textSecondary"
        numberOfLines={1}
        style={styles.captionText}
      >
        {text}
      </ClampedText>
    </View>
  );
}

const styles = StyleSheet.create({
  gridTitle: { minHeight: 2 * typography.labelStrong.lineHeight },
  priceRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
  caption: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.xs },
  captionText: { flexShrink: 1 },
});
