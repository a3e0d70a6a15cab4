import { mapRange } from "../core/arrays";
import { darkenColor, lightenColor } from "../core/color";
import { clipSvg, mirrorSvg, moveSvg, transformSvg } from "../core/effects";
import {
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
  drawCircle,
  drawGlow,
  drawRect,
  drawRing,
  fillPath,
  strokePath,
  type Svg,
} from "../core/svg";
import { drawCampChair } from "../landscape/camp";
import { TRIM } from "../vehicles/parts";
import {
  drawCable,
  drawCuboid,
  drawKnob,
  drawSlats,
  shadeCylinder,
  shadePanel,
  STEEL,
} from "./shapes";

export function drawLantern(color: string): Svg {
  return [
    strokePath("M-96-300C-120-520 120-520 96-300", TRIM, 6),
    mirrorSvg(0, strokePath("M-84-70q-34-10-34-50V-280q0-40 70-52", darkenColor(color, 0.15), 18)),
    fillPath(
      "M-46-296C-100-220-96-140-52-100H52C96-140 100-220 46-296Z",
      createRadialGradient("rgb(255,250,214)", "rgb(255,190,96)"),
    ),
    fillPath("M0-230c30 50 30 90 0 96c-30-6-30-46 0-96Z", "rgb(255,255,255)"),
    strokePath("M-76-240L74-140M76-240L-74-140", "#4a342f90", 4),
    fillPath(
      "M-62-290l22-40v-44h-14q54-44 108 0H40v44l22 40ZM-112 0v-50q0-26 52-34v-22H60v22q52 8 52 34V0Z",
      shadeCylinder(color),
    ),
    drawGlow(0, -190, 360, "#ffc266", 0.5),
  ];
}

export function drawCoolBox(color: string): Svg {
  return [
    drawCuboid(-260, -250, 440, 250, 90, color),
    drawCuboid(-270, -304, 460, 58, 94, "#f7f0df"),
    [-180, 70].map((x) => [
      drawRect(x, -286, 34, 96, shadePanel(TRIM), 12),
      drawCircle(x + 17, -268, 6, STEEL),
    ]),
    strokePath("M204-220v70l48-28v-70", "#f7f0df", 10),
    fillPath("M-110-90l46-70l28 40l18-22l44 52Z", "#fffaf0d0"),
    drawRect(-260, -34, 440, 8, "#17132e30"),
  ];
}

export function drawJerrycan(color: string): Svg {
  return [
    transformSvg("rotate(-32 -92 -336)", drawRect(-124, -366, 64, 50, shadeCylinder(TRIM), 8)),
    strokePath("M-30-350l14-40H86q24 0 24 30v40", darkenColor(color, 0.12), 22),
    fillPath(
      "M-140-26V-290l80-56H110q30 0 30 30V-26q0 26-26 26H-114q-26 0-26-26Z",
      shadeCylinder(color),
    ),
    drawCable(
      "M-88-260l58 66v60l-58 76M88-260l-58 66v60l58 76M-30-194h60M-30-134h60",
      darkenColor(color, 0.16),
      12,
    ),
  ];
}

export function drawBicycle(color: string): Svg {
  const wheel = [
    mapRange(12, (index) =>
      transformSvg(`rotate(${index * 15})`, strokePath("M0-104V104", "#c3cad6", 1.4)),
    ),
    drawRing(0, 0, 114, "#1b1d25", 16),
    drawRing(0, 0, 103, "#c79a66", 7),
    drawCircle(0, 0, 14, STEEL),
  ];
  return [
    [-190, 190].map((x) => moveSvg(x, -122, 1, wheel)),
    strokePath("M-80-280l-16-52M126-310l-8-36l44-10", "#c3cad6", 10),
    strokePath(
      "M-190-122L-80-280L128-304L136-268L-30-106ZM-80-280L-30-106M136-268L190-122",
      color,
      15,
    ),
    strokePath("M-132-340q30 8 72 0M150-354h36q26 4 22 30t-40 24", "#4a342f", 13),
    strokePath("M-190-136L-30-134M-190-108L-30-78M-30-106l28 48h24", TRIM, 5),
    drawKnob(-30, -106, 30),
  ];
}

