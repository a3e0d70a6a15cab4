import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { MenuButton } from "@/components/ui/MenuButton";
import { useAccountScope } from "@/hooks/useAccountScope";
import { useEditActions } from "@/hooks/useEditActions";
import { useToast } from "@/hooks/useOverlays";
import { useReportActions } from "@/hooks/useReportActions";
import { useShareLink } from "@/hooks/useShareLink";
import { deleteBuild } from "@/lib/api/builds";
import type { Schemas } from "@/lib/api/types";
import { removeBuild } from "@/lib/builds/buildCache";

export function BuildHeaderActions({ build }: { build: Schemas["BuildSummary"] }): ReactElement {
  const { t } = useTranslation(["builds", "common"]);
  const { api, accountId } = useAccountScope();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const shareLink = useShareLink();
  const showToast = useToast();
  const { id } = build;
  const isPublic = build.status === "visible";

  const reportActions = useReportActions({
    targetType: "post",
    targetId: id,
    title: build.title,
    isPublic,
  });
  const editActions = useEditActions({
    onEdit: () => navigation.navigate("BuildEditor", { id }),
    deleteDialog: { title: t("detail.delete.title"), message: t("detail.delete.message") },
    onDelete: async () => {
      await deleteBuild(api, id);
      if (navigation.isFocused()) navigation.goBack();
      removeBuild(queryClient, id);
      showToast({ message: t("detail.delete.done") });
    },
  });

  return (
    <>
      {isPublic && (
        <IconButton
          icon="share-outline"
          label={t("common:actions.share")}
          onPress={() => shareLink("builds", id, build.title)}
        />
      )}
      <MenuButton actions={build.authorId === accountId ? editActions : reportActions} />
    </>
  );
}
