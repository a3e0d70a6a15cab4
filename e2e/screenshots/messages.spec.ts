import { openConversation } from "@/lib/api/conversations";
import { setUserBlocked } from "@/lib/api/users";

import { test } from "../support/fixtures";
import { pressButton } from "../support/interactions";
import { sendMessage, submitMessage } from "../support/market";
import { createMember } from "../support/members";
import { moderateItem } from "../support/moderation";
import { captureScreen } from "./support/captureScreen";
import { findListingPath } from "./support/demoData";

async function createSuspiciousConversation() {
  const member = await createMember();
  const sender = await createMember({ displayName: "Victor" });
  const { id } = await openConversation(member.api, { userId: sender.user.id });
  await sendMessage(member, id, "Could I see the van on Saturday?");
  await sendMessage(sender, id, "I am abroad at the moment.");
  await sendMessage(sender, id, "Send €500 to DE89 3704 0044 0532 0130 00 and I will reserve it.");
  return { member, sender, path: `/conversations/${id}` };
}

test("conversation list and conversation", async ({ openApp }) => {
  const page = await openApp("member", { path: "/conversations" });
  await captureScreen(page, "conversations", { text: "Roof fan" });

  await pressButton(page, "Roof fan");
  await captureScreen(page, "conversation", { text: "Would you take €170?" });

  await pressButton(page, "More options");
  await captureScreen(page, "conversation-menu");
});

test("a new conversation", async ({ openApp }) => {
  const page = await openApp(await createMember(), { path: await findListingPath() });
  await pressButton(page, "Message seller");
  await captureScreen(page, "conversation-new", { text: "Say hello" });
});

test("safety note and refused message", async ({ openApp }) => {
  const { member, sender, path } = await createSuspiciousConversation();
  await setUserBlocked(sender.api, member.user.id, true);
  const page = await openApp(member, { path });
  await submitMessage(page, "I only pay after a viewing.");
  await captureScreen(page, "conversation-refused", { text: "Discard" });
});

test("conversation with a deleted member", async ({ openApp }) => {
  const { member, sender, path } = await createSuspiciousConversation();
  await sender.api.DELETE("/me");
  const page = await openApp(member, { path });
  await captureScreen(page, "conversation-deleted-member", { text: "I am abroad" });
});

test("conversation of a suspended member", async ({ openApp }) => {
  const { sender, path } = await createSuspiciousConversation();
  await moderateItem({
    action: "suspend",
    targetType: "user",
    targetId: sender.user.id,
    reason: "Fake or misleading.",
  });
  const page = await openApp(sender, { path });
  await captureScreen(page, "conversation-suspended", { text: "Your account is suspended" });
});
