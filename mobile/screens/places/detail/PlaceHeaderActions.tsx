import { useNavigation } from "@react-navigation/native";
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
import { deletePlace } from "@/lib/api/places";
import type { PlaceSummary } from "@/lib/places/types";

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
  const isPublic = place.status === "approved";
  const reportActions = useReportActions({
    targetType: "place",
    targetId: id,
    title: name,
    isPublic,
  });
  const editActions = useEditActions({
    onEdit: () => navigation.navigate("PlaceEditor", { id }),
    deleteDialog: { title: t("detail.deleteTitle"), message: t("detail.deleteMessage") },
    onDelete: async () => {
      await deletePlace(api, id);
      if (navigation.isFocused()) navigation.goBack();
      applyPlaceChange({ before: place });
      showToast({ message: t("detail.deleted") });
    },
  });

  const actions = [
    ...(canChangeSubmission(place, account) ? editActions : []),
    ...(isSubmitter(place, account) ? [] : reportActions),
  ];
  return (
    <>
      <FavouriteButton place={place} />
      {isPublic && (
        <IconButton
          icon="share-outline"
          label={t("common:actions.share")}
          onPress={() => shareLink("places", id, name)}
        />
      )}
      <MenuButton actions={actions} />
    </>
  );
}
