import { useNavigation } from "@react-navigation/native";
import type { ListRenderItem } from "@shopify/flash-list";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { BuildCard } from "@/components/builds/BuildCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { HeaderRow } from "@/components/ui/HeaderRow";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { SearchField } from "@/components/ui/SearchField";
import { PhotoCardSkeleton } from "@/components/ui/Skeletons";
import { TabHeader } from "@/components/ui/TabHeader";
import { useBuilds } from "@/hooks/useBuilds";
import { useMemberAction } from "@/hooks/useMemberAction";
import type { BuildQuery } from "@/lib/api/builds";
import type { Schemas } from "@/lib/api/types";

import { CategoryChips } from "./CategoryChips";
import { FeedControls } from "./FeedControls";

const renderBuild: ListRenderItem<Schemas["BuildSummary"]> = ({ item }) => (
  <BuildCard build={item} />
);

export function BuildsScreen(): ReactElement {
  const { t } = useTranslation("builds");
  const navigation = useNavigation();
  // An inactive filter is undefined, so that equal feeds share a cache entry.
  const [filters, setFilters] = useState<BuildQuery>({});
  const query = useBuilds(filters);
  const openEditor = useMemberAction(() => navigation.navigate("BuildEditor"));
  const addAction = { label: t("feed.post"), onPress: openEditor };
  const isFiltered = Boolean(filters.q ?? filters.category ?? filters.unanswered);

  function updateFilters(changes: BuildQuery): void {
    setFilters((current) => ({ ...current, ...changes }));
  }

  return (
    <Screen>
      <TabHeader title={t("feed.title")}>
        <HeaderRow>
          <SearchField
            placeholder={t("feed.search")}
            value={filters.q ?? ""}
            onSearch={(text) => updateFilters({ q: text || undefined })}
          />
        </HeaderRow>
        <CategoryChips
          value={filters.category}
          onChange={(category) => updateFilters({ category })}
        />
      </TabHeader>
      <PagedList
        key={JSON.stringify(filters)}
        addAction={addAction}
        query={query}
        renderItem={renderBuild}
        header={<FeedControls filters={filters} onChange={updateFilters} />}
        skeleton={<PhotoCardSkeleton />}
        onClearFilters={isFiltered ? () => setFilters({ sort: filters.sort }) : undefined}
        empty={
          <EmptyState
            icon="hammer-outline"
            title={t("feed.empty.title")}
            message={t("feed.empty.message")}
            action={addAction}
          />
        }
      />
    </Screen>
  );
}
