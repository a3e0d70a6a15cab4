import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { StaticMap } from "@/components/map/StaticMap";
import { Notice } from "@/components/ui/Notice";
import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import type { Schemas } from "@/lib/api/types";

import { ListingFacts } from "./ListingFacts";
import { SellerCard } from "./SellerCard";

interface ListingSectionsProps {
  listing: Schemas["Listing"];
  isSeller: boolean;
}

export function ListingSections({ listing, isSeller }: ListingSectionsProps): ReactElement {
  const { t } = useTranslation("market");
  const { lat, lon } = listing;
  return (
    <>
      <ListingFacts listing={listing} />
      {listing.description !== "" && (
        <Section title={t("fields.description")}>
          <Text selectable>{listing.description}</Text>
        </Section>
      )}
      <Section title={t("detail.seller")}>
        <SellerCard seller={listing.seller} />
      </Section>
      {lat !== undefined && lon !== undefined && (
        <Section title={t("fields.location")}>
          <StaticMap position={{ lat, lon }} name={listing.city} />
          <Text variant="label" color="textSecondary">
            {t("detail.mapCaption", { city: listing.city })}
          </Text>
        </Section>
      )}
      {!isSeller && <Notice icon="shield-checkmark-outline" message={t("detail.safety")} />}
    </>
  );
}
