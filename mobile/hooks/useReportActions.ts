import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { SheetAction } from "@/contexts/OverlayContext";
import type { Schemas } from "@/lib/api/types";

import { useAccount } from "./useAccount";
import { useMemberAction } from "./useMemberAction";

export interface ReportTarget {
  targetType: Schemas["TargetType"];
  targetId: string;
  /** Names the item on the moderator's reason form. */
  title: string;
  /** False for an item that is pending, rejected or hidden, and for a suspended member. */
  isPublic: boolean;
}

/** Returns the action sheet rows for another member's item: Report and, for a moderator, Hide or Suspend. */
export function useReportActions({
  targetType,
  targetId,
  title,
  isPublic,
}: ReportTarget): SheetAction[] {
  const { t } = useTranslation(["moderation", "common"]);
  const navigation = useNavigation();
  const isModerator = useAccount()?.role === "moderator";
  const reportItem = useMemberAction(() => navigation.navigate("Report", { targetType, targetId }));
  if (!isPublic) return [];

  const reportAction: SheetAction = {
    label: t("common:actions.report"),
    icon: "flag-outline",
    onPress: reportItem,
  };
  if (!isModerator) return [reportAction];

  const action = targetType === "user" ? "suspend" : "hide";
  return [
    reportAction,
    {
      label: t(`actions.${action}`),
      icon: action === "suspend" ? "hand-left-outline" : "eye-off-outline",
      isDestructive: true,
      onPress: () =>
        navigation.navigate("ModerationReason", { action, targetType, targetId, title }),
    },
  ];
}
