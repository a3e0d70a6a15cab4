import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { radii, spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { createThemedStyles } from "@/hooks/useTheme";
import type { Schemas } from "@/lib/api/types";

import { DeletedItem } from "./DeletedItem";
import { PhotoComparison } from "./PhotoComparison";
import { ReportedMessages } from "./ReportedMessages";

const COLLAPSED_REPORT_COUNT = 3;

interface ReportListProps {
  reports: Schemas["Report"][];
  authorName: string | undefined;
}

export function ReportList({ reports, authorName }: ReportListProps): ReactElement | null {
  const { t } = useTranslation(["moderation", "common"]);
  const { formatRelativeTime } = useFormat();
  const styles = useStyles();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleReports = isExpanded ? reports : reports.slice(0, COLLAPSED_REPORT_COUNT);
  if (reports.length === 0) return null;

  return (
    <View style={styles.list}>
      {visibleReports.map(({ id, reason, createdAt, note, deletedItem, messages, photoMatch }) => (
        <View key={id} style={styles.report}>
          <View style={styles.heading}>
            <Icon name="flag" size={14} color="warning" />
            <Text variant="labelStrong" color="warning" style={styles.reason}>
              {t(`reasons.${reason}`)}
            </Text>
            <Text variant="metadata" color="textSecondary">
              {formatRelativeTime(createdAt)}
            </Text>
          </View>
          {reason === "possible_dealer" && <Text variant="label">{t("dealerExplanation")}</Text>}
          {note ? <Text variant="label">{note}</Text> : null}
          {deletedItem && <DeletedItem item={deletedItem} />}
          {messages && <ReportedMessages messages={messages} authorName={authorName} />}
          {photoMatch && <PhotoComparison match={photoMatch} />}
        </View>
      ))}
      {visibleReports.length < reports.length && (
        <Button
          variant="ghost"
          size="small"
          label={t("common:actions.showMore")}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: {
    gap: spacing.gap,
    padding: spacing.gap,
    borderRadius: radii.input,
    backgroundColor: colors.background,
  },
  report: { gap: spacing.xs },
  heading: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  reason: { flex: 1 },
}));
