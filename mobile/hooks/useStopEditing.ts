import { useTranslation } from "react-i18next";

import { useSync } from "@/contexts/SyncContext";
import { getRouteKey, insertStop, removeStop, replaceStop } from "@/lib/trips/stops";
import { MAX_STOP_COUNT, MIN_STOP_COUNT, type Stop } from "@/lib/trips/trip";

import { useToast } from "./useOverlays";

interface StopEditing {
  /** Inserts at `index`, by default at the end. Returns false if the trip is full. */
  addStop: (tripId: string, stop: Stop, index?: number) => boolean;
  removeStopAt: (tripId: string, index: number) => void;
  replaceStopAt: (tripId: string, index: number, stop: Stop) => void;
  /** Returns whether a trip can take another stop, and tells the member if not. */
  checkCapacity: (stops: Stop[]) => boolean;
}

/** Edits a trip's stops within the stop limits. Each edit offers Undo. */
export function useStopEditing(): StopEditing {
  const { t } = useTranslation("trips");
  const sync = useSync();
  const showToast = useToast();

  function getStops(tripId: string): Stop[] {
    return sync?.findTrip(tripId)?.stops ?? [];
  }

  function checkCapacity(stops: Stop[]): boolean {
    if (stops.length < MAX_STOP_COUNT) return true;
    showToast({ message: t("addToTrip.limit", { limit: MAX_STOP_COUNT }), tone: "danger" });
    return false;
  }

  function checkRemovable(stops: Stop[]): boolean {
    if (stops.length !== MIN_STOP_COUNT) return true;
    showToast({ message: t("stop.minimum"), tone: "danger" });
    return false;
  }

  function tryInsertStop(tripId: string, stop: Stop, index = Infinity): boolean {
    const stops = getStops(tripId);
    if (!checkCapacity(stops)) return false;
    sync?.setStops(tripId, insertStop(stops, index, stop));
    return true;
  }

  function tryRemoveStop(tripId: string, index: number): boolean {
    const stops = getStops(tripId);
    if (!checkRemovable(stops)) return false;
    sync?.setStops(tripId, removeStop(stops, index));
    return true;
  }

  /** Undo looks its stop up again, because the member can reorder while the toast shows. */
  function findStopIndex(tripId: string, stop: Stop): number {
    return getStops(tripId).findLastIndex((other) => getRouteKey([other]) === getRouteKey([stop]));
  }

  function setStopAt(tripId: string, index: number, stop: Stop): void {
    sync?.setStops(tripId, replaceStop(getStops(tripId), index, stop));
  }

  return {
    checkCapacity,
    addStop: (tripId, stop, index) => {
      if (!tryInsertStop(tripId, stop, index)) return false;
      const isRemovable = getStops(tripId).length !== MIN_STOP_COUNT;
      showToast({
        message: t("addToTrip.added", { label: stop.label, name: sync?.findTrip(tripId)?.name }),
        onUndo: isRemovable ? () => tryRemoveStop(tripId, findStopIndex(tripId, stop)) : undefined,
      });
      return true;
    },
    removeStopAt: (tripId, index) => {
      const stop = getStops(tripId).at(index);
      if (!stop || !tryRemoveStop(tripId, index)) return;
      showToast({
        message: t("stop.removed", { label: stop.label }),
        onUndo: () => tryInsertStop(tripId, stop, index),
      });
    },
    replaceStopAt: (tripId, index, stop) => {
      const previousStop = getStops(tripId).at(index);
      if (!previousStop) return;
      setStopAt(tripId, index, stop);
      showToast({
        message: t("stop.replaced", { label: previousStop.label }),
        onUndo: () => setStopAt(tripId, findStopIndex(tripId, stop), previousStop),
      });
    },
  };
}