export function drawPaddleBoards(): Svg {
  const outline = "M-44 0C-92-160-86-400 0-520C86-400 92-160 44 0Z";
  const drawBoard = (color: string): Svg => [
    fillPath(outline, shadeCylinder("#fff3dc")),
    clipSvg(outline, [
      fillPath("M-90-300L90-370V-530H-90ZM-90-60L90-100V0H-90Z", shadeCylinder(color)),
      drawRect(-46, -290, 92, 180, "#343946", 20),
      drawSlats(-36, -272, 72, 10, "#ffffff28"),
      strokePath("M-30-420L34-370H-34L30-420Z", TRIM, 3),
    ]),
  ];
  return [
    transformSvg("translate(-110 0) rotate(-6)", drawBoard("#2fa8b0")),
    transformSvg("translate(70 0) rotate(5) scale(0.94)", drawBoard("#f0704f")),
    transformSvg("translate(220 0) rotate(6)", [
      strokePath("M0-100V-460m-18 0h36", TRIM, 10),
      fillPath("M0-150C40-100 40-40 30 0H-30C-40-40-40-100 0-150Z", shadeCylinder("#f2c14e")),
    ]),
  ];
}

export function drawRecoveryBoards(): Svg {
  const board = [
    drawRect(-84, -470, 168, 470, shadeCylinder("#f0702c"), 36),
    mapRange(40, (index) =>
      moveSvg(-42 + (index % 4) * 28, -396 + Math.floor(index / 4) * 36, 1, [
        drawCircle(-2, 4, 9, "#a8401c"),
        drawCircle(0, 0, 8, "#ffa868"),
      ]),
    ),
    mirrorSvg(
      0,
      [-360, -170].map((y) => drawRect(-76, y, 13, 66, "#5a2418", 6)),
    ),
    [-446, -46].map((y) => drawSlats(-50, y, 100, 2)),
  ];
  return [
    transformSvg("translate(-110 0) rotate(-5)", board),
    transformSvg("translate(90 0) rotate(8)", board),
  ];
}

export function drawTent(color: string): Svg {
  return [
    strokePath("M-220-240L-340 0M230-240L345-6", "#fffaf0", 2.5),
    fillPath(
      "M-80-370L110-356C230-340 290-170 304-14L120 0Z",
      createHorizontalGradient(color, darkenColor(color, 0.45)),
    ),
    strokePath("M30-362C160-340 206-170 218-8", darkenColor(color, 0.5), 6),
    fillPath(
      "M-290 0C-270-220-200-370-80-370S110-220 130 0Z",
      shadePanel(lightenColor(color, 0.12)),
    ),
    fillPath(
      "M-206 0C-196-170-160-290-80-290S36-170 46 0Z",
      createVerticalGradient("rgb(255,170,84)", "rgb(255,232,160)"),
    ),
    mirrorSvg(
      -80,
      fillPath("M-206 0C-196-170-160-290-80-290Q-110-150-184-96Z", shadePanel("#f7f0df")),
    ),
    strokePath("M-290 0C-270-220-200-370-80-370S110-220 130 0", TRIM, 8),
    moveSvg(-80, -4, 0.24, drawLantern("#c8453f")),
  ];
}

export function drawKettleGrill(color: string): Svg {
  return [
    strokePath("M-90-150L-150 0M90-150L150 0M0-130V-14M-124-60H124", "#aab1be", 12),
    fillPath("M-200-256C-190-70 190-70 200-256Z", shadeCylinder(color)),
    fillPath("M-200-270C-180-430 180-430 200-270Z", shadeCylinder(color)),
    drawRect(-212, -274, 424, 20, STEEL, 10),
    strokePath("M-46-386v-36h92v36", "#aab1be", 7),
    drawRect(-58, -436, 116, 24, shadePanel("#c79a66"), 12),
    strokePath("M-150-310q30-44 90-54", "#ffffff70", 9),
    drawKnob(0, -322, 22),
  ];
}

export function drawHammock(): Svg {
  const colors = ["#e8584f", "#f2b84f", "#f7f0df", "#2fa8b0", "#3f5f9f"];
  return [
    mirrorSvg(0, [
      fillPath("M-400 10q20-300 4-700h66q-10 400 14 700Z", shadeCylinder("#6a4a3a")),
      strokePath("M-390-350h62L-250-280", "#f7f0df", 7),
    ]),
    colors.map((color, index) =>
      fillPath(
        `M-254-284C-130 ${10 - index * 42} 130 ${10 - index * 42} 254-284C130-200-130-200-254-284Z`,
        shadeCylinder(color),
      ),
    ),
  ];
}

export function drawChairSet(): Svg {
  return [
    drawCampChair(-190, 0, 3.1, "#e8684a"),
    transformSvg("scale(-1 1)", drawCampChair(-190, 0, 3.1, "#2f9aa0")),
    strokePath("M-46 10L46-130M46 10L-46-130", TRIM, 8),
    drawRect(-74, -144, 148, 16, shadePanel("#dcb078"), 5),
    moveSvg(0, -144, 0.36, drawLantern("#2f6f6a")),
  ];
}
