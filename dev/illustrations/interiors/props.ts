import { getCyclicItem, mapRange } from "../core/arrays";
import { appendAlpha, darkenColor, lightenColor } from "../core/color";
import { addDropShadow, clipSvg, moveSvg, transformSvg } from "../core/effects";
import type { Scene } from "../core/lighting";
import {
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawRect,
  fillPath,
  strokePath,
  type Svg,
} from "../core/svg";
import { drawSlats, shadeCylinder, shadePanel, STEEL } from "../products/shapes";
import { TRIM } from "../vehicles/parts";
import type { Decor } from "./surfaces";

function drawLeaf(index: number): Svg {
  return fillPath(
    "M0 0C-24-30-18-70 0-100C18-70 24-30 0 0Z",
    createHorizontalGradient(getCyclicItem(["#2c6a4a", "#3f8452"], index), "#74b062"),
  );
}

export function drawPottedPlant(x: number, y: number, scale: number, potColor: string): Svg {
  const leaves = [-62, 60, -38, 36, -14, 12].map((angle, index) =>
    transformSvg(
      `translate(0 -54) rotate(${angle}) scale(${0.72 + index * 0.08})`,
      drawLeaf(index),
    ),
  );
  return moveSvg(x, y, scale, [
    leaves,
    fillPath("M-38-62H38L30-6q-1 6-8 6H-22q-7 0-8-6Z", shadeCylinder(potColor)),
  ]);
}

export function drawTrailingPlant({ random }: Scene, x: number, y: number): Svg {
  const vines = mapRange(5, (vineIndex) =>
    mapRange(Math.round(random(5, 13)), (index) =>
      transformSvg(
        `translate(${vineIndex * 22 - 44 + Math.sin(index + vineIndex) * 5} ${index * 19 - 44}) rotate(${index % 2 ? 125 : -125}) scale(0.46 0.34)`,
        drawLeaf(index + vineIndex),
      ),
    ),
  );
  return moveSvg(x, y, 1, [
    strokePath(`M-40-50L0-190L40-50M0-190V${-y}`, "#8f6a48", 3),
    drawPottedPlant(0, 10, 0.95, "#d9825a"),
    vines,
  ]);
}

export function drawJars(x: number, y: number, count: number): Svg {
  return mapRange(count, (index) => {
    const height = 62 + ((index * 17) % 30);
    const contentColor = getCyclicItem(["#d9733a", "#e8c05a", "#6a4030", "#8aa04f"], index);
    return moveSvg(x + index * 56, y, 1, [
      drawRect(0, -height, 46, height, "#e6f2f0b0", 9),
      drawRect(3, 18 - height, 40, height - 21, shadeCylinder(contentColor), 7),
      drawRect(3, -height - 10, 40, 12, "#a8764a", 3),
    ]);
  });
}

export function drawBooks(x: number, y: number, decor: Decor): Svg {
  return [decor.textile, "#f7f0df", decor.cabinet, decor.accent, "#4a6f9f"].map((color, index) => {
    const height = 84 + ((index * 23) % 34);
    return [
      drawRect(x + index * 25, y - height, 24, height, shadeCylinder(color), 3),
      drawSlats(x + index * 25 + 4, y - height + 12, 16, 2, "#ffffff70"),
    ];
  });
}

export function drawShelf(x: number, y: number, width: number, decor: Decor, items: Svg): Svg {
  return addDropShadow([
    items,
    drawRect(x, y, width, 16, shadePanel(decor.wood), 4),
    strokePath(`M${x + 4} ${y}v-26h${width - 8}v26`, "#dcae58", 4),
  ]);
}

export function drawUtensils(x: number, y: number): Svg {
  return addDropShadow(
    moveSvg(x, y, 1, [
      strokePath("M0 0H230M50 0V80", TRIM, 9),
      drawCircle(50, 132, 58, shadeCylinder("#c9703f")),
      drawCircle(50, 132, 44, shadePanel("#a85530")),
      strokePath("M142 4V110M198 4V100", "#b9854f", 9),
      drawEllipse(142, 128, 18, 28, "#b9854f"),
      drawRect(179, 96, 38, 58, STEEL, 8),
    ]),
  );
}

