import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";

import { ListRow } from "@/components/ui/ListRow";
import { Section } from "@/components/ui/Section";
import { useSyncState } from "@/contexts/SyncContext";
import { useApi } from "@/hooks/useApi";
import { useFormat } from "@/hooks/useFormat";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { eventKeys, listEvents } from "@/lib/api/events";
import { getToday } from "@/lib/format/calendarDate";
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
  const today = getToday();
  const { items } = usePagedQuery({
    queryKey: eventKeys.list({ limit: SUGGESTION_COUNT }),
    fetchPage: (cursor, signal) =>
      listEvents(api, { limit: SUGGESTION_COUNT, today, cursor }, signal),
  });
  // The cached list can be weeks old.
  const events = items.filter(({ endDate }) => endDate >= today);
  if (events.length === 0) return null;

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
