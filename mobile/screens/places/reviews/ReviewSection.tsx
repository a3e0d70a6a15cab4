import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Section } from "@/components/ui/Section";
import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/useFormat";
import type { Place } from "@/lib/places/types";

import { ReviewButton } from "./ReviewButton";
import { ReviewCard } from "./ReviewCard";

/** The member's own review and the latest ones. Only an approved place can be reviewed. */
export function ReviewSection({ place }: { place: Place }): ReactElement | null {
  const { t } = useTranslation("places");
  const { formatMonth } = useFormat();
  const navigation = useNavigation();
  const { id: placeId, ownReview, latestReviews, latestVisitMonth, reviewCount } = place;
  if (place.status !== "approved") return null;

  const reviews = ownReview
    ? [ownReview, ...latestReviews.filter(({ id }) => id !== ownReview.id)]
    : latestReviews;
  const showAllAction = {
    label: t("reviews.showAll"),
    onPress: () => navigation.navigate("PlaceReviews", { placeId }),
  };
  return (
    <Section
      title={t(reviews.length > 0 ? "reviews.title" : "reviews.emptyTitle")}
      action={reviewCount > latestReviews.length ? showAllAction : undefined}
    >
      <Text color="textSecondary">
        {latestVisitMonth
          ? t("reviews.latestVisit", { month: formatMonth(latestVisitMonth) })
          : t("reviews.emptyMessage")}
      </Text>
      {reviews.map((review) => (
        <ReviewCard key={review.id} review={review} />
      ))}
      <ReviewButton variant="secondary" place={place} />
    </Section>
  );
}
