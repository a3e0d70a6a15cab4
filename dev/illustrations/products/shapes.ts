import { mapRange } from "../core/arrays";
import { darkenColor, lightenColor } from "../core/color";
import { moveSvg } from "../core/effects";
import {
  createHorizontalGradient,
  createVerticalGradient,
  drawCircle,
  drawGlow,
  drawRect,
  fillPath,
  formatRoundedRect,
  type Paint,
  strokePath,
  type Svg,
} from "../core/svg";
import { TRIM } from "../vehicles/parts";

/** A product stands on y = 0, is centred on x = 0 and fits about 600 by 480 pixels. */

export const STEEL = createHorizontalGradient("#8d94a1", "#f4f6f9", "#c3cad6", "#767d8c");
export const LED_GREEN = "rgb(110,240,160)";

export function shadeCylinder(color: string): Paint {
  return createHorizontalGradient(
    darkenColor(color, 0.2),
    lightenColor(color, 0.2),
    color,
    darkenColor(color, 0.14),
    darkenColor(color, 0.42),
  );
}

export function shadePanel(color: string): Paint {
  return createVerticalGradient(lightenColor(color, 0.1), darkenColor(color, 0.16));
}

/** A box in oblique projection; (x, y, width, height) is its front face. */
export function drawCuboid(
  x: number,
  y: number,
  width: number,
  height: number,
  depth: number,
  color: string,
): Svg {
  const rise = depth * 0.6;
  return [
    fillPath(
      `M${x} ${y + 1}l${depth} ${-rise}h${width}l${-depth} ${rise}Z`,
      lightenColor(color, 0.26),
    ),
    fillPath(
      `M${x + width - 1} ${y}l${depth} ${-rise}v${height}l${-depth} ${rise}Z`,
      darkenColor(color, 0.38),
    ),
    drawRect(x, y, width, height, shadePanel(color)),
    strokePath(`M${x + 1} ${y}h${width - 2}v${height - 2}`, "#ffffff48", 2.5),
  ];
}

export function drawScrews(x: number, y: number, width: number, height: number): Svg {
  return [x, x + width].map((screwX) =>
    [y, y + height].map((screwY) => [
      drawCircle(screwX, screwY, 7, STEEL),
      strokePath(`M${screwX - 3} ${screwY - 3}l6 6`, TRIM, 2),
    ]),
  );
}

export function drawChargeDisplay(x: number, y: number, scale: number): Svg {
  return moveSvg(x, y, scale, [
    drawRect(-84, -42, 168, 84, createVerticalGradient("#0e1620", "#1c3038"), 10),
    strokePath(`${formatRoundedRect(-58, -22, 108, 44, 7)}M57-7V7`, "#d8f5ea", 3.5),
    mapRange(4, (index) => drawRect(-51 + index * 19, -15, 15, 30, LED_GREEN, 2)),
    drawGlow(-14, 0, 90, "#6ef0a0", 0.25),
  ]);
}

export function drawKnob(x: number, y: number, radius: number): Svg {
  return [
    drawCircle(x, y, radius, STEEL),
    drawCircle(x, y, radius * 0.78, shadePanel(TRIM)),
    strokePath(`M${x} ${y}l${radius * 0.35} ${-radius * 0.5}`, "#ffffff", radius / 7),
  ];
}

export function drawMainsSocket(x: number, y: number): Svg {
  return [
    drawRect(x - 42, y - 42, 84, 84, shadePanel("#f1f2f5"), 12),
    drawCircle(x, y, 31, createVerticalGradient("#a9afbb", "#e6e8ee")),
    [-13, 13].map((offset) => drawCircle(x + offset, y, 5, TRIM)),
  ];
}

export function drawSlats(
  x: number,
  y: number,
  width: number,
  count: number,
  color = "#17132e70",
): Svg {
  return mapRange(count, (index) => drawRect(x, y + index * 15, width, 6, color, 3));
}

export function drawCable(path: string, color: string, width = 13): Svg {
  return [
    moveSvg(-4, 7, 1, strokePath(path, "#17132e38", width + 2)),
    strokePath(path, color, width),
    moveSvg(width / 7, -width / 7, 1, strokePath(path, "#ffffff48", width / 4)),
  ];
}

export function drawDuct(path: string, color: string, width: number): Svg {
  return [drawCable(path, color, width), strokePath(path, "#17132e50", width, "4 9")];
}
