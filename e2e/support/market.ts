import { randomUUID } from "node:crypto";
import { on, once } from "node:events";

import type { Page } from "@playwright/test";
import WebSocket from "ws";

import { createListing } from "@/lib/api/listings";
import type { Schemas } from "@/lib/api/types";

import { API_URL } from "./addresses";
import { type Member } from "./members";
import { uploadPhoto } from "./photos";

export async function postListing(
  seller: Member,
  fields: Partial<Schemas["ListingInput"]> = {},
): Promise<Schemas["Listing"]> {
  return createListing(seller.api, {
    kind: "part",
    title: "Diesel heater",
    price: 12000,
    currency: "EUR",
    condition: "used",
    country: "DE",
    city: "Köln",
    photoKeys: [await uploadPhoto(seller)],
    ...fields,
  });
}

/** Sends a message without a browser, and resolves after its ack. */
export async function sendMessage(
  sender: Member,
  conversationId: string,
  body: string,
): Promise<void> {
  const headers = { Authorization: `Bearer ${sender.token}` };
  const socket = new WebSocket(`${API_URL}/ws`, { headers });
  await once(socket, "open");
  socket.send(
    JSON.stringify({
      type: "message:send",
      data: { conversationId, body, clientId: randomUUID() },
    }),
  );
  for await (const [payload] of on(socket, "message")) {
    const frame = JSON.parse(String(payload)) as Schemas["ServerFrame"];
    if (frame.type === "error") throw new Error(`Message refused: ${frame.data.problem.detail}`);
    if (frame.type === "ack") return socket.close();
  }
}

/** Sends a message from the open conversation. */
export async function submitMessage(page: Page, body: string): Promise<void> {
  await page.getByRole("textbox", { name: "Write a message" }).fill(body);
  await page.getByRole("button", { name: "Send", exact: true }).click();
}
