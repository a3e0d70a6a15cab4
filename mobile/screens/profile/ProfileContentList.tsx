import { useNavigation } from "@react-navigation/native";
import { useState, type PropsWithChildren, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { BuildCard } from "@/components/builds/BuildCard";
import { ListingCard } from "@/components/market/ListingCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { SegmentedControl } from "@/components/ui/SegmentedControl";
import { PhotoCardSkeleton } from "@/components/ui/Skeletons";
import { spacing } from "@/constants/theme";
import { useApi } from "@/hooks/useApi";
import { useBuilds } from "@/hooks/useBuilds";
import { useMemberAction } from "@/hooks/useMemberAction";
import { usePagedQuery, type PagedQuery } from "@/hooks/usePagedQuery";
import { listingKeys, listListings } from "@/lib/api/listings";
import type { Schemas } from "@/lib/api/types";

const CONTENT_KINDS = ["posts", "listings"] as const;

type ContentKind = (typeof CONTENT_KINDS)[number];
type ContentItem = Schemas["BuildSummary"] | Schemas["ListingSummary"];

interface ProfileContentListProps {
  userId: string;
  isOwn: boolean;
  /** Runs with each pull to refresh. */
  onRefresh: () => unknown;
}

/** A member's posts or listings. `children` scroll above them. */
export function ProfileContentList({
  userId,
  isOwn,
  onRefresh,
  children,
}: PropsWithChildren<ProfileContentListProps>): ReactElement {
  const { t } = useTranslation("profile");
  const api = useApi();
  const [kind, setKind] = useState<ContentKind>("posts");
  const posts = useBuilds({ authorId: userId });
  const listings = usePagedQuery({
    queryKey: listingKeys.list({ sellerId: userId }),
    fetchPage: (cursor, signal) => listListings(api, { sellerId: userId, cursor }, signal),
    enabled: kind === "listings",
  });
  const query: PagedQuery<ContentItem> = kind === "posts" ? posts : listings;

  function refetch(): ReturnType<typeof query.refetch> {
    onRefresh();
    return query.refetch();
  }

  return (
    <PagedList
      query={{ ...query, refetch }}
      renderItem={renderItem}
      skeleton={<PhotoCardSkeleton />}
      empty={<EmptyContent kind={kind} isOwn={isOwn} />}
      header={
        <View style={styles.header}>
          {children}
          <SegmentedControl
            options={CONTENT_KINDS.map((value) => ({ value, label: t(`${value}.title`) }))}
            value={kind}
            onChange={setKind}
          />
        </View>
      }
    />
  );
}

function renderItem({ item }: { item: ContentItem }): ReactElement {
  return "price" in item ? <ListingCard isWide listing={item} /> : <BuildCard build={item} />;
}

function EmptyContent({ kind, isOwn }: { kind: ContentKind; isOwn: boolean }): ReactElement {
  const { t } = useTranslation("profile");
  const navigation = useNavigation();
  const openEditor = useMemberAction(() =>
    navigation.navigate(kind === "posts" ? "BuildEditor" : "ListingEditor"),
  );
  return (
    <EmptyState
      icon={kind === "posts" ? "hammer-outline" : "pricetags-outline"}
      title={t(`${kind}.emptyTitle`)}
      message={isOwn ? t(`${kind}.emptyMessage`) : undefined}
      action={isOwn ? { label: t(`${kind}.create`), onPress: openEditor } : undefined}
    />
  );
}

const styles = StyleSheet.create({ header: { gap: spacing.card } });
