import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActivityCard } from "@/components/ui/ActivityCard";
import { Avatar } from "@/components/ui/Avatar";
import { Button } from "@/components/ui/Button";
import { IconTile, type IconTileProps } from "@/components/ui/IconTile";
import { Tag } from "@/components/ui/Tag";
import { useContactAction } from "@/hooks/useContactAction";
import { useOpenTarget } from "@/hooks/useOpenTarget";
import type { Schemas } from "@/lib/api/types";

const appearances: Record<Schemas["NotificationKind"], IconTileProps> = {
  answer_created: { icon: "chatbubble-outline", tone: "accent" },
  answer_accepted: { icon: "ribbon-outline", tone: "success" },
  approved: { icon: "checkmark-circle-outline", tone: "success" },
  rejected: { icon: "close-circle-outline", tone: "danger" },
  hidden: { icon: "eye-off-outline", tone: "danger" },
  restored: { icon: "eye-outline", tone: "success" },
  suspended: { icon: "ban-outline", tone: "danger" },
  unsuspended: { icon: "lock-open-outline", tone: "success" },
};

export function NotificationCard({
  notification,
}: {
  notification: Schemas["Notification"];
}): ReactElement {
  const { t } = useTranslation(["notifications", "common"]);
  const queryClient = useQueryClient();
  const openTarget = useOpenTarget();
  const appealAction = useContactAction(t("common:notices.appeal"));
  const { kind, targetType, targetId, parentId, actor, isAutomatic, contactEmail } = notification;

  function getHeading(): string {
    if (kind === "hidden") return t(`hidden.${targetType}`);
    if (kind === "restored" && targetType === "user") return t("profileRestored");
    return t(`headings.${kind}`, { name: actor?.displayName ?? t("common:deletedMember") });
  }

  function openNotification(): void {
    // The cached item can be older than the change that the notification announces.
    void queryClient.invalidateQueries({
      predicate: ({ queryKey }) => queryKey.includes(parentId ?? targetId),
    });
    openTarget(notification);
  }

  return (
    <ActivityCard
      leading={actor ? <Avatar user={actor} /> : <IconTile {...appearances[kind]} />}
      heading={getHeading()}
      subject={targetType === "user" ? undefined : notification.title}
      reason={isAutomatic ? t("common:notices.hidden.message") : notification.reason}
      source={contactEmail && (isAutomatic ? t("automatic") : t("byModerator"))}
      createdAt={notification.createdAt}
      tag={!notification.isRead && <Tag label={t("new")} tone="accent" />}
      onPress={openNotification}
    >
      {contactEmail && appealAction ? (
        <Button variant="secondary" size="small" {...appealAction} />
      ) : null}
    </ActivityCard>
  );
}
