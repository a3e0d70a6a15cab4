import { getCyclicItem, mapRange } from "../core/arrays";
import { appendAlpha, mixColors } from "../core/color";
import { clipSvg } from "../core/effects";
import { type Scene, shadeTerrain } from "../core/lighting";
import {
  createVerticalGradient,
  drawPolygon,
  drawRect,
  formatPath,
  type Point,
  type Svg,
} from "../core/svg";
import { roughenEdge } from "./terrain";

interface RangeOptions {
  baseY: number;
  height: number;
  distance: number;
  /** The share of each peak's height under snow, from 0 to 1. */
  snowRatio: number;
}

export function drawPeak(
  scene: Scene,
  x: number,
  { baseY, height, distance, snowRatio }: RangeOptions,
  slope = 1.15,
): Svg {
  const { lighting, random } = scene;
  const summit: Point = [x, baseY - height];
  const halfWidth = height * slope;
  const leftEdge = roughenEdge(random, summit, [x - halfWidth, baseY], 0.1);
  const rightEdge = roughenEdge(random, summit, [x + halfWidth, baseY], 0.1);
  const ridge = roughenEdge(random, summit, [x - halfWidth * random(-0.25, 0.15), baseY], 0.2);
  const snowCorners = mapRange(25, (index): Point => {
    // Snow lies lower in the gullies, which fan out from the summit.
    const depth = height * snowRatio * (index % 2 ? random(0.65, 1) : random(1, 1.55));
    return [x + depth * slope * 2.2 * (index / 12 - 1), summit[1] + depth];
  });
  const snowLine = snowCorners
    .slice(1)
    .flatMap((corner, index) =>
      roughenEdge(random, getCyclicItem(snowCorners, index), corner, 0.16, 2),
    );
  const shade = appendAlpha(mixColors(lighting.shadow, "#4a55b0", 0.4), 0.42 - distance * 0.25);
  const gullies = [2, 4, 7, 10].map((index) => {
    const start = getCyclicItem(rightEdge, index);
    const end: Point = [
      start[0] - height * random(0, 0.14),
      start[1] + height * random(0.25, 0.45),
    ];
    return drawPolygon(
      [
        ...roughenEdge(random, start, end, 0.16, 2),
        [start[0] - height * 0.11, start[1] + height * 0.13],
      ],
      shade,
    );
  });
  return clipSvg(`${formatPath([...[...leftEdge].reverse(), ...rightEdge])}Z`, [
    drawRect(
      x - halfWidth,
      summit[1] - 30,
      halfWidth * 2,
      height + 30,
      shadeTerrain(scene, "#85809c", distance),
    ),
    snowRatio > 0
      ? drawPolygon(
          [[x - halfWidth, 0], ...snowLine, [x + halfWidth, 0]],
          mixColors(lighting.sun, lighting.haze, lighting.isDark ? 0.32 : 0.1),
        )
      : "",
    drawPolygon([[x, 0], ...ridge, [x - halfWidth, baseY], [x - halfWidth, 0]], shade),
    gullies,
    drawRect(
      x - halfWidth,
      baseY - height * 0.7,
      halfWidth * 2,
      height * 0.7,
      createVerticalGradient(appendAlpha(lighting.haze, 0), appendAlpha(lighting.haze, 0.9)),
    ),
  ]);
}

export function drawMountainRange(scene: Scene, options: RangeOptions): Svg {
  const { random } = scene;
  const peaks: Point[] = [
    [1010, 0.55],
    [60, 0.75],
    [730, 0.8],
    [400, 1],
    [1240, 0.66],
  ];
  return peaks.map(([x, heightRatio]) =>
    drawPeak(scene, x + random(-70, 70), {
      ...options,
      height: options.height * heightRatio * random(0.9, 1.08),
    }),
  );
}
