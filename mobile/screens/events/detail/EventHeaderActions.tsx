import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { MenuButton } from "@/components/ui/MenuButton";
import { useAccount } from "@/hooks/useAccount";
import { useApi } from "@/hooks/useApi";
import { useEditActions } from "@/hooks/useEditActions";
import { useToast } from "@/hooks/useOverlays";
import { useReportActions } from "@/hooks/useReportActions";
import { useShareLink } from "@/hooks/useShareLink";
import { canChangeSubmission, isSubmitter } from "@/lib/account/permissions";
import { deleteEvent, eventKeys } from "@/lib/api/events";
import type { Schemas } from "@/lib/api/types";
import { reloadEventLists } from "@/lib/events/eventCache";

export function EventHeaderActions({ event }: { event: Schemas["Event"] }): ReactElement {
  const { t } = useTranslation(["events", "common"]);
  const api = useApi();
  const account = useAccount();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const shareLink = useShareLink();
  const showToast = useToast();
  const { id } = event;
  const isPublic = event.status === "approved";

  const reportActions = useReportActions({
    targetType: "event",
    targetId: id,
    title: event.name,
    isPublic,
  });
  const editActions = useEditActions({
    onEdit: () => navigation.navigate("EventEditor", { id }),
    deleteDialog:
      account?.role === "moderator"
        ? { title: t("detail.delete.title"), message: t("detail.delete.message") }
        : { title: t("detail.withdraw.title"), confirmLabel: t("detail.withdraw.action") },
    onDelete: async () => {
      await deleteEvent(api, id);
      if (navigation.isFocused()) navigation.goBack();
      queryClient.removeQueries({ queryKey: eventKeys.detail(id) });
      reloadEventLists(queryClient);
      showToast({ message: t("detail.delete.done") });
    },
  });
  const actions = [
    ...(canChangeSubmission(event, account) ? editActions : []),
    ...(isSubmitter(event, account) ? [] : reportActions),
  ];

  return (
    <>
      {isPublic && (
        <IconButton
          icon="share-outline"
          label={t("common:actions.share")}
          onPress={() => shareLink("events", id, event.name)}
        />
      )}
      <MenuButton actions={actions} />
    </>
  );
}
