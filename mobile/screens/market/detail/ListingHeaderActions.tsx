import { useNavigation } from "@react-navigation/native";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { MenuButton } from "@/components/ui/MenuButton";
import { useApi } from "@/hooks/useApi";
import { useContentActions } from "@/hooks/useContentActions";
import { useToast } from "@/hooks/useOverlays";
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

  const { editAction, deleteAction, reportAction } = useContentActions({
    targetType: "listing",
    targetId: id,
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
      {status !== "hidden" && (
        <IconButton
          icon="share-outline"
          label={t("common:actions.share")}
          onPress={() => shareLink("listings", id, title)}
        />
      )}
      <MenuButton actions={isSeller ? [editAction, deleteAction] : [reportAction]} />
    </>
  );
}
