import { useNavigation } from "@react-navigation/native";
import type { FlashListRef } from "@shopify/flash-list";
import { type ReactElement, useMemo, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useRouteCorridor } from "@/hooks/useRouteCorridor";
import { useStopEditing } from "@/hooks/useStopEditing";
import type { CorridorPlace } from "@/lib/places/routeCorridor";
import { getTripPath } from "@/lib/trips/mapFeatures";
import { createPlaceStop, getInsertionIndex } from "@/lib/trips/stops";
import type { Trip } from "@/lib/trips/trip";
import type { ScreenProps } from "@/navigation/types";

import { MissingTripScreen } from "../MissingTripScreen";
import { useTrip } from "../useTrip";
import { CorridorFilters, DEFAULT_CORRIDOR_SEARCH } from "./CorridorFilters";
import { CorridorList } from "./CorridorList";
import { CorridorMap } from "./CorridorMap";
import { EmptyCorridor } from "./EmptyCorridor";

export function RouteCorridorScreen({ route }: ScreenProps<"RouteCorridor">): ReactElement {
  const trip = useTrip(route.params.tripId);
  return trip ? <RouteCorridor trip={trip} /> : <MissingTripScreen />;
}

function RouteCorridor({ trip: currentTrip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation("trips");
  const navigation = useNavigation();
  const { addStop } = useStopEditing();
  const listRef = useRef<FlashListRef<CorridorPlace>>(null);
  const [search, setSearch] = useState(DEFAULT_CORRIDOR_SEARCH);
  const [selectedItem, setSelectedItem] = useState<CorridorPlace>();
  // An insertion drops the route. Searching again while the screen slides out would only stutter.
  const [closingTrip, setClosingTrip] = useState<Trip>();
  const trip = closingTrip ?? currentTrip;

  const path = useMemo(() => getTripPath(trip.stops, trip.route), [trip.stops, trip.route]);
  const corridor = useRouteCorridor(path.geometry, search.filters, search.radiusKm * 1000);

  function insertPlace({ place, distanceAlongRouteM }: CorridorPlace): void {
    const index = getInsertionIndex(path, distanceAlongRouteM);
    if (closingTrip || !addStop(trip.id, createPlaceStop(place), index)) return;
    setClosingTrip(trip);
    navigation.goBack();
  }

  function revealItem(item: CorridorPlace): void {
    setSelectedItem(item);
    listRef.current?.scrollToItem({ item });
  }

  return (
    <Screen>
      <ScreenHeader title={t("corridor.title")} subtitle={trip.name} />
      <CorridorMap
        trip={trip}
        items={corridor.items}
        selectedId={selectedItem?.place.id}
        onSelect={revealItem}
      />
      <CorridorFilters search={search} onChange={setSearch} />
      <CorridorList
        key={JSON.stringify(search)}
        ref={listRef}
        trip={trip}
        corridor={corridor}
        empty={<EmptyCorridor search={search} onChange={setSearch} />}
        onAdd={insertPlace}
        onFirstVisibleChange={setSelectedItem}
      />
    </Screen>
  );
}
