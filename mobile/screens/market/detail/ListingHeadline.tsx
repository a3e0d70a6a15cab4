import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { ListingPrice } from "@/components/market/ListingPrice";
import { StatusTag } from "@/components/ui/StatusTag";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import type { Schemas } from "@/lib/api/types";

export function ListingHeadline({ listing }: { listing: Schemas["ListingSummary"] }): ReactElement {
  const { formatCountry, formatRelativeTime } = useFormat();
  return (
    <View style={styles.headline}>
      <Text role="heading" variant="title">
        {listing.title}
      </Text>
      <View style={styles.priceRow}>
        <ListingPrice
          listing={listing}
          variant="title"
          color={listing.status === "active" ? "accent" : "textSecondary"}
        />
        <View>
          <StatusTag status={listing.status} />
        </View>
      </View>
      <Text variant="label" color="textSecondary">
        {`${listing.city}, ${formatCountry(listing.country)} · ${formatRelativeTime(listing.createdAt)}`}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: spacing.xs },
  priceRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: spacing.gap },
});
