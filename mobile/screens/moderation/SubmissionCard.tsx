import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActivityCard } from "@/components/ui/ActivityCard";
import { IconTile } from "@/components/ui/IconTile";
import { StatusTag } from "@/components/ui/StatusTag";
import { Tag } from "@/components/ui/Tag";
import { useOpenTarget } from "@/hooks/useOpenTarget";
import type { Schemas } from "@/lib/api/types";

import { targetIcons } from "./targetIcons";

export function SubmissionCard({
  submission,
}: {
  submission: Schemas["Submission"];
}): ReactElement {
  const { t } = useTranslation(["moderation", "common"]);
  const openTarget = useOpenTarget();
  const { id, targetType, name, status, reason, createdAt } = submission;
  const automaticReason = status === "hidden" ? t("common:notices.hidden.message") : undefined;

  return (
    <ActivityCard
      leading={<IconTile icon={targetIcons[targetType]} />}
      heading={name}
      reason={reason ?? automaticReason}
      source={t(`targets.${targetType}`)}
      createdAt={createdAt}
      tag={
        status === "approved" ? (
          <Tag label={t("results.approve")} tone="success" icon="checkmark-circle-outline" />
        ) : (
          <StatusTag status={status} />
        )
      }
      onPress={() => openTarget({ targetType, targetId: id })}
    />
  );
}
