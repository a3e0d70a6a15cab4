import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { spacing, typography } from "@/constants/theme";
import { useAccount } from "@/hooks/useAccount";
import { useIsOnline } from "@/hooks/useIsOnline";
import type { Schemas } from "@/lib/api/types";
import type { Route } from "@/lib/trips/trip";

import { useRouteText } from "../useRouteText";
import type { TripRoute } from "./useTripRoute";

export function RouteSummary({ route, status, retry }: TripRoute): ReactElement {
  const { t } = useTranslation(["trips", "common"]);
  const isOnline = useIsOnline();
  const vehicleDimensions = useAccount()?.vehicleDimensions ?? {};
  const getRouteText = useRouteText();

  if (status === "noRouteForVehicle") {
    return (
      <Notice
        tone="danger"
        title={t("route.noRouteForVehicle")}
        message={t("route.noRouteForVehicleHint")}
      />
    );
  }
  if (status === "unavailable") {
    return (
      <Notice
        tone="warning"
        icon="warning-outline"
        title={t("route.unavailable")}
        message={t(isOnline ? "route.unavailableHint" : "route.offlineHint")}
        action={isOnline ? { label: t("common:actions.retry"), onPress: retry } : undefined}
      />
    );
  }

  const routeText = route && getRouteText(route);
  return (
    <Card style={styles.card}>
      <View style={styles.totals}>
        <RouteTotal label={t("route.distance")} value={routeText?.distance} />
        <RouteTotal label={t("route.duration")} value={routeText?.duration} />
      </View>
      <Text aria-live="polite" variant="metadata" color="textSecondary" style={styles.caption}>
        {t(`route.${route ? getCaptionKey(route, vehicleDimensions) : "computing"}`)}
      </Text>
    </Card>
  );
}

function RouteTotal({ label, value }: { label: string; value: string | undefined }): ReactElement {
  return (
    <View style={styles.total}>
      <Text variant="metadata" color="textSecondary">
        {label}
      </Text>
      {value ? (
        <Text variant="section">{value}</Text>
      ) : (
        <Skeleton width={110} height={typography.section.lineHeight} />
      )}
    </View>
  );
}

function getCaptionKey(
  { legs, isEstimate }: Route,
  vehicleDimensions: Schemas["VehicleDimensions"],
): "estimate" | "partialEstimate" | "fitsVehicle" | "noVehicle" {
  if (isEstimate) return legs.every((leg) => leg.isEstimate) ? "estimate" : "partialEstimate";
  return Object.values(vehicleDimensions).some(Boolean) ? "fitsVehicle" : "noVehicle";
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  totals: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.card, rowGap: spacing.sm },
  total: { flexGrow: 1, maxWidth: "100%" },
  // Two lines, so that the stops do not jump when the route arrives.
  caption: { minHeight: 2 * typography.metadata.lineHeight },
});
