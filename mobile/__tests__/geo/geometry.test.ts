import { getDistanceToBoundsM } from "@/lib/geo/bounds";
import { EUROPE_CAMERA, fitCamera, getViewport, resolveCamera } from "@/lib/geo/camera";
import { coverCells, getCell, getRangeSpan, listCells } from "@/lib/geo/grid";
import { projectPosition } from "@/lib/geo/mercator";
import { formatPosition, getDistanceM } from "@/lib/geo/position";

const size = { width: 390, height: 800 };
const paris = { lat: 48.8566, lon: 2.3522 };
const london = { lat: 51.5074, lon: -0.1278 };

test("measures the great-circle distance", () => {
  expect(getDistanceM(paris, london)).toBeCloseTo(343_557, -1);
});

test("measures the distance to a box along the great circle, not the parallel", () => {
  const origin = { lat: 70, lon: 0 };

  expect(getDistanceToBoundsM(origin, [30, 60, 40, 80])).toBeLessThan(
    getDistanceM(origin, { lat: 70, lon: 30 }),
  );
});

test("formats coordinates with decimal points", () => {
  expect(formatPosition({ lat: 37.007694, lon: -8.944889 })).toBe("37.00769, -8.94489");
});

test("rounds a western longitude down to its cell", () => {
  expect(getCell({ lat: 51.5, lon: -0.01 })).toEqual({ column: -1, row: 206 });
});

test("covers a wide area with ranges that the API accepts", () => {
  const cells = listCells([-5, 180, 14, 190]);

  const ranges = coverCells(cells, 8);

  expect(Math.max(...ranges.map(getRangeSpan))).toBe(8);
  expect(ranges.flatMap(listCells)).toHaveLength(cells.length);
});

test("fits positions inside the padding", () => {
  const { center, zoom } = resolveCamera(
    fitCamera([paris, london], { top: 100, right: 0, bottom: 400, left: 0 }),
    size,
  );

  const top = projectPosition(center, zoom).y - size.height / 2;
  expect(projectPosition(london, zoom).y - top).toBeCloseTo(100);
  expect(projectPosition(paris, zoom).y - top).toBeCloseTo(400);
});

test("fits coinciding positions at a finite zoom", () => {
  expect(resolveCamera(fitCamera([paris, paris]), size).zoom).toBe(16);
});

test("shows Europe without positions", () => {
  expect(fitCamera([])).toBe(EUROPE_CAMERA);
});

test("keeps the viewport within valid longitudes", () => {
  expect(getViewport({ center: { lat: 0, lon: 179 }, zoom: 2 }, size).bounds[2]).toBe(180);
});
