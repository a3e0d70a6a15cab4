import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { spacing } from "@/constants/theme";
import type { Schemas } from "@/lib/api/types";

type Reason = Schemas["ReportInput"]["reason"];

export const REPORT_REASONS: readonly Reason[] = ["spam", "fake", "offensive", "other"];

interface ReportReasonOptionsProps {
  value: Reason | null;
  onChange: (reason: Reason) => void;
}

export function ReportReasonOptions({ value, onChange }: ReportReasonOptionsProps): ReactElement {
  const { t } = useTranslation("moderation");
  return (
    <View role="radiogroup" aria-label={t("report.reason")}>
      {REPORT_REASONS.map((reason) => {
        const isChecked = reason === value;
        return (
          <Touchable
            key={reason}
            accessibilityRole="radio"
            aria-checked={isChecked}
            onPress={() => onChange(reason)}
            style={styles.option}
          >
            <Icon
              name={isChecked ? "radio-button-on" : "radio-button-off"}
              size={24}
              color={isChecked ? "accent" : "inputBorder"}
            />
            <View style={styles.texts}>
              <Text variant="bodyStrong">{t(`reasons.${reason}`)}</Text>
              <Text variant="label" color="textSecondary">
                {t(`report.descriptions.${reason}`)}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  option: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.gap,
    paddingVertical: spacing.sm,
  },
  texts: { flex: 1 },
});
