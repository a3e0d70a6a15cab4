import { getDistanceToBoundsM } from "@/lib/geo/bounds";
import { getDistanceM } from "@/lib/geo/position";

test("measures the distance to a box along the great circle, not the parallel", () => {
  const origin = { lat: 70, lon: 0 };

  expect(getDistanceToBoundsM(origin, [30, 60, 40, 80])).toBeLessThan(
    getDistanceM(origin, { lat: 70, lon: 30 }),
  );
});
