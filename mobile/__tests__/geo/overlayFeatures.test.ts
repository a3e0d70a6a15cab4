import { buildLineFeatures, buildMarkerFeatures } from "@/lib/geo/style/overlayFeatures";

test.each([
  [999, "en", "999"],
  [1240, "de", "1,2k"],
  [20_182, "en", "20k"],
])("labels a cluster of %d in %s as %s", (count, language, expected) => {
  const { features } = buildMarkerFeatures(
    [{ kind: "cluster", id: "1", lat: 0, lon: 0, count }],
    language,
  );

  expect(features[0].properties?.label).toBe(expected);
});

test("leaves out a line of one point", () => {
  expect(buildLineFeatures([{ coordinates: [[6, 46]] }]).features).toEqual([]);
});
