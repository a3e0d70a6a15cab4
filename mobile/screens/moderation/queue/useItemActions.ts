import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { SheetAction } from "@/contexts/OverlayContext";
import { useAccountScope } from "@/hooks/useAccountScope";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { Schemas } from "@/lib/api/types";

import { useModerationMutation } from "../useModerationAction";

type Item = Schemas["ModerationItem"];
type ItemAction = "approve" | "reject" | "dismiss" | "hide" | "suspend";

interface ItemButton {
  action: ItemAction;
  variant: "primary" | "secondary" | "danger";
}

interface ItemActions {
  /** The two decisions that take the item out of its queue. */
  buttons: ItemButton[];
  /** The actions on the item's author. */
  menuActions: SheetAction[];
  isDisabled: boolean;
  pendingAction: Schemas["ModerationActionKind"] | undefined;
  startAction: (action: ItemAction) => void;
}

function getButtons({ reports, targetType, author }: Item): ItemButton[] {
  if (reports.length === 0) {
    return [
      { action: "reject", variant: "secondary" },
      { action: "approve", variant: "primary" },
    ];
  }
  const isActiveMember = targetType === "user" && author?.status === "active";
  return [
    { action: "dismiss", variant: "secondary" },
    { action: isActiveMember ? "suspend" : "hide", variant: "danger" },
  ];
}

export function useItemActions(item: Item): ItemActions {
  const { t } = useTranslation("moderation");
  const navigation = useNavigation();
  const { accountId } = useAccountScope();
  const isOnline = useIsOnline();
  const { mutate, isPending, variables } = useModerationMutation();
  const { targetType, targetId, title, author, reports } = item;

  function startAction(action: ItemAction): void {
    const target = { targetType, targetId, reportId: reports[0]?.id };
    if (action === "approve") mutate({ action, ...target, revision: item.revision });
    else if (action === "dismiss") mutate({ action, ...target });
    else navigation.navigate("ModerationReason", { action, title, ...target });
  }

  function getMenuAction({ user, status }: Schemas["AuthorHistory"]): SheetAction {
    const target = { targetType: "user", targetId: user.id } as const;
    if (status === "suspended") {
      return {
        label: t("actions.unsuspend"),
        icon: "lock-open-outline",
        onPress: () => mutate({ action: "unsuspend", ...target }),
      };
    }
    if (targetType === "user") {
      return {
        label: t("actions.hideProfile"),
        icon: "eye-off-outline",
        isDestructive: true,
        onPress: () => startAction("hide"),
      };
    }
    return {
      label: t("actions.suspend"),
      icon: "ban-outline",
      isDestructive: true,
      onPress: () =>
        navigation.navigate("ModerationReason", {
          action: "suspend",
          title: user.displayName,
          ...target,
        }),
    };
  }

  return {
    buttons: getButtons(item),
    menuActions: author && author.user.id !== accountId ? [getMenuAction(author)] : [],
    isDisabled: !isOnline || isPending,
    pendingAction: isPending ? variables.action : undefined,
    startAction,
  };
}
