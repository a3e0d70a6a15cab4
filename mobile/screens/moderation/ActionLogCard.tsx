import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActivityCard } from "@/components/ui/ActivityCard";
import { Button } from "@/components/ui/Button";
import { IconTile, type IconTileProps } from "@/components/ui/IconTile";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useOpenTarget } from "@/hooks/useOpenTarget";
import type { Schemas } from "@/lib/api/types";

import { useModerationMutation } from "./useModerationAction";

const appearances: Record<Schemas["RecordedActionKind"], IconTileProps> = {
  approve: { icon: "checkmark-circle-outline", tone: "success" },
  reject: { icon: "close-circle-outline", tone: "danger" },
  hide: { icon: "eye-off-outline", tone: "danger" },
  restore: { icon: "eye-outline", tone: "success" },
  dismiss: { icon: "flag-outline", tone: "neutral" },
  suspend: { icon: "ban-outline", tone: "danger" },
  unsuspend: { icon: "lock-open-outline", tone: "success" },
  edit: { icon: "create-outline", tone: "accent" },
  delete: { icon: "trash-outline", tone: "danger" },
};

export function ActionLogCard({ entry }: { entry: Schemas["ModerationAction"] }): ReactElement {
  const { t } = useTranslation(["moderation", "common"]);
  const isOnline = useIsOnline();
  const openTarget = useOpenTarget();
  const { mutate, isPending, variables } = useModerationMutation();
  const { targetType, targetId } = entry;
  const reversal = entry.action === "suspend" ? "unsuspend" : "restore";
  const moderatorName = entry.moderator?.displayName ?? t("common:deletedMember");

  return (
    <ActivityCard
      leading={<IconTile {...appearances[entry.action]} />}
      heading={t(`results.${entry.action}`)}
      subject={`${t(`targets.${targetType}`)} · ${entry.title || t("common:deletedMember")}`}
      reason={entry.reason}
      source={entry.isAutomatic ? t("log.automatic") : moderatorName}
      createdAt={entry.createdAt}
      onPress={entry.action === "delete" ? undefined : () => openTarget(entry)}
    >
      {entry.isReversible && (
        <Button
          variant="secondary"
          size="small"
          label={t(`actions.${reversal}`)}
          // The list recycles a card, with its mutation, for another entry.
          isLoading={isPending && variables.targetId === targetId}
          disabled={!isOnline}
          onPress={() => mutate({ action: reversal, targetType, targetId })}
        />
      )}
    </ActivityCard>
  );
}
