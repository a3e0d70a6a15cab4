import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { MemberRow } from "@/components/ui/MemberRow";
import { Tag } from "@/components/ui/Tag";
import { spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import type { Schemas } from "@/lib/api/types";

export function SellerCard({ seller }: { seller: Schemas["User"] }): ReactElement {
  const { t } = useTranslation("market");
  const navigation = useNavigation();
  const { formatTimestampMonth } = useFormat();
  const { buildCount, acceptedAnswerCount } = seller;
  return (
    <Card style={styles.card}>
      <MemberRow
        user={seller}
        subtitle={t("detail.memberSince", { month: formatTimestampMonth(seller.createdAt) })}
        onPress={() => navigation.navigate("MemberProfile", { id: seller.id })}
      />
      {buildCount + acceptedAnswerCount > 0 && (
        <View style={styles.tags}>
          {buildCount > 0 && (
            <Tag icon="hammer-outline" label={t("detail.buildCount", { count: buildCount })} />
          )}
          {acceptedAnswerCount > 0 && (
            <Tag
              icon="checkmark-circle-outline"
              tone="success"
              label={t("detail.acceptedAnswerCount", { count: acceptedAnswerCount })}
            />
          )}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xs, paddingVertical: spacing.sm },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm, paddingBottom: spacing.sm },
});
