import { mapRange } from "../core/arrays";
import { darkenColor, lightenColor } from "../core/color";
import { addDropShadow, clipSvg, mirrorSvg, moveSvg } from "../core/effects";
import {
  createRadialGradient,
  createVerticalGradient,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawRect,
  fillPath,
  formatPath,
  type Point,
  strokePath,
  type Svg,
} from "../core/svg";
import type { Setting } from "../landscape";
import { drawStringLights } from "../landscape/camp";
import { drawCable, drawCuboid, shadePanel } from "../products/shapes";
import { drawKettle, drawMug } from "../products/tableware";
import { TRIM } from "../vehicles/parts";
import {
  drawBox,
  drawLoadArea,
  drawStrip,
  formatCrossSection,
  projectPoint,
  type Range,
} from "./perspective";
import { drawCushion, drawPottedPlant, drawTrailingPlant, drawWallLamp } from "./props";
import { type Decor, drawRoomLight } from "./surfaces";

/** Interiors seen along the van, towards the open rear doors. */

function drawSideDoors(x: number, [bottom, top]: Range, handleY: number, color: string): Svg {
  return [72, 102, 132].map((z) => [
    drawStrip([x, bottom], [x, top], [z, z + 26], shadePanel(darkenColor(color, 0.1))),
    strokePath(
      formatPath([projectPoint(x, handleY, z + 9), projectPoint(x, handleY, z + 17)]),
      "#e2b864",
      7,
    ),
  ]);
}

export function drawAisle(setting: Setting, decor: Decor): Svg {
  const units = [
    drawBox([42, 88], [0, 78], [68, 162], decor.cabinet),
    drawSideDoors(42, [8, 72], 64, decor.cabinet),
    drawBox([39, 88], [78, 82], [66, 164], decor.wood),
    drawBox([58, 84], [152, 184], [60, 162], decor.cabinet),
    drawSideDoors(58, [155, 181], 159, decor.cabinet),
    drawGlow(...projectPoint(78, 140, 120), 220, "#ffe0a0", 0.6),
  ];
  return [
    drawLoadArea(setting, 225, decor.wall, decor.wood, darkenColor(decor.wood, 0.2)),
    [125, 160, 200].map((z) => [
      drawGlow(...projectPoint(0, 191, z), 110, "#ffe0a0", 0.7, 60),
      drawEllipse(...projectPoint(0, 191, z), 3400 / z, 1100 / z, "#fffbe6"),
    ]),
    drawBox([-88, 88], [0, 56], [168, 225], decor.wood),
    [8, 32].map((y) => [
      drawBox([-34, 34], [y, y + 20], [167, 168], decor.cabinet),
      drawCircle(...projectPoint(0, y + 12, 167), 7, "#e2b864"),
    ]),
    drawBox([-88, 88], [56, 70], [166, 225], "#fffaf0"),
    drawBox([-26, 60], [52, 71], [165, 215], decor.textile),
    drawCushion(...projectPoint(-58, 70, 205), 0.56, -8, decor.accent),
    drawCushion(...projectPoint(58, 70, 205), 0.56, 8, "#efe4d0"),
    mirrorSvg(640, units),
    drawStrip([-76, 82], [-48, 82], [98, 128], createVerticalGradient("#596070", "#c3cad6")),
    moveSvg(
      ...projectPoint(-80, 82, 114),
      1,
      drawCable("M0 0V-110c0-56 80-56 80 0", "#dcae58", 12),
    ),
    drawPottedPlant(...projectPoint(-64, 82, 150), 0.85, "#f7f0df"),
    drawStrip([48, 82], [80, 82], [100, 146], "#343946"),
    drawKettle(...projectPoint(64, 82, 122), 0.66, decor.accent),
    drawRoomLight(setting),
  ];
}

export function drawBedView(setting: Setting, decor: Decor): Svg {
  const duvet = "M200 620Q420 590 640 612T1080 616L1400 960H-120Z";
  const blanket = "M96 716Q400 670 660 706T1190 712L1420 960H-140Z";
  return [
    drawLoadArea(setting, 135, decor.wall, decor.wood, decor.wood),
    drawStringLights([290, 130], [990, 130], 54),
    fillPath(duvet, createVerticalGradient("#fffaf0", "#b9aab4")),
    mapRange(7, (index) =>
      fillPath(
        `M${260 + index * 110} ${636 + (index % 3) * 16}q60-16 130 6q-70-6-130-6Z`,
        "#6a587038",
      ),
    ),
    addDropShadow(fillPath(blanket, shadePanel(decor.textile))),
    clipSvg(blanket, [
      mapRange(15, (index) =>
        strokePath(`M${80 + index * 80} 670L${index * 130 - 270} 970`, "#fffaf02c", 16),
      ),
      [750, 820, 910].map((y) => strokePath(`M0 ${y}q340-44 660-8t620 0`, "#17132e24", 22)),
    ]),
    mirrorSvg(640, [
      drawCushion(130, 700, 1.25, 14, "#efe4d0"),
      drawCushion(270, 680, 0.86, 18, decor.accent),
    ]),
    addDropShadow([
      drawMug(570, 676, 0.72, decor.cabinet),
      drawMug(700, 676, 0.72, decor.accent),
      drawRect(480, 672, 330, 22, shadePanel(decor.wood), 10),
    ]),
    drawTrailingPlant(setting, 1160, 230),
    drawWallLamp(110, 290),
    drawRoomLight(setting),
  ];
}

/** The unlined load area, with `insulationColor` between the ribs. */
export function drawInsulatedShell(
  setting: Setting,
  insulationColor: string,
  floorColor: string,
): Svg {
  const bays: [Point, Point][] = [
    [
      [87, 8],
      [87, 62],
    ],
    [
      [87, 70],
      [87, 120],
    ],
    [
      [86, 128],
      [79, 167],
    ],
    [
      [62, 184],
      [4, 191],
    ],
  ];
  const ribDepths = [216, 168, 128, 96, 70];
  const roll = [
    drawRect(-190, -150, 300, 150, shadePanel(insulationColor), 30),
    drawEllipse(100, -75, 56, 75, lightenColor(insulationColor, 0.25)),
    strokePath(
      "M100-75c14-16 22 22 0 26s-30-52 0-56s46 74 0 82s-56-104 0-112",
      darkenColor(insulationColor, 0.4),
      4,
    ),
  ];
  return [
    drawLoadArea(setting, 270, "#dfe3ea", "#dfe3ea", floorColor),
    ribDepths.map((z) => [
      mirrorSvg(
        640,
        bays.map(([start, end]) =>
          drawStrip(
            start,
            end,
            [z * 1.04, z * 1.25],
            createRadialGradient(
              lightenColor(insulationColor, 0.24),
              insulationColor,
              darkenColor(insulationColor, 0.14),
            ),
          ),
        ),
      ),
      drawCable(formatCrossSection(z), "#d9ac72", 2500 / z),
      drawBox([-88, 88], [0, 3], [z, z + 6], "#d9ac72"),
    ]),
    addDropShadow([
      moveSvg(560, 770, 0.95, roll),
      drawCuboid(770, 650, 130, 66, 24, "#d8484a"),
      strokePath("M816 642v-20h56v20", TRIM, 8),
    ]),
    drawRoomLight(setting),
  ];
}
