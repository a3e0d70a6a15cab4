import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { MAX_BAR_FONT_SCALE, radii, spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { createThemedStyles } from "@/hooks/useTheme";
import type { QueueName } from "@/lib/api/moderation";
import type { Schemas } from "@/lib/api/types";

const COUNTERS = [
  { name: "events", countName: "eventCount" },
  { name: "places", countName: "placeCount" },
  { name: "reports", countName: "reportedItemCount" },
] as const;

interface QueueCountersProps {
  counts: Schemas["ModerationCounts"] | undefined;
  value: QueueName;
  onChange: (name: QueueName) => void;
}

export function QueueCounters({ counts, value, onChange }: QueueCountersProps): ReactElement {
  const { t } = useTranslation("moderation");
  const { formatNumber } = useFormat();
  const styles = useStyles();

  return (
    <View role="tablist" style={styles.row}>
      {COUNTERS.map(({ name, countName }) => {
        const isSelected = name === value;
        return (
          <Touchable
            key={name}
            accessibilityRole="tab"
            aria-selected={isSelected}
            onPress={() => onChange(name)}
            style={[styles.counter, isSelected && styles.selected]}
          >
            <Text
              variant="title"
              color={isSelected ? "onFill" : "text"}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {counts ? formatNumber(counts[countName]) : "–"}
            </Text>
            <Text
              variant="labelStrong"
              color={isSelected ? "onFill" : "textSecondary"}
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {t(`queues.${name}`)}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.card,
    paddingBottom: spacing.sm,
  },
  counter: {
    flex: 1,
    alignItems: "center",
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accentFill },
}));
