import type { TFunction } from "i18next";

import { ApiError } from "@/lib/api/errors";

/** Translates an error by its problem code. The server's `detail` is for developers and never shown. */
export function getErrorText(error: unknown, t: TFunction<"errors">): string {
  if (!(error instanceof ApiError)) return t("unknown");
  if (error.code === "account_suspended" && error.reason) {
    return t("suspendedWithReason", { reason: error.reason });
  }
  if (error.code === "rate_limited" && error.retryAfterS) {
    return t("retryInMinutes", { count: Math.ceil(error.retryAfterS / 60) });
  }
  // A newer server can send a code that this version of the app does not know.
  return t([`problems.${error.code}`, "unknown"]);
}
