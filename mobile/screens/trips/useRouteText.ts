import { useTranslation } from "react-i18next";

import { useFormat } from "@/hooks/useFormat";
import type { Route } from "@/lib/trips/trip";

/** An estimate is rounded to this step, so that it does not look exact to the minute. */
const ESTIMATE_STEP_S = 5 * 60;

type RouteMeasures = Pick<Route, "distanceM" | "durationS" | "isEstimate">;

/** Returns a function that formats a route or a leg, and marks an estimate with "about". */
export function useRouteText(): (measures: RouteMeasures) => string {
  const { t } = useTranslation("trips");
  const { formatRouteDistance, formatDuration } = useFormat();

  return ({ distanceM, durationS, isEstimate }) => {
    const stepS = isEstimate ? ESTIMATE_STEP_S : 1;
    const duration = formatDuration(Math.ceil(durationS / stepS) * stepS).replaceAll(" ", "\u00a0");
    const value = `${formatRouteDistance(distanceM)} · ${duration}`;
    return isEstimate ? t("route.about", { value }) : value;
  };
}
