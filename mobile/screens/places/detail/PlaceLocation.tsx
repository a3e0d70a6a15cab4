import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { StaticMap } from "@/components/map/StaticMap";
import { FactRow } from "@/components/ui/FactRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { sizes } from "@/constants/theme";
import { useServices } from "@/contexts/ServicesContext";
import { useErrorToast, useToast } from "@/hooks/useOverlays";
import { formatPosition } from "@/lib/geo/position";
import { hasDetails, type PlaceSummary } from "@/lib/places/types";
import { getWebsiteLabel } from "@/lib/validation/website";

const OSM_COPYRIGHT_URL = "https://www.openstreetmap.org/copyright";

interface PlaceLocationProps {
  place: PlaceSummary;
  url: string | undefined;
  hasMap: boolean;
}

export function PlaceLocation({ place, url, hasMap }: PlaceLocationProps): ReactElement {
  const { t } = useTranslation("places");
  const { copyText, links } = useServices();
  const showToast = useToast();
  const showErrorToast = useErrorToast();
  const coordinates = formatPosition(place);

  function copyCoordinates(): void {
    copyText(coordinates).then(
      () => showToast({ message: t("detail.coordinatesCopied") }),
      showErrorToast,
    );
  }

  return (
    <Section title={t("detail.location")}>
      {hasMap && <StaticMap position={place} name={place.name} icon={place.type} />}
      <RowGroup>
        <FactRow
          label={t("detail.coordinates")}
          value={coordinates}
          actionIcon="copy-outline"
          onPress={copyCoordinates}
        />
        {url ? (
          <FactRow
            label={t("detail.website")}
            value={getWebsiteLabel(url)}
            actionIcon="open-outline"
            onPress={() => void links.openWebPage(url).catch(showErrorToast)}
          />
        ) : (
          hasDetails(place) && <FactRow label={t("detail.website")} value={undefined} />
        )}
      </RowGroup>
    </Section>
  );
}

export function OsmCredit(): ReactElement {
  const { t } = useTranslation("places");
  const { links } = useServices();
  const showErrorToast = useErrorToast();
  return (
    <Touchable
      accessibilityRole="link"
      onPress={() => void links.openWebPage(OSM_COPYRIGHT_URL).catch(showErrorToast)}
      style={styles.credit}
    >
      <Text variant="metadata" color="textSecondary">
        {t("detail.osmCredit")}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  credit: { minHeight: sizes.touchTarget, alignItems: "center", justifyContent: "center" },
});
