import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "@/components/ui/IconButton";
import { useServices } from "@/contexts/ServicesContext";
import { useSync, useSyncState } from "@/contexts/SyncContext";
import { useMemberAction } from "@/hooks/useMemberAction";
import { useToast } from "@/hooks/useOverlays";
import type { PlaceSummary } from "@/lib/places/types";

interface FavouriteButtonProps {
  place: PlaceSummary;
  /** For a list from which the place disappears with its button. */
  hasUndo?: boolean;
}

export function FavouriteButton({ place, hasUndo = false }: FavouriteButtonProps): ReactElement {
  const { t } = useTranslation("places");
  const { playHaptic } = useServices();
  const sync = useSync();
  const showToast = useToast();
  const isFavourite = useSyncState((state) => state.favouriteIds.has(place.id));

  const setFavourite = useMemberAction(
    (nextIsFavourite: boolean) => {
      sync?.setFavourite(place, nextIsFavourite);
      playHaptic("impact");
      if (hasUndo && !nextIsFavourite) {
        showToast({
          message: t("favourites.removed"),
          onUndo: () => sync?.setFavourite(place, true),
        });
      }
    },
    { isPrivate: true },
  );

  return (
    <IconButton
      icon={isFavourite ? "heart" : "heart-outline"}
      color={isFavourite ? "danger" : "text"}
      label={t(isFavourite ? "favourites.remove" : "favourites.add")}
      onPress={() => setFavourite(!isFavourite)}
    />
  );
}
