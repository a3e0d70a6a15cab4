import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { MenuButton } from "@/components/ui/MenuButton";
import { useAccount } from "@/hooks/useAccount";
import { useApi } from "@/hooks/useApi";
import { useContentActions } from "@/hooks/useContentActions";
import { useToast } from "@/hooks/useOverlays";
import { useShareLink } from "@/hooks/useShareLink";
import { deletePlace } from "@/lib/api/places";
import { hasDetails, type PlaceSummary } from "@/lib/places/types";

import { FavouriteButton } from "../FavouriteButton";
import { usePlaceChange } from "../usePlaceChange";

export function PlaceHeaderActions({ place }: { place: PlaceSummary }): ReactElement {
  const { t } = useTranslation(["places", "common"]);
  const api = useApi();
  const account = useAccount();
  const navigation = useNavigation();
  const shareLink = useShareLink();
  const showToast = useToast();
  const applyPlaceChange = usePlaceChange();
  const { id, name } = place;
  const { editAction, deleteAction, reportAction } = useContentActions({
    targetType: "place",
    targetId: id,
    onEdit: () => navigation.navigate("PlaceEditor", { id }),
    deleteDialog: { title: t("detail.deleteTitle"), message: t("detail.deleteMessage") },
    onDelete: async () => {
      await deletePlace(api, id);
      if (navigation.isFocused()) navigation.goBack();
      applyPlaceChange({ before: place });
      showToast({ message: t("detail.deleted") });
    },
  });

  const isApproved = place.status === "approved";
  const isSubmitter = account !== null && hasDetails(place) && place.submitterId === account.id;
  const isEditable = account?.role === "moderator" || (isSubmitter && !isApproved);
  const actions = [
    ...(isEditable ? [editAction, deleteAction] : []),
    ...(isApproved && !isSubmitter ? [reportAction] : []),
  ];
  return (
    <>
      <FavouriteButton place={place} />
      {isApproved && (
        <IconButton
          icon="share-outline"
          label={t("common:actions.share")}
          onPress={() => shareLink("places", id, name)}
        />
      )}
      {actions.length > 0 && <MenuButton actions={actions} />}
    </>
  );
}
