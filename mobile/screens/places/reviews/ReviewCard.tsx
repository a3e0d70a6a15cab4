import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { MemberRow } from "@/components/ui/MemberRow";
import { MenuButton } from "@/components/ui/MenuButton";
import { RatingStars } from "@/components/ui/RatingStars";
import { StatusNotice } from "@/components/ui/StatusNotice";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";
import { useAccount } from "@/hooks/useAccount";
import { useFormat } from "@/hooks/useFormat";
import { useReportActions } from "@/hooks/useReportActions";
import type { Schemas } from "@/lib/api/types";

export function ReviewCard({ review }: { review: Schemas["Review"] }): ReactElement {
  const { t } = useTranslation("places");
  const { formatMonth } = useFormat();
  const navigation = useNavigation();
  const { id, author, rating, body, visitMonth, status, hiddenReason } = review;
  const isOwn = useAccount()?.id === author.id;
  const title = t("reviews.menu", { name: author.displayName });
  const reportActions = useReportActions({
    targetType: "review",
    targetId: id,
    title,
    isPublic: status === "visible",
  });

  return (
    <Card style={styles.card}>
      <View style={styles.author}>
        <MemberRow
          user={author}
          subtitle={formatMonth(visitMonth)}
          trailing={isOwn ? null : <MenuButton label={title} actions={reportActions} />}
          onPress={() => navigation.navigate("MemberProfile", { id: author.id })}
        />
      </View>
      <StatusNotice status={status} reason={hiddenReason} />
      <RatingStars rating={rating} />
      {body ? <Text selectable>{body}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  author: { marginRight: -spacing.sm },
});
