import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MissingDataState, RemovedState } from "@/components/ui/QueryStates";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { DetailSkeleton } from "@/components/ui/Skeletons";
import { useSync } from "@/contexts/SyncContext";
import { useSyncedList } from "@/hooks/useSyncedList";

/** Shown for a trip that the device does not hold: not downloaded yet, or deleted. */
export function MissingTripScreen(): ReactElement {
  const { t } = useTranslation("trips");
  const isGuest = useSync() === null;
  const query = useSyncedList("trips");

  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      {query.firstPage || isGuest ? (
        <RemovedState />
      ) : (
        <MissingDataState query={query} skeleton={<DetailSkeleton />} />
      )}
    </Screen>
  );
}
