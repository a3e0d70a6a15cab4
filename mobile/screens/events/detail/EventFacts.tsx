import { useEffect, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { FactRow } from "@/components/ui/FactRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { useServices } from "@/contexts/ServicesContext";
import { useDevicePosition } from "@/hooks/useDevicePosition";
import { useFormat } from "@/hooks/useFormat";
import { useErrorToast } from "@/hooks/useOverlays";
import type { Schemas } from "@/lib/api/types";
import { getDistanceM } from "@/lib/geo/position";
import { getWebsiteLabel } from "@/lib/validation/website";

interface EventFactsProps {
  event: Schemas["EventSummary"];
  url: string | undefined;
}

export function EventFacts({ event, url }: EventFactsProps): ReactElement {
  const { t } = useTranslation("events");
  const { links } = useServices();
  const { formatCountry, formatRouteDistance } = useFormat();
  const { position, refreshPosition } = useDevicePosition();
  const showErrorToast = useErrorToast();

  useEffect(() => {
    void refreshPosition();
  }, [refreshPosition]);

  return (
    <RowGroup>
      <FactRow icon="location-outline" label={t("fields.venue")} value={event.venue} />
      <FactRow
        icon="flag-outline"
        label={t("fields.country")}
        value={formatCountry(event.country)}
      />
      {position && (
        <FactRow
          icon="compass-outline"
          label={t("detail.distance")}
          value={formatRouteDistance(getDistanceM(position, event))}
        />
      )}
      {url ? (
        <FactRow
          icon="globe-outline"
          label={t("fields.url")}
          value={getWebsiteLabel(url)}
          actionIcon="open-outline"
          onPress={() => void links.openWebPage(url).catch(showErrorToast)}
        />
      ) : null}
    </RowGroup>
  );
}
