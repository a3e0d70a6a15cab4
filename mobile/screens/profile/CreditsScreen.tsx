import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { DetailBody, DetailScrollView } from "@/components/ui/DetailScrollView";
import { ListRow } from "@/components/ui/ListRow";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Text } from "@/components/ui/Text";
import { useServices } from "@/contexts/ServicesContext";
import { useErrorToast } from "@/hooks/useOverlays";

const SOURCES = [
  {
    name: "© OpenStreetMap contributors",
    use: "streets",
    licence: "ODbL",
    url: "https://www.openstreetmap.org/copyright",
  },
  { name: "GeoNames", use: "towns", licence: "CC BY 4.0", url: "https://www.geonames.org" },
  {
    name: "Natural Earth",
    use: "mainRoads",
    licence: "Public domain",
    url: "https://www.naturalearthdata.com",
  },
  { name: "MapLibre", use: "map", licence: "BSD", url: "https://maplibre.org" },
  { name: "Noto Sans", use: "font", licence: "OFL 1.1", url: "https://notofonts.github.io" },
  { name: "Ionicons", use: "icons", licence: "MIT", url: "https://ionic.io/ionicons" },
  {
    name: "Material Design Icons",
    use: "icons",
    licence: "Apache 2.0",
    url: "https://pictogrammers.com",
  },
] as const;

export function CreditsScreen(): ReactElement {
  const { t } = useTranslation("settings");
  const { links } = useServices();
  const showErrorToast = useErrorToast();

  return (
    <Screen>
      <ScreenHeader title={t("credits.title")} />
      <DetailScrollView>
        <DetailBody>
          <Text>{t("credits.introduction")}</Text>
          <RowGroup>
            {SOURCES.map(({ name, use, licence, url }) => (
              <ListRow
                key={name}
                title={name}
                subtitle={`${t(`credits.uses.${use}`)} · ${licence}`}
                onPress={() => links.openWebPage(url).catch(showErrorToast)}
              />
            ))}
          </RowGroup>
          <Text variant="label" color="textSecondary">
            {t("credits.translations")}
          </Text>
        </DetailBody>
      </DetailScrollView>
    </Screen>
  );
}
