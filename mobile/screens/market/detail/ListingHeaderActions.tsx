import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { MenuButton } from "@/components/ui/MenuButton";
import { useApi } from "@/hooks/useApi";
import { useEditActions } from "@/hooks/useEditActions";
import { useToast } from "@/hooks/useOverlays";
import { useReportActions } from "@/hooks/useReportActions";
import { useShareLink } from "@/hooks/useShareLink";
import { deleteListing } from "@/lib/api/listings";
import type { Schemas } from "@/lib/api/types";
import { removeListing } from "@/lib/market/listingCache";

interface ListingHeaderActionsProps {
  listing: Schemas["ListingSummary"];
  isSeller: boolean;
}

export function ListingHeaderActions({
  listing: { id, title, status },
  isSeller,
}: ListingHeaderActionsProps): ReactElement {
  const { t } = useTranslation(["market", "common"]);
  const api = useApi();
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  const shareLink = useShareLink();
  const showToast = useToast();

  const isPublic = status !== "hidden";
  const reportActions = useReportActions({ targetType: "listing", targetId: id, title, isPublic });
  const editActions = useEditActions({
    onEdit: () => navigation.navigate("ListingEditor", { id }),
    deleteDialog: { title: t("deletion.title"), message: t("deletion.message") },
    onDelete: async () => {
      await deleteListing(api, id);
      if (navigation.isFocused()) navigation.goBack();
      removeListing(queryClient, id);
      showToast({ message: t("deletion.done") });
    },
  });

  return (
    <>
      {isPublic && (
        <IconButton
          icon="share-outline"
          label={t("common:actions.share")}
          onPress={() => shareLink("listings", id, title)}
        />
      )}
      <MenuButton actions={isSeller ? editActions : reportActions} />
    </>
  );
}
