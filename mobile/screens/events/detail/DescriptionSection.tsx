import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Section } from "@/components/ui/Section";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";
import type { Schemas } from "@/lib/api/types";

export function DescriptionSection({ event }: { event: Schemas["Event"] }): ReactElement | null {
  const { t } = useTranslation("events");
  const { description, keywords } = event;
  if (!description && keywords.length === 0) return null;
  return (
    <Section title={t("detail.about")}>
      {description ? <Text selectable>{description}</Text> : null}
      {keywords.length > 0 && (
        <View style={styles.keywords}>
          {keywords.map((keyword, index) => (
            <Tag key={index} label={keyword} />
          ))}
        </View>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  keywords: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
