import { markConversationRead, openConversation } from "@/lib/api/conversations";

import { API_URL } from "./support/addresses";
import { expect, test } from "./support/fixtures";
import { postListing, sendMessage, submitMessage } from "./support/market";
import { createMember, signInTestLogin } from "./support/members";
import { waitForNetworkIdle } from "./support/requests";

async function createConversation() {
  const buyer = await createMember({ displayName: "Bea" });
  const seller = await createMember({ displayName: "Sam" });
  const { id } = await openConversation(buyer.api, { userId: seller.user.id });
  await sendMessage(buyer, id, "First question");
  return { buyer, seller, id, path: `/conversations/${id}` };
}

test("acceptance 12: the seller sees a buyer's message with its listing", async ({ openApp }) => {
  const seller = await createMember({ displayName: "Sam" });
  const listing = await postListing(seller, { title: "Swivel seat base" });
  const sellerPage = await openApp(seller, { path: "/market" });
  const buyer = await createMember({ displayName: "Bea" });
  const buyerPage = await openApp(buyer, { path: `/listings/${listing.id}` });

  await buyerPage.getByRole("button", { name: "Message seller" }).click();
  await submitMessage(buyerPage, "Is it available?");

  await expect(buyerPage.getByRole("img", { name: /^Sent/ })).toBeVisible();
  await sellerPage.getByRole("button", { name: "Messages, 1 unread" }).click();
  await sellerPage
    .getByRole("button", { name: /Bea, Swivel seat base.*Is it available\?/ })
    .click();
  await expect(sellerPage.getByRole("button", { name: /Swivel seat base.*€120/ })).toBeVisible();
  await submitMessage(sellerPage, "Yes, it is.");
  await expect(buyerPage.getByText("Yes, it is.")).toBeVisible();
});

test("reading a conversation clears the header badge", async ({ openApp }) => {
  const { seller } = await createConversation();
  const page = await openApp(seller, { path: "/market" });

  await page.getByRole("button", { name: "Messages, 1 unread" }).click();
  await page.getByRole("button", { name: "Bea, 1 unread message" }).click();
  await expect(page.getByRole("img", { name: /^Received/ })).toBeVisible();
  await page.getByRole("button", { name: "Back" }).click();
  await page.getByRole("button", { name: "Back" }).click();

  await expect(page.getByRole("button", { name: "Messages", exact: true })).toBeVisible();
});

test("a message sent during an outage arrives after the reconnection", async ({ openApp }) => {
  const { buyer, seller, id, path } = await createConversation();
  const page = await openApp(seller, { path });
  await expect(page.getByText("First question")).toBeVisible();
  await page.context().setOffline(true);
  await expect(page.getByText("You're offline").filter({ visible: true })).toBeVisible();

  await sendMessage(buyer, id, "Second question");
  await page.context().setOffline(false);

  await expect(page.getByText("Second question")).toBeVisible();
});

test("a block hides the conversation", async ({ openApp }) => {
  const { seller } = await createConversation();
  const page = await openApp(seller, { path: "/conversations" });
  await page.getByRole("button", { name: "Bea" }).click();

  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Block member" }).click();
  await page.getByRole("button", { name: "Block", exact: true }).click();

  await expect(page.getByText("No conversations yet")).toBeVisible();
});

test("revoking a session signs out the device that holds its socket", async ({ openApp }) => {
  const { seller, path } = await createConversation();
  const page = await openApp(seller, { path });
  await submitMessage(page, "Hello");
  await expect(page.getByRole("img", { name: /^Sent/ })).toBeVisible();

  await seller.api.DELETE("/auth/session");

  await expect(page.getByRole("button", { name: "Look around first" })).toBeVisible();
});

test("a report from a conversation shows its messages to a moderator", async ({ openApp }) => {
  const { buyer, seller, path } = await createConversation();
  const page = await openApp(seller, { path });

  await page.getByRole("button", { name: "More options" }).click();
  await page.getByRole("button", { name: "Report conversation" }).click();
  await page.getByRole("radio", { name: /Spam/ }).click();
  await page.getByRole("button", { name: "Send report" }).click();
  await expect(page.getByText("A moderator will take a look.")).toBeVisible();

  const { api } = await createMember({ role: "moderator" });
  const { data } = await api.GET("/moderation/reports");
  const item = data?.items.find(({ targetId }) => targetId === buyer.user.id);
  expect(item?.reports[0].messages).toMatchObject([{ body: "First question" }]);
});

test("reading on another device clears the header badge", async ({ openApp }) => {
  const otherDevice = await signInTestLogin("new-member");
  const sender = await createMember();
  const { id } = await openConversation(sender.api, { userId: otherDevice.user.id });
  await sendMessage(sender, id, "Welcome to Vanfolk");
  const page = await openApp("new-member");
  await page.getByRole("button", { name: "Messages, 1 unread" }).waitFor();
  await waitForNetworkIdle(page, API_URL, 1000);

  await markConversationRead(otherDevice.api, id, 1);

  await expect(page.getByRole("button", { name: "Messages", exact: true })).toBeVisible();
});
