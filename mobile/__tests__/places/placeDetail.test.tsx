import { screen } from "@testing-library/react-native";

import type { Schemas } from "@/lib/api/types";
import type { Place } from "@/lib/places/types";

import { pressButton } from "../support/interactions";
import { MEMBER_ID, openPlace } from "./openPlace";
import { buildPlaceAt, setUpPlaces } from "./renderPlaces";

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

test("the main action of a rejected place opens its editor", async () => {
  await openPlace({ status: "rejected", submitterId: MEMBER_ID });

  await pressButton("Edit place");

  expect(await screen.findByRole("button", { name: "Send for review" })).toBeOnTheScreen();
});
