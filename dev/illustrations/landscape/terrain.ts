import { getCyclicItem, mapRange } from "../core/arrays";
import { appendAlpha, darkenColor, lightenColor, mixColors } from "../core/color";
import { applyOpacity, clipSvg, moveSvg, transformSvg } from "../core/effects";
import { IMAGE_HEIGHT, IMAGE_WIDTH, type Scene, shadeTerrain } from "../core/lighting";
import type { Random } from "../core/random";
import {
  createVerticalGradient,
  drawEllipse,
  drawRect,
  fillPath,
  formatPath,
  type Point,
  type Svg,
} from "../core/svg";

/** Subdivides the segment from `start` to `end` by random midpoint displacement. */
export function roughenEdge(
  random: Random,
  start: Point,
  end: Point,
  roughness: number,
  depth = 4,
): Point[] {
  if (depth === 0) return [start, end];
  const offset = Math.hypot(end[0] - start[0], end[1] - start[1]) * roughness;
  const middle: Point = [
    (start[0] + end[0]) / 2 + random(-offset, offset),
    (start[1] + end[1]) / 2 + random(-offset, offset) * 0.7,
  ];
  return [
    ...roughenEdge(random, start, middle, roughness, depth - 1),
    ...roughenEdge(random, middle, end, roughness, depth - 1).slice(1),
  ];
}

/** Maps x to the y of a hill's crest. */
export type Contour = (x: number) => number;

export function createContour({ random }: Scene, baseY: number, amplitude: number): Contour {
  const [phase, wavelength] = [random(0, 7), random(150, 240)];
  return (x) =>
    baseY +
    amplitude *
      (Math.sin(x / wavelength + phase) + 0.35 * Math.sin((x / wavelength) * 2.3 + phase * 3));
}

export function formatHill(contour: Contour, bottomY = IMAGE_HEIGHT): string {
  return `${formatPath(mapRange(81, (index): Point => [index * 16, Math.min(bottomY, contour(index * 16))]))}V${bottomY}H0Z`;
}

export function drawHill(
  scene: Scene,
  contour: Contour,
  color: string,
  distance: number,
  bottomY = 680,
): Svg {
  return fillPath(
    formatHill(contour, bottomY),
    createVerticalGradient(
      shadeTerrain(scene, color, distance),
      shadeTerrain(scene, color, Math.min(1, distance + 0.3)),
    ),
  );
}

/** The level foreground on which the subject stands. */
export function drawGround(scene: Scene, color: string, topY = 615, bottomY = IMAGE_HEIGHT): Svg {
  const { lighting, random } = scene;
  const litColor = mixColors(shadeTerrain(scene, color, 0.08), lighting.sun, 0.1);
  const patches = mapRange(26, (index) =>
    drawEllipse(
      random(0, IMAGE_WIDTH),
      topY + 26 + index * 8,
      random(50, 170),
      1.5 + index * 0.2,
      appendAlpha(index % 2 ? lighting.sun : lighting.shadow, lighting.isDark ? 0.04 : 0.09),
    ),
  );
  return [
    fillPath(
      formatHill(createContour(scene, topY, 7), bottomY),
      createVerticalGradient(
        litColor,
        shadeTerrain(scene, color, -0.2),
        shadeTerrain(scene, color, -0.55),
      ),
    ),
    patches,
  ];
}

export function drawRock(x: number, y: number, scale: number, color = "#8f8a92"): Svg {
  return moveSvg(x, y, scale, [
    drawEllipse(-10, 0, 66, 7, "#17132e40"),
    fillPath("M-52 0L-42-30L-12-50L24-44L46-20L54 0Z", darkenColor(color, 0.35)),
    fillPath("M-12-50L24-44L46-20L54 0H14L4-26Z", color),
    fillPath("M-42-30L-12-50L24-44L4-26Z", lightenColor(color, 0.22)),
  ]);
}

/** Paints `shore`, then water below `horizonY` that reflects it. */
export function drawWater(
  scene: Scene,
  horizonY: number,
  sunX: number,
  shore: Svg,
  depth = 190,
): Svg {
  const { lighting, random } = scene;
  const glints = mapRange(34, (index) =>
    drawEllipse(
      sunX + random(-1, 1) * (26 + index * 2),
      horizonY + 3 + (index * depth) / 38,
      random(12, 56),
      1.5,
      appendAlpha(lighting.sun, 0.7),
    ),
  );
  const ripples = mapRange(36, () =>
    drawEllipse(
      random(0, IMAGE_WIDTH),
      horizonY + random(4, depth),
      random(20, 90),
      1.2,
      appendAlpha(lighting.sun, 0.24),
    ),
  );
  return [
    shore,
    clipSvg(`M0 ${horizonY}h${IMAGE_WIDTH}v${depth}H0Z`, [
      drawRect(
        0,
        horizonY,
        IMAGE_WIDTH,
        depth,
        createVerticalGradient(
          mixColors(getCyclicItem(lighting.sky, 3), lighting.water, 0.45),
          lighting.water,
          darkenColor(lighting.water, 0.15),
        ),
      ),
      applyOpacity(0.4, transformSvg(`matrix(1 0 0 -0.55 0 ${horizonY * 1.55})`, shore)),
      ripples,
      glints,
      drawRect(0, horizonY, IMAGE_WIDTH, 2, appendAlpha(lighting.sun, 0.45)),
    ]),
  ];
}
