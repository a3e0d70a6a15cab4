import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useMemo } from "react";
import { useTranslation } from "react-i18next";

import { TripDownloadRow } from "@/components/map/TripDownloadRow";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { getTripPath } from "@/lib/trips/mapFeatures";
import type { Trip } from "@/lib/trips/trip";

export function TripTools({ trip: { id, name, stops, route } }: { trip: Trip }): ReactElement {
  const { t } = useTranslation("trips");
  const navigation = useNavigation();
  const { geometry } = useMemo(() => getTripPath(stops, route), [stops, route]);

  return (
    <RowGroup>
      <ListRow
        icon="moon-outline"
        title={t("corridor.title")}
        subtitle={t("corridor.hint")}
        onPress={() => navigation.navigate("RouteCorridor", { tripId: id })}
      />
      <TripDownloadRow tripId={id} name={name} geometry={geometry} />
    </RowGroup>
  );
}
