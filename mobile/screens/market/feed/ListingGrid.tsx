import { useCallback, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { GRID_PHOTO_ASPECT_RATIO, ListingCard } from "@/components/market/ListingCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { PhotoCardSkeleton } from "@/components/ui/Skeletons";
import { useApi } from "@/hooks/useApi";
import { useIsLargeText } from "@/hooks/useIsLargeText";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { listingKeys, listListings, type ListingQuery } from "@/lib/api/listings";
import type { Schemas } from "@/lib/api/types";
import type { ListingKind } from "@/lib/market/kinds";

import { KIND_ICONS } from "../kindIcons";

interface ListingGridProps {
  kind: ListingKind;
  listingQuery: ListingQuery;
  onCreate: () => void;
  onClearFilters: (() => void) | undefined;
}

export function ListingGrid({
  kind,
  listingQuery,
  onCreate,
  onClearFilters,
}: ListingGridProps): ReactElement {
  const { t } = useTranslation("market");
  const api = useApi();
  const query = usePagedQuery({
    queryKey: listingKeys.list(listingQuery),
    fetchPage: (cursor, signal) => listListings(api, { ...listingQuery, cursor }, signal),
  });
  const addAction = { label: t("create"), onPress: onCreate };
  const isWide = useIsLargeText() || kind === "rental";
  const renderItem = useCallback(
    ({ item }: { item: Schemas["ListingSummary"] }) => (
      <ListingCard listing={item} isWide={isWide} />
    ),
    [isWide],
  );

  return (
    <PagedList
      addAction={addAction}
      query={query}
      numColumns={isWide ? 1 : 2}
      renderItem={renderItem}
      skeleton={<PhotoCardSkeleton aspectRatio={isWide ? undefined : GRID_PHOTO_ASPECT_RATIO} />}
      empty={
        <EmptyState
          icon={KIND_ICONS[kind]}
          title={t(`empty.${kind}`)}
          message={t("empty.message")}
          action={addAction}
        />
      }
      onClearFilters={onClearFilters}
    />
  );
}
