import { useSyncState } from "@/contexts/SyncContext";
import { useIsSyncDelayed } from "@/hooks/useIsSyncDelayed";
import type { Trip } from "@/lib/trips/trip";

export function useTrip(tripId: string | undefined): Trip | undefined {
  return useSyncState((state) => state.trips.find(({ id }) => id === tripId));
}

/** Returns why the server does not have the trip as it is shown, if that is so. */
export function useTripSyncStatus(tripId: string): "draft" | "pending" | undefined {
  const isSyncDelayed = useIsSyncDelayed();
  const isDraft = useSyncState((state) => state.draftIds.has(tripId));
  const isPending = useSyncState((state) => state.pendingIds.has(tripId));
  if (isDraft) return "draft";
  return isPending && isSyncDelayed ? "pending" : undefined;
}
