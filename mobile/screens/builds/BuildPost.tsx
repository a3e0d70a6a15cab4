import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { QuestionTag } from "@/components/builds/QuestionTag";
import { Gallery } from "@/components/media/Gallery";
import { Section } from "@/components/ui/Section";
import { StatusNotice } from "@/components/ui/StatusNotice";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";
import type { Schemas } from "@/lib/api/types";
import type { BuildDetail } from "@/lib/builds/buildCache";

import { AuthorRow } from "./AuthorRow";

interface BuildPostProps {
  build: Schemas["BuildSummary"];
  /** Undefined while only the card's data is known. */
  detail: BuildDetail | undefined;
}

export function BuildPost({ build, detail }: BuildPostProps): ReactElement {
  const { t } = useTranslation("builds");
  return (
    <>
      <Gallery photoKeys={detail?.photoKeys ?? [build.coverKey]} blurhash={build.coverBlurhash} />
      <View style={styles.content}>
        {detail && <StatusNotice status={detail.status} reason={detail.hiddenReason} />}
        <Text role="heading" variant="title" selectable>
          {build.title}
        </Text>
        <AuthorRow item={build} trailing={<QuestionTag build={build} />} />
        {detail?.body ? <Text selectable>{detail.body}</Text> : null}
        {detail && detail.answerCount > 0 && (
          <Section title={t("answers.count", { count: detail.answerCount })} />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.gap, padding: spacing.gutter, paddingBottom: spacing.sm },
});
