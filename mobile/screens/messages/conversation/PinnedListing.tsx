import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { ListingPrice } from "@/components/market/ListingPrice";
import { RemoteImage } from "@/components/media/RemoteImage";
import { Icon } from "@/components/ui/Icon";
import { StatusTag } from "@/components/ui/StatusTag";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { radii, sizes, spacing } from "@/constants/theme";
import { createThemedStyles } from "@/hooks/useTheme";
import type { Schemas } from "@/lib/api/types";

/** Renders nothing in a direct conversation, and only the title once the listing is gone. */
export function PinnedListing({
  conversation,
}: {
  conversation: Schemas["Conversation"];
}): ReactElement | null {
  const { t } = useTranslation("messages");
  const styles = useStyles();
  const navigation = useNavigation();
  const { listing, listingTitle } = conversation;
  if (!listingTitle) return null;

  const title = (
    <Text variant="labelStrong" numberOfLines={1}>
      {listingTitle}
    </Text>
  );
  if (!listing) {
    return (
      <View style={styles.bar}>
        <View style={styles.thumbnail}>
          <Icon name="pricetag-outline" color="chipText" />
        </View>
        <View style={styles.texts}>
          {title}
          <Text variant="label" color="textSecondary">
            {t("listingRemoved")}
          </Text>
        </View>
      </View>
    );
  }
  return (
    <Touchable
      onPress={() => navigation.navigate("ListingDetail", { id: listing.id })}
      style={styles.bar}
    >
      <RemoteImage
        mediaKey={listing.coverKey}
        size="thumbnail"
        blurhash={listing.coverBlurhash}
        style={styles.thumbnail}
      />
      <View style={styles.texts}>
        {title}
        <ListingPrice listing={listing} variant="labelStrong" color="accent" />
      </View>
      <View>
        <StatusTag status={listing.status} />
      </View>
      <Icon name="chevron-forward" size={18} color="textSecondary" />
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  bar: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingHorizontal: spacing.card,
    paddingVertical: spacing.sm,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  thumbnail: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tag,
    backgroundColor: colors.border,
  },
  texts: { flex: 1 },
}));