export function drawCushion(
  x: number,
  y: number,
  scale: number,
  angle: number,
  color: string,
): Svg {
  const outline = "M-92-160Q0-176 92-160Q106-80 92 0Q0 12-92 0Q-106-80-92-160Z";
  const pattern = [-118, -80, -42].map((stripeY) =>
    strokePath(`M-108 ${stripeY}${"l18-12l18 12".repeat(6)}`, "#fffaf060", 4),
  );
  return transformSvg(`translate(${x} ${y}) rotate(${angle}) scale(${scale})`, [
    drawGlow(-8, -60, 170, "#17132e", 0.6, 140),
    fillPath(
      outline,
      createRadialGradient(lightenColor(color, 0.16), color, darkenColor(color, 0.14)),
    ),
    clipSvg(outline, pattern),
  ]);
}

export function drawSleepingDog(x: number, y: number, scale: number): Svg {
  return moveSvg(x, y, scale, [
    drawGlow(0, 0, 210, "#17132e", 0.7, 30),
    fillPath(
      "M-80 0C-110-130 130-150 140-40Q142 0 100 0Z",
      createVerticalGradient("#e8a458", "#b96f34"),
    ),
    strokePath("M104-62C60-86 30-50 50-18", "#9a562880", 4),
    fillPath("M136-40C150 20 40 22 0 0C50-4 100-6 136-40Z", "#f6dcb0"),
    drawRect(-150, -18, 110, 22, "#f6dcb0", 11),
    drawEllipse(-82, -48, 52, 42, createVerticalGradient("#f0b068", "#d08844")),
    drawEllipse(-126, -32, 36, 21, "#f9e6c4"),
    drawEllipse(-157, -37, 9, 8, TRIM),
    strokePath("M-112-56q9 8 19 1", TRIM, 3.5),
    fillPath("M-74-88C-30-92-22-40-44-18C-70-24-80-60-74-88Z", "#8f4f28"),
  ]);
}

export function drawWallLamp(x: number, y: number): Svg {
  return moveSvg(x, y, 1, [
    drawGlow(0, 50, 230, "#ffd48a", 0.7),
    drawCircle(0, -48, 17, "#b9853f"),
    strokePath("M0-48V-20", "#8f6430", 7),
    drawCircle(0, 20, 15, "#fffbe6"),
    fillPath("M-42 20a42 44 0 0 1 84 0Z", shadeCylinder("#dcae58")),
  ]);
}

export function drawLaptop(x: number, y: number): Svg {
  const lines = mapRange(7, (index) =>
    drawRect(
      -92 + (index % 3) * 14,
      -140 + index * 17,
      60 + ((index * 37) % 90),
      7,
      getCyclicItem(["#a370f7", "#7ddc96", "#ffc46b"], index),
      3,
    ),
  );
  return moveSvg(x, y, 1, [
    drawRect(-120, -168, 240, 160, "#aab1be", 10),
    drawRect(-114, -162, 228, 148, "#1c212b", 6),
    lines,
    drawRect(-142, -11, 284, 11, STEEL, 5),
  ]);
}

/** Three wavy streaks that show air moving to the right of (x, y), rotated by `angle` degrees. */
export function drawAirflow(x: number, y: number, angle: number, color: string): Svg {
  const streaks = [-1, 0, 1].map((side) =>
    fillPath(
      `M0 ${side * 30}c80-40 130 ${30 + side * 20} 260 ${side * 50 - 14}c-130 ${62 - side * 30}-180 ${-12 - side * 50}-260 ${14 - side * 50}Z`,
      createHorizontalGradient(appendAlpha(color, 0.95), appendAlpha(color, 0.25)),
    ),
  );
  return transformSvg(`translate(${x} ${y}) rotate(${angle})`, streaks);
}
