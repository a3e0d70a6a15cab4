import { ApiError } from "@/lib/api/errors";
import { getErrorText } from "@/lib/format/errorText";
import { createTranslator } from "@/lib/i18n/translator";

const translator = createTranslator("en");

test.each([
  [{ code: "daily_listing_limit" }, "Daily listing limit reached"],
  [{ code: "account_suspended", reason: "Spam" }, "Your account is suspended. Reason: Spam"],
  [{ code: "rate_limited", retryAfterS: 61 }, "That was a lot at once. Try again in 2 minutes."],
  [{ code: "added_in_a_later_version" }, "Something went wrong. Please try again."],
])("the problem %j reads %s", (fields, expected) => {
  const error = new ApiError({ status: 400, detail: "For developers", ...fields } as never);

  expect(getErrorText(error, translator.getFixedT(null, "errors"))).toBe(expected);
});
