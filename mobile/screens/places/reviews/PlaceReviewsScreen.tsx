import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { ActionBar } from "@/components/ui/ActionBar";
import { EmptyState } from "@/components/ui/EmptyState";
import { PagedList } from "@/components/ui/PagedList";
import { Screen } from "@/components/ui/Screen";
import { ScreenHeader } from "@/components/ui/ScreenHeader";
import { AvatarRowSkeleton } from "@/components/ui/Skeletons";
import { useApi } from "@/hooks/useApi";
import { usePagedQuery } from "@/hooks/usePagedQuery";
import { listReviews } from "@/lib/api/places";
import { placeKeys } from "@/lib/places/queries";
import type { ScreenProps } from "@/navigation/types";

import { usePlaceQuery } from "../usePlace";
import { ReviewButton } from "./ReviewButton";
import { ReviewCard } from "./ReviewCard";

export function PlaceReviewsScreen({ route }: ScreenProps<"PlaceReviews">): ReactElement {
  const { t } = useTranslation("places");
  const api = useApi();
  const { placeId } = route.params;
  const { data: place } = usePlaceQuery(placeId);
  const query = usePagedQuery({
    queryKey: placeKeys.reviews(placeId),
    fetchPage: (cursor, signal) => listReviews(api, placeId, cursor, signal),
  });
  return (
    <Screen>
      <ScreenHeader title={t("reviews.title")} subtitle={place?.name} />
      <PagedList
        query={query}
        renderItem={({ item }) => <ReviewCard review={item} />}
        skeleton={<AvatarRowSkeleton />}
        empty={
          <EmptyState
            icon="star-outline"
            title={t("reviews.emptyTitle")}
            message={t("reviews.emptyMessage")}
          />
        }
      />
      {place && (
        <ActionBar>
          <ReviewButton isExpanded place={place} />
        </ActionBar>
      )}
    </Screen>
  );
}
