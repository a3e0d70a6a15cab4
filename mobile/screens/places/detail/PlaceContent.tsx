import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { amenityIcons, placeTypeIcons } from "@/components/map/placeIcons";
import { StaticMap } from "@/components/map/StaticMap";
import { Gallery } from "@/components/media/Gallery";
import { DetailBody } from "@/components/ui/DetailScrollView";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { MissingDataState, type QueryStatus } from "@/components/ui/QueryStates";
import { RatingStars } from "@/components/ui/RatingStars";
import { Section } from "@/components/ui/Section";
import { RowSkeleton } from "@/components/ui/Skeletons";
import { StatusNotice } from "@/components/ui/StatusNotice";
import { Text } from "@/components/ui/Text";
import { spacing } from "@/constants/theme";
import { useFormat } from "@/hooks/useFormat";
import { useIsOnline } from "@/hooks/useIsOnline";
import { hasDetails, type PlaceSummary, RATING_FORMAT } from "@/lib/places/types";

import { ReviewSection } from "../reviews/ReviewSection";
import { usePlaceArea } from "../usePlaceArea";
import { PlaceFacts } from "./PlaceFacts";
import { OsmCredit, PlaceLocation } from "./PlaceLocation";

/** Shows what is known of `place`, which is only its summary until `query` has loaded. */
export function PlaceContent({
  place,
  query,
}: {
  place: PlaceSummary;
  query: QueryStatus & { data: unknown };
}): ReactElement {
  const { t } = useTranslation("places");
  const isOnline = useIsOnline();
  const details = hasDetails(place) ? place : undefined;
  const photoKeys = details?.photoKeys ?? (place.coverKey ? [place.coverKey] : []);
  // Offline regions hold no photos, whereas the map is always there.
  const hasGallery = photoKeys.length > 0 && (isOnline || Boolean(query.data));

  return (
    <>
      {hasGallery ? (
        <Gallery photoKeys={photoKeys} blurhash={details?.coverBlurhash} />
      ) : (
        <StaticMap position={place} name={place.name} icon={place.type} style={styles.map} />
      )}
      <DetailBody>
        <StatusNotice
          status={place.status}
          reason={details?.hiddenReason ?? details?.rejectReason}
        />
        <PlaceHeading place={place} />
        <PlaceFacts place={place} />
        {details?.description ? <Text selectable>{details.description}</Text> : null}
        {!details && !isOnline && (
          <Notice icon="cloud-offline-outline" message={t("detail.notDownloaded")} />
        )}
        <PlaceAmenities place={place} />
        {details && <ReviewSection place={details} />}
        {!details && isOnline && <MissingDataState query={query} skeleton={<RowSkeleton />} />}
        <PlaceLocation place={place} url={details?.url} hasMap={hasGallery} />
        {details?.source === "osm" && <OsmCredit />}
      </DetailBody>
    </>
  );
}

function PlaceHeading({ place }: { place: PlaceSummary }): ReactElement {
  const { t } = useTranslation("places");
  const { formatNumber } = useFormat();
  const area = usePlaceArea()(place);
  const { name, type, rating, reviewCount } = place;
  return (
    <View style={styles.heading}>
      <View style={styles.row}>
        <Icon name={placeTypeIcons[type]} size={16} color={type} />
        <Text variant="labelStrong" color={type}>
          {t(`detail.kinds.${type}`)}
        </Text>
      </View>
      <Text role="heading" variant="title">
        {name}
      </Text>
      {area ? <Text color="textSecondary">{area}</Text> : null}
      {rating !== undefined && (
        <View style={[styles.row, styles.rating]}>
          <Text variant="bodyStrong">{formatNumber(rating, RATING_FORMAT)}</Text>
          <RatingStars rating={rating} />
          <Text variant="label" color="textSecondary" style={styles.label}>
            {t("reviews.count", { count: reviewCount })}
          </Text>
        </View>
      )}
    </View>
  );
}

function PlaceAmenities({ place: { amenities } }: { place: PlaceSummary }): ReactElement {
  const { t } = useTranslation("places");
  return (
    <Section title={t("amenitiesTitle")}>
      <View style={styles.amenities}>
        {amenities.map((amenity) => (
          <View key={amenity} style={[styles.row, styles.amenity]}>
            <Icon name={amenityIcons[amenity]} size={22} color="accent" />
            <Text style={styles.label}>{t(`amenities.${amenity}`)}</Text>
          </View>
        ))}
        {amenities.length === 0 && (
          <Text color="textSecondary">{t("detail.unknownAmenities")}</Text>
        )}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  map: { height: 220, borderRadius: 0 },
  heading: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", gap: 6 },
  rating: { flexWrap: "wrap" },
  label: { flexShrink: 1 },
  amenities: { flexDirection: "row", flexWrap: "wrap", rowGap: spacing.gap },
  amenity: { minWidth: "50%", gap: spacing.sm, paddingRight: spacing.xs },
});
