import { buildTimeline } from "@/lib/chat/timeline";

const queued = {
  conversationId: "c",
  clientId: "c1",
  body: "Hello",
  createdAt: "2027-05-01T10:00:00Z",
};
const stored = { ...queued, id: "m1", senderId: "own-id", sequence: 1 };

function getStates(...args: Parameters<typeof buildTimeline>) {
  return buildTimeline(...args).map(({ state }) => state);
}

describe("buildTimeline", () => {
  test("shows one bubble for a stored message whose ack was lost", () => {
    expect(getStates([stored], [queued], "own-id")).toEqual(["sent"]);
  });

  test("keeps a queued message whose clientId the other member also used", () => {
    const received = { ...stored, senderId: "other-id" };

    expect(getStates([received], [queued], "own-id")).toEqual(["sending", "received"]);
  });

  test("treats a deleted member's message as received", () => {
    expect(getStates([{ ...stored, senderId: undefined }], [], "own-id")).toEqual(["received"]);
  });
});
