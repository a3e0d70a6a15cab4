import { createStubEvent } from "@dev/stubServer/eventRoutes";
import { StubAccounts } from "@dev/stubServer/StubAccounts";

import { canChangeEvent } from "@/lib/events/permissions";

test.each([
  ["member", true, "pending", true],
  ["member", true, "rejected", true],
  ["member", true, "approved", false],
  ["member", false, "pending", false],
  ["moderator", false, "approved", true],
] as const)(
  "a %s (submitter: %s) can change a %s event: %s",
  (role, isSubmitter, status, expected) => {
    const account = new StubAccounts().addAccount({ role });
    const submitterId = isSubmitter ? account.id : undefined;

    expect(canChangeEvent(createStubEvent({ status, submitterId }), account)).toBe(expected);
  },
);
