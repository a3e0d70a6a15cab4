import { serializeGpx } from "@/lib/trips/gpxExport";
import { readGpxDocument } from "@/lib/trips/gpxImport";

function createPoints(tag: string, ...names: string[]) {
  return names
    .map((name, index) => `<${tag} lat="4${index}" lon="9"><name>${name}</name></${tag}>`)
    .join("");
}

const ROUTE = `<rte>${createPoints("rtept", "R1", "R2")}</rte>`;
const WAYPOINTS = createPoints("wpt", "W1", "W2");
const TRACK = `<trk><trkseg>${createPoints("trkpt", "T1", "T2")}</trkseg></trk>`;

function readText(text: string) {
  return readGpxDocument({
    name: "Summer.GPX",
    byteCount: text.length,
    readText: async () => text,
  });
}

function readBody(body: string) {
  return readText(`<?xml version="1.0"?><gpx version="1.1">${body}</gpx>`);
}

test.each([
  ["a route", ROUTE, ["R1", "R2"]],
  ["waypoints", WAYPOINTS, ["W1", "W2"]],
  ["a track", TRACK, ["T1", "T2"]],
  ["all three", WAYPOINTS + ROUTE + TRACK, ["R1", "R2"]],
  ["waypoints and a track", WAYPOINTS + TRACK, ["W1", "W2"]],
  ["one waypoint and a track", createPoints("wpt", "W1") + TRACK, ["T1", "T2"]],
  ["an empty route and waypoints", `${WAYPOINTS}<rte/>`, ["W1", "W2"]],
])("the stops of a file with %s come from its best source", async (_, body, expectedNames) => {
  const { points } = await readBody(body);

  expect(points.map(({ name }) => name)).toEqual(expectedNames);
});

test("the stages of a tour are joined without their shared point", async () => {
  const secondStage = `<rte><rtept lat="41" lon="9"/><rtept lat="42" lon="9"/></rte>`;

  const { points } = await readBody(ROUTE + secondStage);

  expect(points.map(({ lat }) => lat)).toEqual([40, 41, 42]);
});

test.each([
  ["GPX 1.0", `<gpx version="1.0" xmlns="http://www.topografix.com/GPX/1/0">${ROUTE}</gpx>`],
  ["a byte order mark", `\uFEFF<?xml version="1.0"?><gpx>${ROUTE}</gpx>`],
  ["a namespace prefix", `<gpx>${ROUTE}</gpx>`.replace(/<(\/?)/g, "<$1g:")],
  ["decimal commas", `<gpx>${ROUTE.replaceAll('"9"', '"9,0"')}</gpx>`],
])("%s gives the same trip as a plain file", async (_, text) => {
  expect(await readText(text)).toEqual(await readBody(ROUTE));
});

test.each([
  ["007", "007"],
  ["B&amp;B S&#252;d &#xE9;", "B&B Süd é"],
  ["<![CDATA[Bar & <Grill>]]>", "Bar & <Grill>"],
  [" ", undefined],
  ["&#x200B;", undefined],
])("the point name %j is read as %j", async (xml, expected) => {
  const { points } = await readBody(createPoints("wpt", xml, "B"));

  expect(points[0]?.name).toBe(expected);
});

test.each([
  [`<metadata><name>Tour</name></metadata>${ROUTE}`, "Tour"],
  [`<name>Old tour</name>${ROUTE}`, "Old tour"],
  [ROUTE, "Summer"],
])("the trip of %s is named %j", async (body, expected) => {
  expect((await readBody(body)).name).toBe(expected);
});

test("a long track is reduced to 25 stops that keep both ends and the corner", async () => {
  const positions = Array.from({ length: 400 }, (_, index) => ({
    lat: 40 + Math.min(index, 137) / 100,
    lon: 5 + Math.max(index - 137, 0) / 100,
  }));
  const trackPoints = positions.map(({ lat, lon }) => `<trkpt lat="${lat}" lon="${lon}"/>`);

  const trip = await readBody(`<trk><trkseg>${trackPoints.join("")}</trkseg></trk>`);

  expect(trip.sourcePointCount).toBe(400);
  expect(trip.points).toHaveLength(25);
  expect(trip.points[0]).toEqual(positions[0]);
  expect(trip.points[24]).toEqual(positions[399]);
  expect(trip.points).toContainEqual(positions[137]);
});

test("a name that was not UTF-8 is flagged", async () => {
  const trip = await readBody(createPoints("wpt", "S\uFFFDd", "B"));

  expect(trip.hasUndecodedText).toBe(true);
});

test("an exported trip imports unchanged", async () => {
  const points = [
    { name: "B&B <Süd> 🚐", lat: 47.1234567, lon: -0.0000002 },
    { name: 'L\'"Étang" &amp;', lat: 48, lon: 11 },
  ];
  const stops = points.map(({ name, ...position }) => ({
    label: name,
    ...position,
    refType: "pin" as const,
  }));

  const trip = await readText(serializeGpx({ name: "Spain/Portugal", stops }));

  expect(trip).toMatchObject({ name: "Spain/Portugal", points });
});

test.each([
  ["an empty file", "", "notGpx"],
  ["plain text", "lat,lon\n47,11", "notGpx"],
  ["KML", "<kml><Document/></kml>", "notGpx"],
  ["a file that ends between elements", `<gpx>${WAYPOINTS}`, "truncated"],
  ["a file that ends inside a tag", `<gpx>${WAYPOINTS}<wpt lat="4`, "truncated"],
  ["a file without points", '<gpx version="1.1"/>', "tooFewPoints"],
  ["a single point", `<gpx>${createPoints("wpt", "A")}</gpx>`, "tooFewPoints"],
  ["a latitude of 91", `<gpx>${WAYPOINTS}<wpt lat="91" lon="9"/></gpx>`, "invalidCoordinates"],
  ["an empty longitude", `<gpx>${WAYPOINTS}<wpt lat="47" lon=""/></gpx>`, "invalidCoordinates"],
])("%s is refused", async (_, text, code) => {
  await expect(readText(text)).rejects.toMatchObject({ code });
});

test("a file over 20 MB is refused unread", async () => {
  const document = { name: "big.gpx", byteCount: 20 * 1024 * 1024 + 1, readText: jest.fn() };

  await expect(readGpxDocument(document)).rejects.toMatchObject({ code: "tooLarge" });
  expect(document.readText).not.toHaveBeenCalled();
});
