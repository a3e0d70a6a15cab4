import type { Schemas } from "@/lib/api/types";

/** A submitter can edit or withdraw an event until it is approved; a moderator always can. */
export function canChangeEvent(
  event: Schemas["Event"],
  account: Schemas["Account"] | null,
): boolean {
  if (!account) return false;
  const isUnderReview = event.status === "pending" || event.status === "rejected";
  return account.role === "moderator" || (event.submitterId === account.id && isUnderReview);
}
