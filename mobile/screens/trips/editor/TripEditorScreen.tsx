import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSync } from "@/contexts/SyncContext";
import { useStopEditing } from "@/hooks/useStopEditing";
import type { Stop, Trip } from "@/lib/trips/trip";
import type { ScreenProps } from "@/navigation/types";

import { MissingTripScreen } from "../MissingTripScreen";
import { TripOptionsButton } from "../TripOptionsButton";
import { useTrip } from "../useTrip";
import { ImportNotice } from "./ImportNotice";
import { TripEditor } from "./TripEditor";

const NO_STOPS: Stop[] = [];

export function TripEditorScreen({ navigation, route }: ScreenProps<"TripEditor">): ReactElement {
  const { tripId, importReport } = route.params;
  const { t } = useTranslation("trips");
  const sync = useSync();
  const { addStop } = useStopEditing();
  // Keeps the content in place while the screen slides out.
  const [deletedTrip, setDeletedTrip] = useState<Trip>();
  const trip = useTrip(tripId) ?? deletedTrip;
  if (tripId && !trip) return <MissingTripScreen />;

  function appendStop(stop: Stop): void {
    if (tripId) addStop(tripId, stop);
    else
      navigation.setParams({
        tripId: sync?.createTrip(t("nameFromStop", { label: stop.label }), [stop]),
      });
  }

  function closeDeletedTrip(): void {
    setDeletedTrip(trip);
    navigation.goBack();
  }

  return (
    <TripEditor
      trip={trip ?? { id: "", name: t("newTrip"), stops: NO_STOPS, updatedAt: "" }}
      headerActions={trip && <TripOptionsButton trip={trip} onDelete={closeDeletedTrip} />}
      notice={
        importReport && (
          <ImportNotice
            report={importReport}
            onDismiss={() => navigation.setParams({ importReport: undefined })}
          />
        )
      }
      onAddStop={appendStop}
    />
  );
}
