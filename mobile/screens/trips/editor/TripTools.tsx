import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { TripDownloadRow } from "@/components/map/TripDownloadRow";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { getTripPath } from "@/lib/trips/mapFeatures";
import type { Trip } from "@/lib/trips/trip";

export function RouteCorridorLink({ tripId }: { tripId: string }): ReactElement {
  const { t } = useTranslation("trips");
  const navigation = useNavigation();
  return (
    <RowGroup>
      <ListRow
        icon="moon"
        title={t("corridor.title")}
        onPress={() => navigation.navigate("RouteCorridor", { tripId })}
      />
    </RowGroup>
  );
}

export function TripDownload({ trip: { id, name, stops, route } }: { trip: Trip }): ReactElement {
  const { geometry } = useMemo(() => getTripPath(stops, route), [stops, route]);
  return (
    <RowGroup>
      <TripDownloadRow tripId={id} name={name} geometry={geometry} />
    </RowGroup>
  );
}
