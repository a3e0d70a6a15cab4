import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";

import { serializeGpx } from "@/lib/trips/gpxExport";
import { readGpxDocument } from "@/lib/trips/gpxImport";
import type { Stop } from "@/lib/trips/trip";

const TEST_DATA_DIR = process.env.TEST_DATA_DIR;
if (!TEST_DATA_DIR) throw new Error("TEST_DATA_DIR must name the directory that holds gpx/");
const GPX_DIRECTORY = join(TEST_DATA_DIR, "gpx");
const SAMPLE_NAMES = readdirSync(GPX_DIRECTORY).filter((name) => name.endsWith(".gpx"));

function importSample(name: string) {
  const content = readFileSync(join(GPX_DIRECTORY, name));
  return readGpxDocument({
    name,
    byteCount: content.length,
    readText: async () => content.toString(),
  });
}

function validateAgainstSchema(gpx: string) {
  const options = ["--noout", "--nonet", "--schema", join(GPX_DIRECTORY, "gpx11.xsd"), "-"];
  const { stderr, error } = spawnSync("xmllint", options, { input: gpx, encoding: "utf8" });
  if (error) throw error;
  return stderr.trim();
}

test.each([
  ["alltrails_route_only.gpx", 25, { lat: 37.79804, lon: -122.45744 }],
  ["expertgps_route_with_waypoints.gpx", 25, { name: "BELLEVUE" }],
  ["garmin_etrex_car_track.gpx", 25, { lat: 45.273518851, lon: 13.7142099626 }],
  ["mapstogpx_track_with_waypoints.gpx", 2, { name: "N Cliff" }],
  ["osmand_favourites_waypoints_only.gpx", 2, { name: "Jednostka Wojskowa Nr 4393 i 4395" }],
])("%s imports as %i stops", async (name, stopCount, firstPoint) => {
  const { points } = await importSample(name);

  expect(points).toHaveLength(stopCount);
  expect(points[0]).toMatchObject(firstPoint);
});

test.each(SAMPLE_NAMES)("the export of %s is valid GPX 1.1", async (sampleName) => {
  const { name, points } = await importSample(sampleName);
  const stops = points.map((point): Stop => ({
    ...point,
    label: point.name ?? "Stop",
    refType: "pin",
  }));

  expect(validateAgainstSchema(serializeGpx({ name, stops }))).toBe("- validates");
});

test("an export with markup, control characters and extreme coordinates is valid GPX 1.1", () => {
  const stops: Stop[] = [
    { label: "B&B <Süd>", lat: 90, lon: -0.0000002, refType: "pin" },
    { label: "Lake\u000BSide ]]>", lat: -90, lon: 180, refType: "pin" },
  ];

  expect(validateAgainstSchema(serializeGpx({ name: "Spain/Portugal", stops }))).toBe(
    "- validates",
  );
});
