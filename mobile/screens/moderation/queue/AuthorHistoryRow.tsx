import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { MemberRow } from "@/components/ui/MemberRow";
import { MenuButton } from "@/components/ui/MenuButton";
import { Tag } from "@/components/ui/Tag";
import { spacing } from "@/constants/theme";
import type { SheetAction } from "@/contexts/OverlayContext";
import { useFormat } from "@/hooks/useFormat";
import { useOpenTarget } from "@/hooks/useOpenTarget";
import { createThemedStyles } from "@/hooks/useTheme";
import type { Schemas } from "@/lib/api/types";

const HISTORY_TAGS = [
  { countName: "approvedCount", tone: "success" },
  { countName: "rejectedCount", tone: "warning" },
  { countName: "hiddenCount", tone: "danger" },
  { countName: "suspensionCount", tone: "danger" },
] as const;

interface AuthorHistoryRowProps {
  author: Schemas["AuthorHistory"];
  menuActions: SheetAction[];
}

export function AuthorHistoryRow({ author, menuActions }: AuthorHistoryRowProps): ReactElement {
  const { t } = useTranslation("moderation");
  const { formatTimestampDate } = useFormat();
  const styles = useStyles();
  const openTarget = useOpenTarget();
  const tags = HISTORY_TAGS.filter(({ countName }) => author[countName] > 0);
  const menuLabel = t("author.menu", { name: author.user.displayName });

  return (
    <View style={styles.author}>
      <MemberRow
        user={author.user}
        subtitle={t("author.joined", { date: formatTimestampDate(author.createdAt) })}
        onPress={() => openTarget({ targetType: "user", targetId: author.user.id })}
        trailing={menuActions.length > 0 && <MenuButton label={menuLabel} actions={menuActions} />}
      />
      <View style={styles.tags}>
        {author.status === "suspended" && (
          <Tag label={t("author.suspended")} tone="danger" icon="ban-outline" />
        )}
        {author.status === "active" && tags.length === 0 && <Tag label={t("author.noHistory")} />}
        {tags.map(({ countName, tone }) => (
          <Tag
            key={countName}
            tone={tone}
            label={t(`author.${countName}`, { total: author[countName] })}
          />
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  author: {
    paddingVertical: spacing.xs,
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.border,
  },
  tags: { flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
}));
