import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { PlaceCard } from "@/components/map/PlaceCard";
import { IconButton } from "@/components/ui/IconButton";
import { useFormat } from "@/hooks/useFormat";
import type { CorridorPlace } from "@/lib/places/routeCorridor";

interface CorridorRowProps {
  item: CorridorPlace;
  isStop: boolean;
  onAdd: (item: CorridorPlace) => void;
}

export function CorridorRow({ item, isStop, onAdd }: CorridorRowProps): ReactElement {
  const { t } = useTranslation("trips");
  const navigation = useNavigation();
  const { formatRouteDistance } = useFormat();
  const { place } = item;

  return (
    <PlaceCard
      place={place}
      detail={t("corridor.detail", {
        along: formatRouteDistance(item.distanceAlongRouteM),
        offset: formatRouteDistance(item.distanceFromRouteM),
      })}
      trailing={
        <IconButton
          color="accent"
          icon={isStop ? "checkmark" : "add-circle"}
          label={t(isStop ? "corridor.isStop" : "corridor.add", { name: place.name })}
          disabled={isStop}
          onPress={() => onAdd(item)}
        />
      }
      onPress={() => navigation.navigate("PlaceDetail", { id: place.id })}
    />
  );
}
