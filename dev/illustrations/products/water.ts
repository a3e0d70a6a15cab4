import { mapRange } from "../core/arrays";
import { moveSvg } from "../core/effects";
import {
  createVerticalGradient,
  drawCircle,
  drawEllipse,
  drawRect,
  drawRing,
  fillPath,
  strokePath,
  type Svg,
} from "../core/svg";
import { TRIM } from "../vehicles/parts";
import { drawCuboid, drawScrews, shadeCylinder, shadePanel, STEEL } from "./shapes";

export function drawWaterTank(): Svg {
  return [
    drawCuboid(-270, -300, 460, 300, 90, "#e6eef0"),
    fillPath(
      "M-270-196q58-20 115 0t115 0t115 0t115 0V0H-270Z",
      createVerticalGradient("#6fcbeed0", "#2f86cfe0"),
    ),
    fillPath("M190-196l89-54V-54L190 0Z", "#2563a8b0"),
    [-180, 80].map((x) => [
      fillPath(`M${x} 0V-300l90-54h28l-90 54V0Z`, "#343946"),
      drawRect(x - 6, -150, 40, 44, STEEL, 5),
    ]),
    drawRect(-44, -352, 104, 30, shadeCylinder("#d8484a"), 10),
    drawEllipse(8, -350, 52, 13, "#f0706a"),
    mapRange(6, (index) => [
      strokePath(`M-256 ${-260 + index * 42}h${index % 2 ? 16 : 30}`, "#17132e70", 3),
      drawRing(
        -90 + index * 26,
        -90 + Math.sin(index * 2) * 50,
        4 + (index % 3) * 3,
        "#ffffff80",
        2,
      ),
    ]),
  ];
}

export function drawWaterPump(): Svg {
  return [
    drawRect(-150, -34, 340, 34, shadePanel(TRIM), 10),
    drawRect(-60, -220, 290, 186, createVerticalGradient("#767d8c", TRIM, "#14161d"), 40),
    drawRect(20, -176, 140, 90, shadePanel("#3f8fe0"), 8),
    fillPath("M90-164c30 36 24 62 0 62s-30-26 0-62Z", "#fffaf0"),
    drawRect(-148, -290, 52, 70, shadeCylinder("#e6eef0"), 6),
    drawRect(-260, -154, 70, 52, shadePanel("#e6eef0"), 6),
    drawRect(-204, -234, 164, 208, shadeCylinder("#f0803c"), 32),
    drawScrews(-172, -200, 100, 140),
  ];
}

export function drawWaterFilters(): Svg {
  return [
    ["#cfe8f2", "#3f8fe0", "#2a62b8"].map((color, index) =>
      moveSvg(index * 170 - 170, 0, 1, [
        drawRect(-62, -340, 124, 340, shadeCylinder(color), 50),
        [-30, 0, 30].map((x) => drawRect(x - 3, -280, 6, 120, "#17132e28", 3)),
        drawRect(-72, -366, 144, 70, shadeCylinder("#343946"), 12),
      ]),
    ),
    drawRect(-264, -410, 528, 52, shadePanel("#f1f2f5"), 8),
    drawScrews(-236, -384, 472, 0),
    drawCircle(0, -420, 50, STEEL),
    drawCircle(0, -420, 41, "#fffaf0"),
    strokePath("M-28-408a31 31 0 1 1 56 0", "#4fbf7a", 6),
    strokePath("M0-418l16-20", "#d8363f", 4),
  ];
}
