import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { Card } from "@/components/ui/Card";
import { ClampedText } from "@/components/ui/ClampedText";
import { Icon, type IconName } from "@/components/ui/Icon";
import { Skeleton } from "@/components/ui/Skeleton";
import { Tag } from "@/components/ui/Tag";
import { Text } from "@/components/ui/Text";
import { sizes, spacing } from "@/constants/theme";
import type { Trip } from "@/lib/trips/trip";

import { TripOptionsButton } from "../TripOptionsButton";
import { useRouteText } from "../useRouteText";
import { useTripSyncStatus } from "../useTrip";
import { ROUTE_SHAPE_ASPECT_RATIO, RouteShape } from "./RouteShape";

const STATUS_ICONS = { draft: "phone-portrait-outline", pending: "cloud-upload-outline" } as const;

export function TripCard({ trip }: { trip: Trip }): ReactElement {
  const { t } = useTranslation("trips");
  const navigation = useNavigation();
  const syncStatus = useTripSyncStatus(trip.id);
  const getRouteText = useRouteText();
  const routeText = trip.route && getRouteText(trip.route);

  return (
    <View>
      <Card
        style={styles.card}
        onPress={() => navigation.navigate("TripEditor", { tripId: trip.id })}
      >
        <RouteShape stops={trip.stops} route={trip.route} />
        <View style={styles.caption}>
          <ClampedText variant="section" numberOfLines={2}>
            {trip.name}
          </ClampedText>
          <ClampedText variant="label" color="textSecondary" numberOfLines={1}>
            {formatStops(trip.stops)}
          </ClampedText>
          <View style={styles.facts}>
            <TripFact icon="location-outline" text={t("stopCount", { count: trip.stops.length })} />
            {routeText && <TripFact icon="mci:road-variant" text={routeText} />}
          </View>
        </View>
        {syncStatus && (
          <View style={styles.tag}>
            <Tag icon={STATUS_ICONS[syncStatus]} label={t(`status.${syncStatus}`)} />
          </View>
        )}
      </Card>
      <View style={styles.options}>
        <TripOptionsButton trip={trip} />
      </View>
    </View>
  );
}

/** Omits the middle of a long trip, so that its destination stays visible. */
function formatStops(stops: Trip["stops"]): string {
  const labels = stops.map(({ label }) => label);
  return (labels.length > 3 ? [labels[0], "…", labels.at(-1)] : labels).join(" › ");
}

export function TripCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <Skeleton aspectRatio={ROUTE_SHAPE_ASPECT_RATIO} radius={0} />
      <View style={[styles.caption, styles.skeletonCaption]}>
        <Skeleton width="55%" height={20} />
        <Skeleton width="85%" />
        <Skeleton width="65%" />
      </View>
    </Card>
  );
}

function TripFact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <View style={styles.fact}>
      <Icon name={icon} size={16} color="accent" />
      <Text variant="labelStrong" style={styles.factText}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, padding: 0, overflow: "hidden" },
  caption: { gap: 2, padding: spacing.card },
  skeletonCaption: { gap: spacing.gap },
  facts: { flexDirection: "row", flexWrap: "wrap", columnGap: spacing.card, marginTop: spacing.sm },
  fact: { maxWidth: "100%", flexDirection: "row", alignItems: "center", gap: spacing.xs },
  factText: { flexShrink: 1 },
  tag: { position: "absolute", top: 10, left: 10, right: sizes.touchTarget },
  options: { position: "absolute", top: 0, right: spacing.xs },
});
