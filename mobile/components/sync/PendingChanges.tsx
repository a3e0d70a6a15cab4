import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Notice } from "@/components/ui/Notice";
import { useSync, useSyncState } from "@/contexts/SyncContext";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useIsSyncDelayed } from "@/hooks/useIsSyncDelayed";

/** Shows how many favourite and trip changes have not reached the server, if any. */
export function PendingChanges(): ReactElement | null {
  const { t } = useTranslation("sync");
  const sync = useSync();
  const isOnline = useIsOnline();
  const isDelayed = useIsSyncDelayed();
  const count = useSyncState((state) => state.pendingMutationCount);
  if (!isDelayed) return null;

  return (
    <Notice
      icon="cloud-upload-outline"
      message={t("pending", { count })}
      action={isOnline ? { label: t("syncNow"), onPress: () => sync?.refresh() } : undefined}
    />
  );
}
