import { mapRange } from "../core/arrays";
import { clipSvg, mirrorSvg, moveSvg, transformSvg } from "../core/effects";
import {
  createVerticalGradient,
  drawCircle,
  drawRect,
  drawRing,
  fillPath,
  formatRoundedRect,
  strokePath,
  type Svg,
} from "../core/svg";

/** Vehicles face right and are measured in centimetres from the rear bumper, with the ground at y = 0. */
export interface Livery {
  body: string;
  accent: string;
  hasLightsOn: boolean;
}

export const TRIM = "#262a35";
export const CHROME = "#dfe3ea";

export function drawWheel(x: number, radius: number, style: "alloy" | "classic" | "offroad"): Svg {
  const repeatAround = (count: number, shape: Svg): Svg =>
    mapRange(count, (index) => transformSvg(`rotate(${(index * 360) / count + 12})`, shape));
  const rims = {
    alloy: [
      drawCircle(0, 0, 25, "#14161d"),
      drawRing(0, 0, 24, "#b9c0cc", 2.5),
      repeatAround(6, fillPath("M-3 0L-4.5-24h9L3 0Z", "#c9cfda")),
      drawCircle(0, 0, 5, "#4a505e"),
    ],
    classic: [
      drawCircle(0, 0, 29, "#f2ecdd"),
      drawRing(0, 0, 22, "#9a978f", 1.5),
      drawCircle(0, 0, 16, createVerticalGradient("#ffffff", "#c3cad6", "#5e6678", "#c3cad6")),
    ],
    offroad: [
      repeatAround(20, drawRect(-4, -42, 8, 8, "#1b1d25", 1.5)),
      drawCircle(0, 0, 21, createVerticalGradient("#7b8290", "#414653")),
      repeatAround(8, drawCircle(0, -14.5, 2.8, "#14161d")),
      drawCircle(0, 0, 7, "#1b1d25"),
    ],
  };
  return moveSvg(x, -radius, radius / 40, [
    drawCircle(0, 0, 39.5, createVerticalGradient("#30333e", "#16171e")),
    drawRing(0, 0, 32, "#3d414e", 1.5),
    rims[style],
  ]);
}

/** Fills `outline`, clips `details` to it, and adds the highlight and shade of a curved panel. */
export function drawBodywork(outline: string, color: string, details: Svg): Svg {
  return [
    fillPath(outline, color),
    clipSvg(outline, [
      details,
      transformSvg("translate(-2 3)", strokePath(outline, "#ffffff38", 3)),
    ]),
    fillPath(
      outline,
      createVerticalGradient("#ffffff38", "#ffffff08", "#17132e08", "#17132e1c", "#17132e58"),
    ),
  ];
}

export function drawWheelArch(x: number, wheelRadius: number, color = TRIM): Svg {
  return [
    drawCircle(x, -wheelRadius - 2, wheelRadius + 15, color),
    drawCircle(x, -wheelRadius - 2, wheelRadius + 7, "#0e0f16"),
  ];
}

/** `reflectionX` is where the diagonal reflection crosses y = -170. */
export function drawGlass(
  outline: string,
  reflectionX: number,
  isLit: boolean,
  interior: Svg = "",
): Svg {
  const paint = isLit
    ? createVerticalGradient("rgb(255,232,160)", "rgb(255,170,84)")
    : createVerticalGradient("#6f9dba", "#2f4a66", "#1c2a40");
  return [
    fillPath(outline, paint),
    clipSvg(outline, [
      interior,
      fillPath(
        `M${reflectionX + 80} -330h26l-130 260h-26ZM${reflectionX + 114} -330h7l-130 260h-7Z`,
        "#ffffff26",
      ),
    ]),
    strokePath(outline, TRIM, 4),
  ];
}

/** A living-area window with tied curtains. */
export function drawCabinWindow(
  x: number,
  y: number,
  width: number,
  height: number,
  isLit: boolean,
  radius = 9,
): Svg {
  const curtain = fillPath(
    `M${x} ${y}h${width * 0.27}q-2 ${height * 0.5} ${-width * 0.18} ${height * 0.66}l4 ${height * 0.34}H${x}Z`,
    isLit ? "rgb(226,122,66)" : "#e9dcc3c0",
  );
  return drawGlass(
    formatRoundedRect(x, y, width, height, radius),
    x + width * 0.3,
    isLit,
    mirrorSvg(x + width / 2, curtain),
  );
}

/** The seat and steering wheel, with the bottom of the window at `y`. */
export function drawCabInterior(x: number, y: number): Svg {
  return moveSvg(x, y, 1, [
    strokePath("M6-38l1 6M9-18L18 20", "#141a2890", 12),
    strokePath("M60-24L50 0M55-12L80 4", "#141a2890", 4),
  ]);
}

export function drawSeams(path: string): Svg {
  return strokePath(path, "#17132e58", 1.6);
}

export function drawLadder(x: number, topY: number, rungCount: number, color = TRIM): Svg {
  const rungs = mapRange(rungCount, (index) => `M${x} ${topY + 14 + index * 26}h28`);
  return strokePath(
    `M${x} ${topY}v${rungCount * 26}M${x + 28} ${topY}v${rungCount * 26}${rungs.join("")}`,
    color,
    3.5,
  );
}

export function drawRoofRack(x: number, roofY: number, width: number): Svg {
  return [
    mapRange(5, (index) => drawRect(x + 12 + (index * (width - 30)) / 4, roofY - 14, 6, 16, TRIM)),
    drawRect(x, roofY - 19, width, 8, TRIM, 4),
  ];
}
