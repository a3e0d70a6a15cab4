import type { IconName } from "@/components/ui/Icon";
import type { Schemas } from "@/lib/api/types";

export const targetIcons: Record<Schemas["TargetType"], IconName> = {
  post: "hammer-outline",
  answer: "chatbubble-outline",
  event: "calendar-outline",
  place: "location-outline",
  review: "star-outline",
  listing: "pricetag-outline",
  user: "person-outline",
};
