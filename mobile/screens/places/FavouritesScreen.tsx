import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PlaceCard, PlaceCardSkeleton } from "@/components/map/PlaceCard";
import { PendingChanges } from "@/components/sync/PendingChanges";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useIsSyncDelayed } from "@/hooks/useIsSyncDelayed";
import { useSyncedList } from "@/hooks/useSyncedList";
import type { ScreenProps } from "@/navigation/types";

import { FavouriteButton } from "./FavouriteButton";
import { usePlaceArea } from "./usePlaceArea";

export function FavouritesScreen({ navigation }: ScreenProps<"Favourites">): ReactElement {
  const { t } = useTranslation("places");
  const query = useSyncedList("favourites");
  const isSyncDelayed = useIsSyncDelayed();
  const formatArea = usePlaceArea();

  return (
    <Screen>
      <ScreenHeader title={t("favourites.title")} />
      <PagedList
        query={query}
        renderItem={({ item: place }) => (
          <PlaceCard
            place={place}
            detail={formatArea(place)}
            trailing={<FavouriteButton hasUndo place={place} />}
            onPress={() => navigation.navigate("PlaceDetail", { id: place.id })}
          />
        )}
        header={isSyncDelayed && <PendingChanges />}
        skeleton={<PlaceCardSkeleton />}
        empty={
          <EmptyState
            icon="heart-outline"
            title={t("favourites.emptyTitle")}
            message={t("favourites.emptyMessage")}
            action={{
              label: t("favourites.openMap"),
              onPress: () => navigation.popTo("Tabs", { screen: "Map" }),
            }}
          />
        }
      />
    </Screen>
  );
}
