import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { CountryList } from "@/components/forms/CountryList";
import { OfflineRegionRow } from "@/components/map/OfflineRegionRow";
import { ActionBar } from "@/components/ui/ActionBar";
import { Button } from "@/components/ui/Button";
import { DetailBody, DetailScrollView } from "@/components/ui/DetailScrollView";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { RowGroup } from "@/components/ui/RowGroup";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { Section } from "@/components/ui/Section";
import { Sheet } from "@/components/ui/Sheet";
import { useFormat } from "@/hooks/useFormat";
import { useIsOnline } from "@/hooks/useIsOnline";
import { useMemberAction } from "@/hooks/useMemberAction";
import { useOfflineRegions, useRegionDownload } from "@/hooks/useOfflineRegions";
import { defineCountryRegion } from "@/lib/places/regions";
import { type OfflineRegion } from "@/state/offlineRegions";

export function OfflineRegionsScreen(): ReactElement {
  const { t } = useTranslation("offline");
  const isOnline = useIsOnline();
  const regions = useOfflineRegions();
  const downloadRegion = useRegionDownload();
  const [isCountrySheetOpen, setIsCountrySheetOpen] = useState(false);
  const openCountrySheet = useMemberAction(() => setIsCountrySheetOpen(true), { isPrivate: true });

  function downloadCountry(country: string | undefined): void {
    setIsCountrySheetOpen(false);
    if (country) downloadRegion(defineCountryRegion(country));
  }

  return (
    <Screen>
      <ScreenHeader title={t("title")} />
      <DetailScrollView>
        <DetailBody>
          {regions.length === 0 && (
            <EmptyState
              icon="cloud-download-outline"
              title={t("emptyTitle")}
              message={t("introduction")}
            />
          )}
          <RegionSection
            title={t("countries")}
            regions={regions.filter(({ definition }) => definition.kind === "country")}
          />
          <RegionSection
            title={t("trips")}
            regions={regions.filter(({ definition }) => definition.kind === "trip")}
          />
          <Notice message={t("footnote")} />
        </DetailBody>
      </DetailScrollView>
      <ActionBar>
        <Button
          isExpanded
          icon="cloud-download-outline"
          label={t("downloadCountry")}
          disabled={!isOnline}
          onPress={openCountrySheet}
        />
      </ActionBar>
      <Sheet
        isFullHeight
        isScrollable={false}
        isOpen={isCountrySheetOpen}
        title={t("downloadCountry")}
        onClose={() => setIsCountrySheetOpen(false)}
      >
        <CountryList value={undefined} onSelect={downloadCountry} />
      </Sheet>
    </Screen>
  );
}

function RegionSection({
  title,
  regions,
}: {
  title: string;
  regions: OfflineRegion[];
}): ReactElement | null {
  const { formatCountry } = useFormat();
  if (regions.length === 0) return null;
  return (
    <Section title={title}>
      <RowGroup>
        {regions.map((region) => {
          const { definition } = region;
          const name =
            definition.kind === "country" ? formatCountry(definition.country) : definition.name;
          return <OfflineRegionRow key={definition.id} title={name} region={region} />;
        })}
      </RowGroup>
    </Section>
  );
}
