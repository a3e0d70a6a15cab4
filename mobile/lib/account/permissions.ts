import type { Schemas } from "@/lib/api/types";

/** An event or a place. */
type Submission = Pick<Schemas["Event"], "status" | "submitterId">;
type Account = Schemas["Account"] | null;

export function isSubmitter({ submitterId }: Submission, account: Account): boolean {
  return account !== null && submitterId === account.id;
}

export function isUnderReview({ status }: Submission): boolean {
  return status === "pending" || status === "rejected";
}

/** A submitter can edit or withdraw a submission until it is approved; a moderator always can. */
export function canChangeSubmission(submission: Submission, account: Account): boolean {
  return (
    account?.role === "moderator" || (isSubmitter(submission, account) && isUnderReview(submission))
  );
}
