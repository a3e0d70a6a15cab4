import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import { ActionBar } from "@/components/ui/ActionBar";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { useStopEditing } from "@/hooks/useStopEditing";
import { MIN_STOP_COUNT, type Stop, type Trip } from "@/lib/trips/trip";

import { useTripSyncStatus } from "../useTrip";
import { OpenInSheet } from "./OpenInSheet";
import { RouteSummary } from "./RouteSummary";
import { StopList } from "./StopList";
import { StopPicker } from "./StopPicker";
import { TripMap } from "./TripMap";
import { RouteCorridorLink, TripDownload } from "./TripTools";
import { useStopActions } from "./useStopActions";
import { useTripRoute } from "./useTripRoute";

type EditorSheet =
  { type: "openIn" } | { type: "addStop" } | { type: "replaceStop"; index: number };

interface TripEditorProps {
  trip: Trip;
  headerActions: ReactNode;
  notice: ReactNode;
  onAddStop: (stop: Stop) => void;
}

export function TripEditor({
  trip,
  headerActions,
  notice,
  onAddStop,
}: TripEditorProps): ReactElement {
  const { t } = useTranslation("trips");
  const [sheet, setSheet] = useState<EditorSheet>();
  const [isMapExpanded, setIsMapExpanded] = useState(false);
  const tripRoute = useTripRoute(trip);
  const syncStatus = useTripSyncStatus(trip.id);
  const { checkCapacity, replaceStopAt } = useStopEditing();
  const stopActions = useStopActions(trip, (index) => setSheet({ type: "replaceStop", index }));

  const { stops } = trip;
  const isRoutable = stops.length >= MIN_STOP_COUNT;
  const subtitleParts = [
    stops.length > 0 && t("stopCount", { count: stops.length }),
    syncStatus && t(`status.${syncStatus}`),
  ];
  const closeSheet = (): void => setSheet(undefined);

  return (
    <Screen>
      <ScreenHeader
        title={trip.name}
        subtitle={subtitleParts.filter(Boolean).join(" · ")}
        actions={headerActions}
      />
      <TripMap
        stops={stops}
        route={tripRoute.route}
        isExpanded={isMapExpanded}
        onExpandedChange={setIsMapExpanded}
        onAddStop={onAddStop}
        onStopPress={stopActions.showOptions}
      />
      {!isMapExpanded && (
        <StopList
          stops={stops}
          legs={tripRoute.route?.legs}
          actions={stopActions}
          header={
            <>
              {notice}
              {isRoutable && <RouteSummary {...tripRoute} />}
              {isRoutable && <RouteCorridorLink tripId={trip.id} />}
            </>
          }
          footer={
            isRoutable ? (
              <TripDownload trip={trip} />
            ) : (
              <Notice message={t("editor.needsSecondStop")} />
            )
          }
        />
      )}
      <ActionBar>
        <Button
          isExpanded
          isInBar
          icon={isRoutable ? undefined : "add"}
          variant={isRoutable ? "secondary" : "primary"}
          label={t("stop.add")}
          onPress={() => checkCapacity(stops) && setSheet({ type: "addStop" })}
        />
        {isRoutable && (
          <Button
            isExpanded
            isInBar
            label={t("openIn.title")}
            onPress={() => setSheet({ type: "openIn" })}
          />
        )}
      </ActionBar>

      {sheet?.type === "openIn" && <OpenInSheet trip={trip} onClose={closeSheet} />}
      {sheet?.type === "addStop" && (
        <StopPicker
          title={t("stop.add")}
          near={stops.at(-1)}
          onPick={onAddStop}
          onClose={closeSheet}
        />
      )}
      {sheet?.type === "replaceStop" && (
        <StopPicker
          title={t("stop.replace")}
          near={stops.at(sheet.index)}
          onPick={(stop) => replaceStopAt(trip.id, sheet.index, stop)}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}
