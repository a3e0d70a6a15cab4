import { formatPosition, getDistanceM } from "@/lib/geo/position";

const paris = { lat: 48.8566, lon: 2.3522 };
const london = { lat: 51.5074, lon: -0.1278 };

test("measures the great-circle distance", () => {
  expect(getDistanceM(paris, london)).toBeCloseTo(343_557, -1);
});

test("formats coordinates with decimal points", () => {
  expect(formatPosition({ lat: 37.007694, lon: -8.944889 })).toBe("37.00769, -8.94489");
});
