import { fireEventAsync, screen } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";

import { pressButton } from "../support/interactions";
import { MEMBER_ID, openPlace } from "./openPlace";

test("refuses a review without stars", async () => {
  await openPlace({});
  await pressButton("Write a review");

  await pressButton("Post review");

  expect(await screen.findByText("Choose from 1 to 5 stars.")).toBeOnTheScreen();
});

test("replaces the member's own review", async () => {
  const ownReview = {
    id: "1",
    author: { id: MEMBER_ID, displayName: "Mara" },
    rating: 2,
    body: "Loud",
    visitMonth: "2025-07",
    status: "visible",
  } as const;
  const { server, place } = await openPlace({ ownReview });
  server.addRoute<Schemas["ReviewInput"]>("PUT /places/:id/review", ({ body }) => ({
    ...place,
    ownReview: { ...ownReview, ...body },
  }));
  await pressButton("Edit your review");

  await fireEventAsync.press(screen.getByRole("radio", { name: "5 stars" }));
  await pressButton("Next month");
  await pressButton("Save");

  expect(await screen.findByLabelText("5 out of 5 stars")).toBeOnTheScreen();
  expect(server.listRequests("PUT /places/:id/review")[0].body).toEqual({
    rating: 5,
    body: "Loud",
    visitMonth: "2025-08",
  });
});
