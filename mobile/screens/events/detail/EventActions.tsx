import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionTiles } from "@/components/ui/ActionTiles";
import { useServices } from "@/contexts/ServicesContext";
import { useAddToTrip } from "@/hooks/useAddToTrip";
import { useFormat } from "@/hooks/useFormat";
import { useNavigateTo } from "@/hooks/useNavigateTo";
import { useErrorToast } from "@/hooks/useOverlays";
import type { Schemas } from "@/lib/api/types";
import { createICalendar } from "@/lib/events/icalendar";
import { toFileBaseName } from "@/lib/format/fileName";

/** All three work offline, also with only a list row's data. */
export function EventActions({ event }: { event: Schemas["EventSummary"] }): ReactElement {
  const { t } = useTranslation("events");
  const { sharing } = useServices();
  const { formatCountry } = useFormat();
  const navigateTo = useNavigateTo();
  const addToTrip = useAddToTrip();
  const showErrorToast = useErrorToast();
  const destination = { label: event.name, lat: event.lat, lon: event.lon };

  function shareICalendar(): void {
    const text = createICalendar(event, formatCountry(event.country), new Date());
    sharing
      .shareFile({
        name: `${toFileBaseName(event.name, "event")}.ics`,
        mimeType: "text/calendar",
        text,
      })
      .catch(showErrorToast);
  }

  return (
    <ActionTiles
      actions={[
        {
          label: t("detail.navigate"),
          icon: "navigate-outline",
          onPress: () => navigateTo(destination),
        },
        {
          label: t("detail.addToTrip"),
          icon: "mci:map-marker-path",
          onPress: () => addToTrip({ ...destination, refType: "event", refId: event.id }),
        },
        { label: t("detail.addToCalendar"), icon: "calendar-outline", onPress: shareICalendar },
      ]}
    />
  );
}
