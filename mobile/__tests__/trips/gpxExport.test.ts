import { getGpxFileName, serializeGpx } from "@/lib/trips/gpxExport";
import type { Stop } from "@/lib/trips/trip";

function serializeStop(stop: Partial<Stop>, name = "Alps") {
  return serializeGpx({ name, stops: [{ label: "A", lat: 47, lon: 11, refType: "pin", ...stop }] });
}

test("a trip becomes one GPX 1.1 route with a named point per stop", () => {
  const stops: Stop[] = [
    { label: "München", lat: 48.137, lon: 11.575, refType: "address" },
    { label: "Porto", lat: 41.15, lon: -8.61, refType: "place" },
  ];

  expect(serializeGpx({ name: "West", stops })).toBe(`<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Vanfolk" xmlns="http://www.topografix.com/GPX/1/1">
  <rte>
    <name>West</name>
    <rtept lat="48.1370000" lon="11.5750000">
      <name>München</name>
    </rtept>
    <rtept lat="41.1500000" lon="-8.6100000">
      <name>Porto</name>
    </rtept>
  </rte>
</gpx>
`);
});

test.each([
  ["B&B <Süd>", "B&amp;B &lt;Süd&gt;"],
  ["Lake\u000BSide", "LakeSide"],
  ["Van \uD83D", "Van "],
  ["Van 🚐", "Van 🚐"],
])("the label %j is written as %j", (label, expected) => {
  expect(serializeStop({ label })).toContain(`<name>${expected}</name>`);
});

test.each([
  [-0.0000002, "-0.0000002"],
  [179.9999999, "179.9999999"],
  [179.99999999, "179.9999999"],
  [180, "179.9999999"],
])("the longitude %d is written as %s", (lon, expected) => {
  expect(serializeStop({ lon })).toContain(`lon="${expected}"`);
});

test("a German locale does not change the decimal point", () => {
  const toLocaleString = jest.spyOn(Number.prototype, "toLocaleString").mockReturnValue("11,5");

  const gpx = serializeStop({ lon: 11.5 });

  toLocaleString.mockRestore();
  expect(gpx).toContain('lon="11.5000000"');
});

test.each([
  ["Südtirol 2027", "Südtirol 2027.gpx"],
  ["Spain/Portugal", "Spain-Portugal.gpx"],
  ["../..\\up", "up.gpx"],
  ["Where to?", "Where to.gpx"],
  ["???", "trip.gpx"],
])("the trip %j gets the file name %j", (name, expected) => {
  expect(getGpxFileName(name)).toBe(expected);
});

test("the file keeps the original trip name", () => {
  expect(serializeStop({}, "Spain/Portugal")).toContain("<name>Spain/Portugal</name>");
});
