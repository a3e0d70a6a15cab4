import { EUROPE_CAMERA, fitCamera, getViewport, resolveCamera } from "@/lib/geo/camera";
import { projectPosition } from "@/lib/geo/mercator";

const size = { width: 390, height: 800 };
const paris = { lat: 48.8566, lon: 2.3522 };
const london = { lat: 51.5074, lon: -0.1278 };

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
