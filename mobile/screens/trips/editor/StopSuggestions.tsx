import { useQuery } from "@tanstack/react-query";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useSyncState } from "@/contexts/SyncContext";
import { useApi } from "@/hooks/useApi";
import { useFormat } from "@/hooks/useFormat";
import { listUpcomingEvents } from "@/lib/api/trips";
import { getDistanceM, type Position } from "@/lib/geo/position";
import { createPlaceStop } from "@/lib/trips/stops";
import type { Stop } from "@/lib/trips/trip";

const SUGGESTION_COUNT = 4;

interface SuggestionProps {
  near: Position | undefined;
  onPick: (stop: Stop) => void;
}

export function StopSuggestions({
  near,
  onPick,
  onOpenMap,
}: SuggestionProps & { onOpenMap: () => void }): ReactElement {
  const { t } = useTranslation("trips");
  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag">
      <ListRow
        icon="map-outline"
        title={t("picker.map")}
        subtitle={t("picker.mapHint")}
        onPress={onOpenMap}
      />
      <FavouriteSuggestions near={near} onPick={onPick} />
      <EventSuggestions onPick={onPick} />
    </ScrollView>
  );
}

function FavouriteSuggestions({ near, onPick }: SuggestionProps): ReactElement | null {
  const { t } = useTranslation(["trips", "common"]);
  const { formatRouteDistance } = useFormat();
  const favourites = useSyncState((state) => state.favourites);
  const [visibleCount, setVisibleCount] = useState(SUGGESTION_COUNT);
  if (favourites.length === 0) return null;

  const suggestions = favourites
    .map((place) => ({ place, distanceM: near ? getDistanceM(near, place) : 0 }))
    .sort((first, second) => first.distanceM - second.distanceM)
    .slice(0, visibleCount);
  const showMore = {
    label: t("common:actions.showMore"),
    onPress: () => setVisibleCount(visibleCount * SUGGESTION_COUNT),
  };

  return (
    <Section
      title={t("picker.favourites")}
      action={favourites.length > visibleCount ? showMore : undefined}
    >
      <View>
        {suggestions.map(({ place, distanceM }) => (
          <ListRow
            key={place.id}
            icon="heart"
            title={place.name}
            value={near && formatRouteDistance(distanceM)}
            trailing={null}
            onPress={() => onPick(createPlaceStop(place))}
          />
        ))}
      </View>
    </Section>
  );
}

function EventSuggestions({ onPick }: Pick<SuggestionProps, "onPick">): ReactElement | null {
  const { t } = useTranslation("trips");
  const { formatDateRange } = useFormat();
  const api = useApi();
  const { data: events } = useQuery({
    queryKey: ["stopSuggestions", "events"],
    queryFn: ({ signal }) => listUpcomingEvents(api, SUGGESTION_COUNT, signal),
  });
  if (!events?.length) return null;

  return (
    <Section title={t("picker.events")}>
      <View>
        {events.map(({ id, name, lat, lon, startDate, endDate, venue }) => (
          <ListRow
            key={id}
            icon="calendar-outline"
            title={name}
            subtitle={`${formatDateRange(startDate, endDate)} · ${venue}`}
            trailing={null}
            onPress={() => onPick({ label: name, lat, lon, refType: "event", refId: id })}
          />
        ))}
      </View>
    </Section>
  );
}
