import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { PhotoCard } from "@/components/media/PhotoCard";
import { Avatar } from "@/components/ui/Avatar";
import { ClampedText } from "@/components/ui/ClampedText";
import { Icon } from "@/components/ui/Icon";
import { StatusTag } from "@/components/ui/StatusTag";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import type { Schemas } from "@/lib/api/types";

import { QuestionTag } from "./QuestionTag";

export const BuildCard = memo(function BuildCard({
  build,
}: {
  build: Schemas["BuildSummary"];
}): ReactElement {
  const { t } = useTranslation("builds");
  const { formatRelativeTime, formatNumber } = useFormat();
  const navigation = useNavigation();
  return (
    <PhotoCard
      mediaKey={build.coverKey}
      blurhash={build.coverBlurhash}
      title={build.title}
      tags={
        <>
          <StatusTag isOnPhoto status={build.status} />
          <QuestionTag isOnPhoto build={build} />
        </>
      }
      onPress={() => navigation.navigate("BuildDetail", { id: build.id })}
    >
      <View style={styles.caption}>
        <Avatar user={build.author} size={34} />
        <View style={styles.byline}>
          <ClampedText variant="labelStrong" numberOfLines={1}>
            {build.author.displayName}
          </ClampedText>
          <ClampedText variant="metadata" color="textSecondary" numberOfLines={1}>
            {`${t(`categories.${build.category}`)} · ${formatRelativeTime(build.createdAt)}`}
          </ClampedText>
        </View>
        <View
          role="img"
          aria-label={t("answers.count", { count: build.answerCount })}
          style={styles.answerCount}
        >
          <Icon name="chatbubble-outline" size={18} color="textSecondary" />
          <Text variant="labelStrong" color="textSecondary">
            {formatNumber(build.answerCount)}
          </Text>
        </View>
      </View>
    </PhotoCard>
  );
});

const styles = StyleSheet.create({
  caption: { flexDirection: "row", alignItems: "center", gap: 10 },
  byline: { flex: 1 },
  answerCount: { flexDirection: "row", alignItems: "center", gap: 6, paddingRight: spacing.xs },
});
