import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo } from "react-native";

import type { SheetAction } from "@/contexts/OverlayContext";
import { useServices } from "@/contexts/ServicesContext";
import { useSync } from "@/contexts/SyncContext";
import { useActionSheet } from "@/hooks/useOverlays";
import { useStopEditing } from "@/hooks/useStopEditing";
import { moveStop } from "@/lib/trips/stops";
import { MIN_STOP_COUNT, type Stop, type Trip } from "@/lib/trips/trip";

export interface StopActions {
  showOptions: (index: number) => void;
  reorderStop: (fromIndex: number, toIndex: number) => void;
  /** Returns Move up and Move down, as far as they apply. */
  listMoveActions: (index: number) => SheetAction[];
}

export function useStopActions(
  { id, stops }: Trip,
  onReplace: (index: number) => void,
): StopActions {
  const { t } = useTranslation("trips");
  const navigation = useNavigation();
  const { playHaptic } = useServices();
  const sync = useSync();
  const showActionSheet = useActionSheet();
  const { removeStopAt } = useStopEditing();

  function reorderStop(fromIndex: number, toIndex: number): void {
    // An action sheet can outlive the render that opened it, so read the stops again.
    const currentStops = sync?.findTrip(id)?.stops ?? [];
    const stop = currentStops.at(fromIndex);
    if (!stop || fromIndex === toIndex) return;
    sync?.setStops(id, moveStop(currentStops, fromIndex, toIndex));
    playHaptic("impact");
    AccessibilityInfo.announceForAccessibility(
      t("stop.label", { number: toIndex + 1, label: stop.label }),
    );
  }

  function listMoveActions(index: number): SheetAction[] {
    const moves = [
      { label: t("stop.moveUp"), icon: "arrow-up", toIndex: index - 1 },
      { label: t("stop.moveDown"), icon: "arrow-down", toIndex: index + 1 },
    ] as const;
    return moves
      .filter(({ toIndex }) => toIndex >= 0 && toIndex < stops.length)
      .map(({ label, icon, toIndex }) => ({
        label,
        icon,
        onPress: () => reorderStop(index, toIndex),
      }));
  }

  function listDetailActions({ refType, refId, lat, lon }: Stop): SheetAction[] {
    if (!refId || (refType !== "place" && refType !== "event")) return [];
    const isPlace = refType === "place";
    const onPress = (): void =>
      isPlace
        ? navigation.navigate("PlaceDetail", { id: refId, position: { lat, lon } })
        : navigation.navigate("EventDetail", { id: refId });
    return [
      {
        label: t(isPlace ? "stop.showPlace" : "stop.showEvent"),
        icon: "information-circle-outline",
        onPress,
      },
    ];
  }

  function showOptions(index: number): void {
    const actions: SheetAction[] = [
      ...listDetailActions(stops[index]),
      ...listMoveActions(index),
      { label: t("stop.replace"), icon: "swap-horizontal", onPress: () => onReplace(index) },
    ];
    if (stops.length > MIN_STOP_COUNT) {
      actions.push({
        label: t("stop.remove"),
        icon: "trash-outline",
        isDestructive: true,
        onPress: () => removeStopAt(id, index),
      });
    }
    showActionSheet({ title: stops[index].label, actions });
  }

  return { showOptions, reorderStop, listMoveActions };
}
