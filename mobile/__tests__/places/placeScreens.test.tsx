import { fireEventAsync, screen, waitFor } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";
import type { Place } from "@/lib/places/types";

import { pressButton } from "../support/interactions";
import { buildPlaceAt, setUpPlaces } from "./renderPlaces";

const MEMBER_ID = "00000000-0000-4000-8000-000000000001";

async function openPlace(fields: Partial<Place>, accountFields?: Partial<Schemas["Account"]>) {
  const places = [buildPlaceAt(0, { name: "Lakeside", ...fields })];
  const context = await setUpPlaces(places, { id: MEMBER_ID, ...accountFields });
  await context.renderMap();
  await pressButton(/Lakeside/);
  await screen.findByText("Annecy, France");
  return { ...context, places, place: places[0] };
}

test("shows unknown facts as unknown", async () => {
  await openPlace({ source: "osm" });

  expect(screen.getAllByText("Unknown")).toHaveLength(5);
});

test("credits OpenStreetMap for an imported place", async () => {
  await openPlace({ source: "osm" });

  expect(screen.getByText("Place data © OpenStreetMap contributors")).toBeOnTheScreen();
});

test("shows known facts", async () => {
  await openPlace({ isOvernightAllowed: false, isFree: false, maxHeightM: 2.1, maxStayHours: 72 });

  for (const text of ["Not allowed", "Paid", "2.1 m", "3 days"]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test("warns when the van's height exceeds maxHeightM", async () => {
  await openPlace({ maxHeightM: 2.1 }, { vehicleDimensions: { heightM: 2.85 } });

  expect(screen.getByText("Your van is over a size limit of this place.")).toBeOnTheScreen();
});

test("shows the summary before the details arrive", async () => {
  const { server, renderMap } = await setUpPlaces([buildPlaceAt(0, { name: "Lakeside" })]);
  server.addRoute("GET /places/:id", () => new Promise(() => {}));
  await renderMap();

  await pressButton(/Lakeside/);

  expect(await screen.findByRole("heading", { name: "Lakeside" })).toBeOnTheScreen();
  expect(screen.queryByText("Overnight stay")).toBeNull();
});

test("copies the coordinates", async () => {
  const { device } = await openPlace({});

  await pressButton(/Coordinates/);

  expect(device.copiedTexts).toEqual(["45.89920, 6.12940"]);
});

test("shares the place's web page", async () => {
  const { server, device, place } = await openPlace({});

  await pressButton("Share");

  expect(device.sharing.sharedLinks).toEqual([
    { title: "Lakeside", url: `${server.url}/share/places/${place.id}` },
  ]);
});

test.each<[string, Partial<Place>, Schemas["Role"], string[]]>([
  ["another member", {}, "member", ["Report"]],
  [
    "the submitter before approval",
    { status: "pending", submitterId: MEMBER_ID },
    "member",
    ["Edit", "Delete"],
  ],
  ["a moderator", {}, "moderator", ["Edit", "Delete", "Report"]],
])("offers %s the permitted actions", async (_, fields, role, expected) => {
  await openPlace(fields, { role });

  await pressButton("More options");

  expect(["Edit", "Delete", "Report"].filter((name) => screen.queryByText(name))).toEqual(expected);
});

test("removes a deleted place from the map", async () => {
  const { server, places } = await openPlace({}, { role: "moderator" });
  server.addRoute("DELETE /places/:id", () => void places.pop());

  await pressButton("More options");
  await pressButton("Delete");
  await screen.findByText("Delete this place?");
  await pressButton("Delete");

  expect(await screen.findByText(/No places within/)).toBeOnTheScreen();
});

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

test.each([
  [99, 1],
  [101, 0],
])("a position %d m from a place gets %d duplicate warnings", async (distanceM, warningCount) => {
  const { renderMap } = await setUpPlaces([buildPlaceAt(distanceM, { name: "Lakeside" })]);
  await renderMap();
  await screen.findByLabelText("sleep pin");
  await pressButton("Add place");

  await pressButton(/Choose the position/);
  await pressButton("Use my current position");
  await pressButton("Use this position");

  await waitFor(() => expect(screen.queryByText("Choose a position")).toBeNull());
  expect(screen.queryAllByText(/is \d+ m from here/)).toHaveLength(warningCount);
});
