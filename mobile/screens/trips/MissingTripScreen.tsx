import { useQuery } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { MissingDataState, RemovedState } from "@/components/ui/QueryStates";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { DetailSkeleton } from "@/components/ui/Skeletons";
import { StateScrollView } from "@/components/ui/StateScrollView";
import { useSync } from "@/contexts/SyncContext";
import { useAccountScope } from "@/hooks/useAccountScope";

/** Shown for a trip that the device does not hold: not downloaded yet, or deleted. */
export function MissingTripScreen(): ReactElement {
  const { t } = useTranslation("trips");
  const sync = useSync();
  const { accountId } = useAccountScope();
  const query = useQuery({
    queryKey: ["tripRefresh", accountId],
    queryFn: async () => {
      await sync?.refresh("trips");
      const error = sync?.getState().loadErrors.trips;
      if (error) throw error;
      return null;
    },
    gcTime: 0,
    meta: { isPersisted: false },
  });

  return (
    <Screen>
      <ScreenHeader title={t("editor.title")} />
      <StateScrollView>
        {query.isSuccess ? (
          <RemovedState />
        ) : (
          <MissingDataState query={query} skeleton={<DetailSkeleton mapHeight={250} />} />
        )}
      </StateScrollView>
    </Screen>
  );
}
