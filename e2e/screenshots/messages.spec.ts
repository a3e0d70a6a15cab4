import { openConversation } from "@/lib/api/conversations";
import { listListings } from "@/lib/api/listings";
import { setUserBlocked } from "@/lib/api/users";

import { captureScreen, NARROW_GERMAN } from "../support/captureScreen";
import { expect, test } from "../support/fixtures";
import { sendMessage, submitMessage } from "../support/market";
import { createMember } from "../support/members";

async function createSuspiciousConversation() {
  const member = await createMember();
  const stranger = await createMember({ displayName: "Victor" });
  const { id } = await openConversation(member.api, { userId: stranger.user.id });
  await sendMessage(member, id, "Could I see the van on Saturday?");
  await sendMessage(stranger, id, "I am abroad at the moment.");
  await sendMessage(
    stranger,
    id,
    "Send €500 to DE89 3704 0044 0532 0130 00 and I will reserve it.",
  );
  return { member, stranger, path: `/conversations/${id}` };
}

test("conversation list and conversation", async ({ openApp }) => {
  const page = await openApp("member", { path: "/conversations" });
  const row = page.getByRole("button", { name: "Roof fan" });
  await expect(row).toBeVisible();
  await captureScreen(page, "conversations");

  await row.click();
  await expect(page.getByText("Would you take €170?")).toBeVisible();
  await captureScreen(page, "conversation");
});

test("no conversations, then a new one", async ({ openApp }) => {
  const member = await createMember();
  const page = await openApp(member, { path: "/conversations" });
  await expect(page.getByText("No conversations yet")).toBeVisible();
  await captureScreen(page, "conversations-empty");

  const { items } = await listListings(member.api, { kind: "van" });
  const { id } = await openConversation(member.api, { listingId: items[0].id });
  await page.goto(`/conversations/${id}`);
  await expect(page.getByText("Say hello")).toBeVisible();
  await captureScreen(page, "conversation-new");
});

test("safety note and refused message", async ({ openApp }) => {
  const { member, stranger, path } = await createSuspiciousConversation();
  await setUserBlocked(stranger.api, member.user.id, true);
  const page = await openApp(member, { path });
  await submitMessage(page, "I only pay after a viewing.");
  await expect(page.getByRole("button", { name: "Retry" })).toBeVisible();
  await captureScreen(page, "conversation-refused");
});

test("deleted member on a narrow phone in German", async ({ openApp }) => {
  const { member, stranger, path } = await createSuspiciousConversation();
  await stranger.api.DELETE("/me");
  const page = await openApp(member, { ...NARROW_GERMAN, path });
  await expect(page.getByText("I am abroad")).toBeVisible();
  await captureScreen(page, "conversation-narrow");
});
