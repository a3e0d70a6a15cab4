import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { RemoteImage } from "@/components/media/RemoteImage";
import { Avatar } from "@/components/ui/Avatar";
import { Badge } from "@/components/ui/Badge";
import { Card } from "@/components/ui/Card";
import { ClampedText } from "@/components/ui/ClampedText";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { radii, spacing } from "@/constants/theme";
import { useAccountScope } from "@/hooks/useAccountScope";
import { useFormat } from "@/hooks/useFormat";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { createThemedStyles } from "@/hooks/useTheme";
import type { Schemas } from "@/lib/api/types";

import { useOutboxEntries } from "../useOutboxEntries";

const THUMBNAIL_SIZE = 56;

interface ConversationProps {
  conversation: Schemas["Conversation"];
}

export const ConversationRow = memo(function ConversationRow({
  conversation,
}: ConversationProps): ReactElement {
  const { t } = useTranslation(["messages", "common"]);
  const styles = useStyles();
  const navigation = useNavigation();
  const { accountId } = useAccountScope();
  const { formatRelativeTime } = useFormat();
  const isLargeText = useIsLargeText();
  const { id, listingTitle, lastMessage, unreadCount } = conversation;
  const outboxEntries = useOutboxEntries(id);

  const name = conversation.otherMember?.displayName ?? t("common:deletedMember");
  const time = formatRelativeTime(conversation.lastMessageAt);
  const body = (outboxEntries.at(-1) ?? lastMessage)?.body ?? t("row.noMessages");
  const isOwn = outboxEntries.length > 0 || lastMessage?.senderId === accountId;
  const preview = isOwn ? t("row.ownMessage", { body }) : body;
  const unreadLabel = unreadCount > 0 && t("row.unread", { count: unreadCount });
  const failureLabel = outboxEntries.some(({ problem }) => problem) && t("states.failed");

  return (
    <Card
      label={[name, listingTitle, unreadLabel, failureLabel, preview, time]
        .filter(Boolean)
        .join(", ")}
      onPress={() => navigation.navigate("Conversation", { id })}
      style={styles.card}
    >
      <ConversationThumbnail conversation={conversation} />
      <View style={styles.fill}>
        <View style={!isLargeText && styles.line}>
          <ClampedText variant="bodyStrong" numberOfLines={1} style={!isLargeText && styles.fill}>
            {name}
          </ClampedText>
          <Text variant="metadata" color={unreadLabel ? "accent" : "textSecondary"}>
            {time}
          </Text>
        </View>
        {listingTitle ? (
          <ClampedText variant="label" numberOfLines={1}>
            {listingTitle}
          </ClampedText>
        ) : null}
        <View style={styles.line}>
          <ClampedText
            variant={unreadLabel ? "labelStrong" : "label"}
            color={unreadLabel ? "text" : "textSecondary"}
            numberOfLines={1}
            style={styles.fill}
          >
            {preview}
          </ClampedText>
          {failureLabel ? <Tag tone="danger" label={failureLabel} /> : null}
          <Badge count={unreadCount} />
        </View>
      </View>
    </Card>
  );
});

function ConversationThumbnail({
  conversation: { listing, otherMember },
}: ConversationProps): ReactElement {
  const styles = useStyles();
  if (!listing) return <Avatar user={otherMember} size={THUMBNAIL_SIZE} />;
  return (
    <View>
      <RemoteImage
        mediaKey={listing.coverKey}
        size="thumbnail"
        blurhash={listing.coverBlurhash}
        style={styles.thumbnail}
      />
      <View style={styles.avatarRing}>
        <Avatar user={otherMember} size={24} />
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.card, padding: spacing.gap },
  fill: { flex: 1 },
  line: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  thumbnail: { width: THUMBNAIL_SIZE, height: THUMBNAIL_SIZE, borderRadius: radii.card },
  avatarRing: {
    position: "absolute",
    right: -6,
    bottom: -6,
    padding: 2,
    borderRadius: radii.round,
    backgroundColor: colors.surface,
  },
}));
