import { mapRange } from "../core/arrays";
import { darkenColor } from "../core/color";
import { moveSvg } from "../core/effects";
import {
  createHorizontalGradient,
  createVerticalGradient,
  drawCircle,
  drawEllipse,
  drawGlow,
  fillPath,
  formatPath,
  type Point,
  strokePath,
  type Svg,
} from "../core/svg";

export function drawCampfire(x: number, y: number, scale: number): Svg {
  return moveSvg(x, y, scale, [
    drawGlow(0, 0, 230, "#ff9a4d", 0.6, 56),
    drawGlow(0, -34, 140, "#ffab5c", 0.55),
    strokePath("M-30 0L26-14M30 0L-26-14", "#4a2a26", 10),
    fillPath(
      "M-20-10C-36-34-14-44-16-62C-8-58-6-52-5-48C-2-64 8-72 4-92C24-72 16-56 20-46C24-48 26-52 26-56C36-34 30-18 18-10Z",
      createVerticalGradient("#ff6d4a", "#ffb347"),
    ),
    fillPath("M-9-10C-18-26 0-34 2-52C14-38 20-22 9-10Z", "#fff0b0"),
    mapRange(6, (index) => [
      drawEllipse(
        index * 16 - 40,
        4 - Math.abs(index - 2.5) * 2,
        10,
        7,
        createVerticalGradient("#a8695a", "#2c2238"),
      ),
      drawCircle(Math.sin(index * 5) * 22, -92 - index * 13, 1.6, "#ffc46b"),
    ]),
  ]);
}

/** A folding chair seen from the side, facing right. */
export function drawCampChair(x: number, y: number, scale: number, color: string): Svg {
  return moveSvg(x, y, scale, [
    drawEllipse(0, 0, 46, 5, "#17132e40"),
    strokePath("M-42-92L26 0M-30 0L34-48M-26-58H26", "#c79a66", 4.5),
    fillPath(
      "M-43-94C-30-50-14-38 35-50C20-22-36-8-43-94Z",
      createHorizontalGradient(darkenColor(color, 0.2), color),
    ),
  ]);
}

/** Bulbs on a cable that hangs `sag` pixels below the line from `start` to `end`. */
export function drawStringLights(start: Point, end: Point, sag: number, bulbCount = 11): Svg {
  const points = mapRange(bulbCount + 2, (index): Point => {
    const ratio = index / (bulbCount + 1);
    return [
      start[0] + (end[0] - start[0]) * ratio,
      start[1] + (end[1] - start[1]) * ratio + sag * 4 * ratio * (1 - ratio),
    ];
  });
  return [
    strokePath(formatPath(points), "#2a2238", 1.6),
    points
      .slice(1, -1)
      .map(([x, y]) => [
        drawGlow(x, y + 6, 30, "#ffc266", 0.75),
        drawCircle(x, y + 6, 4.5, "rgb(255,243,200)"),
      ]),
  ];
}
