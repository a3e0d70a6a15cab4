import { getCyclicItem, mapRange } from "../core/arrays";
import { darkenColor, mixColors } from "../core/color";
import { moveSvg, transformSvg } from "../core/effects";
import { drawCircle, drawRect, fillPath, strokePath, type Svg } from "../core/svg";
import { CHROME, TRIM } from "../vehicles/parts";
import {
  drawChargeDisplay,
  drawCuboid,
  drawKnob,
  drawMainsSocket,
  drawSlats,
  shadeCylinder,
  shadePanel,
  STEEL,
} from "./shapes";

export function drawBattery(color: string): Svg {
  return [
    drawCuboid(-250, -250, 430, 250, 80, "#343946"),
    drawCuboid(-258, -284, 446, 40, 82, color),
    ["#e04848", TRIM].map((terminalColor, index) =>
      moveSvg(-170 + index * 350, -302, 1, [
        drawRect(-27, -14, 54, 20, shadeCylinder(terminalColor), 7),
        drawRect(-13, -38, 26, 26, STEEL, 4),
      ]),
    ),
    strokePath("M-90-308q10-62 60-62h70q50 0 60 62", TRIM, 14),
    drawRect(-220, -210, 370, 170, shadePanel(color), 12),
    fillPath("M-130-192l-52 78h36l-12 58l56-82h-38Z", "#fffaf0"),
    drawChargeDisplay(36, -142, 1.05),
    drawSlats(-52, -84, 176, 2, "#ffffff70"),
  ];
}

export function drawInverter(color: string): Svg {
  return [
    drawCuboid(-300, -14, 520, 14, 90, TRIM),
    drawCuboid(-270, -234, 470, 220, 100, color),
    mapRange(14, (index) =>
      strokePath(`M${-236 + index * 32} -242l76-46`, darkenColor(color, 0.25), 7),
    ),
    drawRect(-250, -214, 430, 180, shadePanel(TRIM), 12),
    [-180, -82].map((x) => drawMainsSocket(x, -146)),
    drawChargeDisplay(72, -146, 1),
    drawSlats(-222, -82, 280, 3, "#0e0f16"),
    drawRect(100, -82, 56, 32, shadePanel("#e04848"), 6),
  ];
}

export function drawChargeController(color: string): Svg {
  return [
    mapRange(11, (index) => drawCuboid(-166 + index * 34, -356, 12, 330, 40, "#4a505e")),
    drawCuboid(-210, -320, 390, 320, 40, color),
    drawChargeDisplay(40, -226, 1.25),
    drawCircle(-136, -226, 20, "#ffd056"),
    mapRange(8, (index) =>
      transformSvg(`rotate(${index * 45} -136 -226)`, strokePath("M-136-256v-11", "#ffd056", 5)),
    ),
    drawRect(-210, -140, 390, 12, "#ffa23f"),
    drawRect(-180, -96, 330, 74, TRIM, 8),
    mapRange(6, (index) => [
      drawKnob(-145 + index * 52, -66, 16),
      drawRect(-158 + index * 52, -40, 26, 7, index % 2 ? "#8d94a1" : "#e04848", 3),
    ]),
  ];
}

export function drawFuseBox(): Svg {
  const colors = ["#e04848", "#3f8fe0", "#ffd056", "#4fbf7a", "#e8883f"];
  return [
    drawRect(-130, -380, 260, 380, shadePanel(TRIM), 24),
    mapRange(12, (index) => {
      const [side, y] = [index % 2 ? 1 : -1, -320 + Math.floor(index / 2) * 48];
      return [
        drawRect(side * 42 - 32, y, 64, 26, shadePanel(getCyclicItem(colors, index)), 6),
        drawCircle(side * 102, y + 13, 11, STEEL),
      ];
    }),
    [-352, -26].map((y) => drawCircle(0, y, 15, shadeCylinder("#dcae58"))),
  ];
}

/** A panel seen face on, with its top left corner at the origin and cells of 60 pixels. */
export function drawSolarCells(columnCount: number, rowCount: number): Svg {
  const [width, height] = [columnCount * 60 + 20, rowCount * 60 + 20];
  return [
    drawRect(0, 0, width, height, shadePanel(CHROME), 6),
    mapRange(columnCount, (column) =>
      mapRange(rowCount, (row) => [
        drawRect(
          11 + column * 60,
          11 + row * 60,
          57.5,
          57.5,
          mixColors("#141f4a", "#3463b8", (column / columnCount + 1 - row / rowCount) / 2),
          7,
        ),
        strokePath(`M${30 + column * 60} ${12 + row * 60}v55m20 0v-55`, "#ffffff30", 1.2),
      ]),
    ),
    fillPath(
      `M${width * 0.6} 0h${width * 0.2}L${width * 0.45} ${height}h${-width * 0.2}ZM${width * 0.84} 0h${width * 0.04}L${width * 0.53} ${height}h${-width * 0.04}Z`,
      "#ffffff22",
    ),
  ];
}

export function drawTiltedSolarPanel(columnCount: number, rowCount: number): Svg {
  const [width, height] = [columnCount * 60 + 20, rowCount * 60 + 20];
  return [
    strokePath(
      `M${width / 2} ${-height * 0.7}L${width / 2 + 50} -8H${width / 2 - 50}`,
      "#596070",
      9,
    ),
    transformSvg(`skewX(-12) translate(${-width / 2 - height * 0.11} ${-height})`, [
      drawRect(9, 3, width, height - 3, "#767d8c", 6),
      drawSolarCells(columnCount, rowCount),
    ]),
  ];
}

export function drawPowerStation(): Svg {
  return [
    strokePath("M-150-300v-50q0-36 36-36h228q36 0 36 36v50", "#f0803c", 32),
    drawRect(-250, -320, 500, 320, shadeCylinder("#4a505e"), 46),
    drawRect(-216, -288, 432, 256, shadePanel(TRIM), 26),
    drawChargeDisplay(0, -218, 1.2),
    [-160, 160].map((x) => drawKnob(x, -218, 26)),
    [50, 148].map((x) => drawMainsSocket(x, -98)),
    [-186, -106].map((x) =>
      [-128, -88].map((y) => [
        drawRect(x, y, 58, 24, "#0e0f16", 6),
        drawRect(x + 8, y + 7, 42, 7, "#f0803c"),
      ]),
    ),
  ];
}
