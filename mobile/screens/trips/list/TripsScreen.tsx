import type { ListRenderItemInfo } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GuestState } from "@/components/account/GuestState";
import { PendingChanges } from "@/components/sync/PendingChanges";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useAccount } from "@/hooks/useAccount";
import { useIsSyncDelayed } from "@/hooks/useIsSyncDelayed";
import { useSyncedList } from "@/hooks/useSyncedList";
import type { Trip } from "@/lib/trips/trip";
import type { ScreenProps } from "@/navigation/types";

import { TripCard, TripCardSkeleton } from "./TripCard";
import { useGpxImport } from "./useGpxImport";

function renderTrip({ item }: ListRenderItemInfo<Trip>): ReactElement {
  return <TripCard trip={item} />;
}

export function TripsScreen({ navigation }: ScreenProps<"Trips">): ReactElement {
  const { t } = useTranslation("trips");
  const account = useAccount();
  const query = useSyncedList("trips");
  const isSyncDelayed = useIsSyncDelayed();
  const { importGpx, isImporting } = useGpxImport();
  if (!account) return <GuestTripsScreen />;

  const addAction = { label: t("list.add"), onPress: () => navigation.navigate("TripEditor", {}) };
  const importAction = { label: t("import.action"), isLoading: isImporting, onPress: importGpx };

  return (
    <Screen>
      <ScreenHeader
        title={t("title")}
        actions={<Button isInBar variant="ghost" size="small" {...importAction} />}
      />
      <PagedList
        addAction={addAction}
        query={query}
        renderItem={renderTrip}
        header={isSyncDelayed && <PendingChanges />}
        skeleton={<TripCardSkeleton />}
        empty={
          <EmptyState
            icon="mci:map-marker-path"
            title={t("list.empty.title")}
            message={t("list.empty.message")}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}

function GuestTripsScreen(): ReactElement {
  const { t } = useTranslation("trips");

  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      <GuestState
        icon="mci:map-marker-path"
        title={t("list.guest.title")}
        message={t("list.guest.message")}
      />
    </Screen>
  );
}
