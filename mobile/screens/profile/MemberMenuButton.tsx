import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MenuButton } from "@/components/ui/MenuButton";
import type { SheetAction } from "@/contexts/OverlayContext";
import { useBlocking } from "@/hooks/useBlocking";
import { useMemberAction } from "@/hooks/useMemberAction";
import { useReportActions } from "@/hooks/useReportActions";
import type { Schemas } from "@/lib/api/types";

export function MemberMenuButton({ user }: { user: Schemas["User"] }): ReactElement {
  const { t } = useTranslation("profile");
  const reportActions = useReportActions({
    targetType: "user",
    targetId: user.id,
    title: user.displayName,
    isPublic: user.status === "active",
  });
  const blockUser = useMemberAction(useBlocking().blockUser, { isPrivate: true });
  const blockAction: SheetAction = {
    icon: "ban-outline",
    label: t("block.action"),
    isDestructive: true,
    onPress: () => blockUser(user),
  };
  return <MenuButton actions={user.isBlocked ? reportActions : [...reportActions, blockAction]} />;
}
