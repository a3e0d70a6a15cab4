import { StubAccounts } from "@dev/stubServer/StubAccounts";

import { canChangeSubmission } from "@/lib/account/permissions";

test.each([
  ["member", true, "pending", true],
  ["member", true, "rejected", true],
  ["member", true, "approved", false],
  ["member", true, "hidden", false],
  ["member", false, "pending", false],
  ["moderator", false, "approved", true],
] as const)(
  "a %s (submitter: %s) can change a %s submission: %s",
  (role, isSubmitter, status, expected) => {
    const account = new StubAccounts().addAccount({ role });
    const submitterId = isSubmitter ? account.id : undefined;

    expect(canChangeSubmission({ status, submitterId }, account)).toBe(expected);
  },
);
