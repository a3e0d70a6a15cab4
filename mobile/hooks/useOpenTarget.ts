import { useNavigation } from "@react-navigation/native";

import type { Schemas } from "@/lib/api/types";

export type Target = Pick<Schemas["Notification"], "targetType" | "targetId" | "parentId">;

const screenNames = {
  post: "BuildDetail",
  answer: "BuildDetail",
  event: "EventDetail",
  place: "PlaceDetail",
  review: "PlaceDetail",
  listing: "ListingDetail",
  user: "MemberProfile",
} as const;

/** Opens the screen that shows an item: for an answer or a review, that of its parent. */
export function useOpenTarget(): (target: Target) => void {
  const navigation = useNavigation();
  return ({ targetType, targetId, parentId }) =>
    navigation.navigate(screenNames[targetType], { id: parentId ?? targetId });
}
