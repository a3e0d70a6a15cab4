import { useEffect, useState } from "react";

import { useSyncState } from "@/contexts/SyncContext";

import { useIsOnline } from "./useIsOnline";

const GRACE_PERIOD_MS = 3_000;

/** Returns whether mutations are pending while offline, or for longer than `GRACE_PERIOD_MS`. */
export function useIsSyncDelayed(): boolean {
  const isOnline = useIsOnline();
  const hasPendingMutations = useSyncState((state) => state.pendingMutationCount > 0);
  const [isOverdue, setIsOverdue] = useState(false);

  useEffect(() => {
    if (!hasPendingMutations) return;
    const timer = setTimeout(() => setIsOverdue(true), GRACE_PERIOD_MS);
    return () => {
      clearTimeout(timer);
      setIsOverdue(false);
    };
  }, [hasPendingMutations]);

  return hasPendingMutations && (isOverdue || !isOnline);
}
