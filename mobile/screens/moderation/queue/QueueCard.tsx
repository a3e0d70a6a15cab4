import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Skeleton } from "@/components/ui/Skeleton";
import { sizes, spacing } from "@/constants/theme";
import type { Schemas } from "@/lib/api/types";

import { AuthorHistoryRow } from "./AuthorHistoryRow";
import { ItemContent } from "./ItemContent";
import { ReportList } from "./ReportList";
import { useItemActions } from "./useItemActions";

export function QueueCard({ item }: { item: Schemas["ModerationItem"] }): ReactElement {
  const { t } = useTranslation("moderation");
  const { buttons, menuActions, isDisabled, pendingAction, startAction } = useItemActions(item);

  return (
    <View role="group" aria-label={item.title}>
      <Card>
        <ItemContent item={item} />
        <ReportList reports={item.reports} authorName={item.author?.user.displayName} />
        {item.author && <AuthorHistoryRow author={item.author} menuActions={menuActions} />}
        <View style={styles.buttons}>
          {buttons.map(({ action, variant }) => (
            <Button
              key={action}
              isExpanded
              size="small"
              variant={variant}
              label={t(`actions.${action}`, {
                context: item.isHidden && item.targetType !== "user" ? "hidden" : undefined,
              })}
              isLoading={pendingAction === action}
              disabled={isDisabled}
              onPress={() => startAction(action)}
            />
          ))}
        </View>
      </Card>
    </View>
  );
}

export function QueueCardSkeleton(): ReactElement {
  return (
    <Card>
      <Skeleton width="70%" height={24} />
      <Skeleton />
      <Skeleton width="50%" />
      <Skeleton height={sizes.touchTarget} />
    </Card>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.gap },
});
