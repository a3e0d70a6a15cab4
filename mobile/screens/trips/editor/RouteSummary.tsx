import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Notice } from "@/components/ui/Notice";
import { Skeleton } from "@/components/ui/Skeleton";
import { Text } from "@/components/ui/Text";
import { typography } from "@/constants/theme";
import { useAccount } from "@/hooks/useAccount";
import { useIsOnline } from "@/hooks/useIsOnline";

import { useRouteText } from "../useRouteText";
import type { TripRoute } from "./useTripRoute";

export function RouteSummary({ route, status, retry }: TripRoute): ReactElement {
  const { t } = useTranslation(["trips", "common", "profile"]);
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const vehicleDimensions = useAccount()?.vehicleDimensions ?? {};
  const getRouteText = useRouteText();

  if (status === "noRouteForVehicle") {
    return (
      <Notice
        tone="danger"
        title={t("route.noRouteForVehicle")}
        message={t("route.noRouteForVehicleHint")}
        action={{ label: t("profile:edit"), onPress: () => navigation.navigate("ProfileEditor") }}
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

  function getCaption(): string {
    if (!route) return t("route.computing");
    if (route.legs.every((leg) => leg.isEstimate)) return t("route.estimate");
    if (route.isEstimate) return t("route.partialEstimate");
    if (status === "saved") return t("route.saved");
    return t(
      Object.values(vehicleDimensions).some(Boolean) ? "route.fitsVehicle" : "route.noVehicle",
    );
  }

  return (
    <View aria-live="polite" style={styles.summary}>
      {route ? (
        <Text testID="route-total" variant="section">
          {getRouteText(route)}
        </Text>
      ) : (
        <Skeleton width="70%" height={typography.section.lineHeight} />
      )}
      <Text variant="metadata" color="textSecondary">
        {getCaption()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: 2 } });
