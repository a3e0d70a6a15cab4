import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import type { SheetAction } from "@/contexts/OverlayContext";
import { useSync } from "@/contexts/SyncContext";
import type { Stop } from "@/lib/trips/trip";

import { useMemberAction } from "./useMemberAction";
import { useActionSheet } from "./useOverlays";
import { useStopEditing } from "./useStopEditing";

/** Returns a function that asks for a trip, or a new one, and appends a stop to it. */
export function useAddToTrip(): (stop: Stop) => void {
  const { t } = useTranslation("trips");
  const navigation = useNavigation();
  const sync = useSync();
  const showActionSheet = useActionSheet();
  const { addStop } = useStopEditing();

  async function chooseTrip(stop: Stop): Promise<void> {
    if (!sync) return;
    // Right after a sign-in, the account's trips have not arrived yet.
    if (sync.getState().loadStatus.trips === "loading") await sync.refresh("trips");

    const newTripAction: SheetAction = {
      label: t("newTrip"),
      icon: "add-circle-outline",
      onPress: () => {
        const tripId = sync.createTrip(t("nameFromStop", { label: stop.label }), [stop]);
        navigation.navigate("TripEditor", { tripId });
      },
    };
    const tripActions = sync.getState().trips.map(({ id, name }): SheetAction => ({
      label: name,
      icon: "mci:map-marker-path",
      onPress: () => addStop(id, stop),
    }));
    showActionSheet({ title: t("addToTrip.title"), actions: [newTripAction, ...tripActions] });
  }

  return useMemberAction(chooseTrip, { isPrivate: true });
}
