import { getCyclicItem, mapRange } from "../core/arrays";
import { appendAlpha, darkenColor, lightenColor, mixColors } from "../core/color";
import { blurSvg } from "../core/effects";
import {
  createVerticalGradient,
  drawRect,
  fillPath,
  formatPath,
  type Paint,
  type Point,
  strokePath,
  type Svg,
} from "../core/svg";
import { drawView, type Setting } from "../landscape";
import { shadePanel } from "../products/shapes";
import { TRIM } from "../vehicles/parts";

/** Centimetres: x from the van's centre line, y above the floor, z from the camera towards the rear doors. */
export type Range = [minimum: number, maximum: number];

const FOCAL_LENGTH = 620;
const EYE_HEIGHT = 125;
const NEAR_Z = 50;

const HALF_SECTION: Point[] = [
  ...mapRange(10, (index): Point => [88, index * 13]),
  [87, 130],
  [85, 143],
  [83, 156],
  [79, 168],
  [72, 179],
  [61, 185],
  [49, 188],
  [35, 190],
  [21, 191],
  [7, 192],
];

/** The cross-section of the load area, from the right edge of the floor over the roof to the left edge. */
const CROSS_SECTION: Point[] = [
  ...HALF_SECTION,
  ...HALF_SECTION.map(([x, y]): Point => [-x, y]).reverse(),
];

export function projectPoint(x: number, y: number, z: number): Point {
  return [640 + (x * FOCAL_LENGTH) / z, 360 - ((y - EYE_HEIGHT) * FOCAL_LENGTH) / z];
}

export function formatCrossSection(z: number): string {
  return formatPath(CROSS_SECTION.map(([x, y]) => projectPoint(x, y, z)));
}

/** The surface that the edge from `start` to `end` sweeps along the z axis. */
export function drawStrip(start: Point, end: Point, [nearZ, farZ]: Range, paint: Paint): Svg {
  const outline = `${formatPath([projectPoint(...start, nearZ), projectPoint(...end, nearZ), projectPoint(...end, farZ), projectPoint(...start, farZ)])}Z`;
  return [fillPath(outline, paint), strokePath(outline, "#3a201c38", 1.6)];
}

/** Draws the faces of an axis-aligned box that the camera can see. */
export function drawBox(
  [left, right]: Range,
  [bottom, top]: Range,
  depth: Range,
  color: string,
): Svg {
  const [x, y] = projectPoint(left, top, depth[0]);
  const [endX, endY] = projectPoint(right, bottom, depth[0]);
  const sideX = left > 0 ? left : right;
  return [
    left * right > 0 ? drawStrip([sideX, bottom], [sideX, top], depth, shadePanel(color)) : "",
    top < EYE_HEIGHT
      ? drawStrip(
          [left, top],
          [right, top],
          depth,
          createVerticalGradient(lightenColor(color, 0.35), color),
        )
      : "",
    bottom > EYE_HEIGHT
      ? drawStrip([left, bottom], [right, bottom], depth, darkenColor(color, 0.35))
      : "",
    drawRect(x, y, endX - x, endY - y, shadePanel(darkenColor(color, 0.14))),
  ];
}

/** The walls, roof and floor, with the landscape beyond the open rear doors at `rearZ`. */
export function drawLoadArea(
  setting: Setting,
  rearZ: number,
  wallColor: string,
  ceilingColor: string,
  floorColor: string,
): Svg {
  const varyColor = (color: string): string => mixColors(color, "#8f5a38", setting.random(0, 0.14));
  const boards = CROSS_SECTION.slice(1).map((end, index) =>
    drawStrip(
      getCyclicItem(CROSS_SECTION, index),
      end,
      [NEAR_Z, rearZ],
      varyColor(index > 12 && index < 24 ? ceilingColor : wallColor),
    ),
  );
  return [
    drawView(setting, 640, 250 + rearZ * 0.6, 400 + 90000 / rearZ),
    boards,
    mapRange(11, (index) =>
      drawStrip([index * 16 - 88, 0], [index * 16 - 72, 0], [NEAR_Z, rearZ], varyColor(floorColor)),
    ),
    blurSvg(
      30,
      strokePath(formatCrossSection(rearZ - 12), appendAlpha(setting.lighting.sun, 0.45), 50),
    ),
    strokePath(formatCrossSection(rearZ), TRIM, 12),
  ];
}
