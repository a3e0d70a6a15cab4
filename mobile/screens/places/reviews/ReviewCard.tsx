import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Card } from "@/components/ui/Card";
import { IconButton } from "@/components/ui/IconButton";
import { MemberRow } from "@/components/ui/MemberRow";
import { RatingStars } from "@/components/ui/RatingStars";
import { StatusNotice } from "@/components/ui/StatusNotice";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";
import { useAccount } from "@/hooks/useAccount";
import { useFormat } from "@/hooks/useFormat";
import { useMemberAction } from "@/hooks/useMemberAction";
import type { Schemas } from "@/lib/api/types";

export function ReviewCard({ review }: { review: Schemas["Review"] }): ReactElement {
  const { t } = useTranslation("places");
  const { formatMonth } = useFormat();
  const navigation = useNavigation();
  const { id, author, rating, body, visitMonth, status, hiddenReason } = review;
  const isOwn = useAccount()?.id === author.id;
  const reportReview = useMemberAction(() =>
    navigation.navigate("Report", { targetType: "review", targetId: id }),
  );

  return (
    <Card style={styles.card}>
      <MemberRow
        user={author}
        subtitle={formatMonth(visitMonth)}
        trailing={
          isOwn ? null : (
            <IconButton
              icon="flag-outline"
              color="textSecondary"
              label={t("reviews.report", { name: author.displayName })}
              onPress={reportReview}
              style={styles.report}
            />
          )
        }
        onPress={() => navigation.navigate("MemberProfile", { id: author.id })}
      />
      <StatusNotice status={status} reason={hiddenReason} />
      <RatingStars rating={rating} />
      {body ? <Text selectable>{body}</Text> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm, paddingTop: spacing.sm },
  report: { marginRight: -spacing.sm },
});
