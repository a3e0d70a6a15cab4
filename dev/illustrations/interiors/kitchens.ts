import { darkenColor, lightenColor } from "../core/color";
import { addDropShadow, blurSvg, moveSvg } from "../core/effects";
import { createVerticalGradient, drawGlow, drawRect, type Svg } from "../core/svg";
import type { Setting } from "../landscape";
import { drawHob } from "../products/appliances";
import { drawJerrycan } from "../products/gear";
import { drawCable, drawDuct, shadePanel, STEEL } from "../products/shapes";
import { drawKettle, drawMokaPot, drawMug } from "../products/tableware";
import { drawJars, drawPottedPlant, drawShelf, drawUtensils } from "./props";
import {
  type Decor,
  drawCabinetRow,
  drawCounter,
  drawPlanks,
  drawRoomLight,
  drawTiles,
  drawWindow,
} from "./surfaces";

function drawTap(x: number, y: number, scale: number): Svg {
  return moveSvg(x, y, scale, [
    drawRect(-93, -112, 8, 110, createVerticalGradient("#bfe9fb", "#bfe9fb70"), 4),
    drawCable("M0 0V-130c0-62-88-62-88 0v12M0-40h34", "#dcae58", 14),
    drawRect(-190, -8, 230, 10, STEEL, 4),
  ]);
}

export function drawGalley(setting: Setting, decor: Decor): Svg {
  return [
    drawPlanks(setting, decor.wall),
    drawTiles(setting, 0, 490, 16, 4, lightenColor(decor.cabinet, 0.15)),
    drawWindow(setting, decor, [350, 196], 580, 290),
    drawCabinetRow(-50, 180, decor.cabinet, 108),
    [170, 1110].map((x) => drawGlow(x, 170, 260, "#ffe0a0", 0.6)),
    drawUtensils(50, 240),
    drawShelf(990, 340, 250, decor, drawJars(1006, 340, 4)),
    drawCounter(decor, 650),
    addDropShadow([
      moveSvg(440, 650, 0.66, drawHob("#f7f0df")),
      drawKettle(360, 578, 0.66, decor.textile),
      drawMokaPot(522, 578, 0.46, "#c3cad6"),
      drawTap(900, 650, 1.1),
      drawPottedPlant(1080, 650, 1.15, "#f7f0df"),
      drawMug(170, 650, 0.6, decor.accent),
    ]),
    drawRoomLight(setting),
  ];
}

export function drawHobCloseup(setting: Setting, decor: Decor): Svg {
  return [
    drawTiles(setting, 0, 0, 16, 18, decor.cabinet),
    blurSvg(4, drawWindow(setting, decor, [150, 70], 980, 470)),
    drawCounter(decor, 710),
    addDropShadow([
      moveSvg(640, 710, 1.3, drawHob(decor.wall)),
      drawKettle(482, 566, 1.15, decor.accent),
      drawMokaPot(800, 566, 1.05, decor.textile),
      drawMug(1090, 710, 1, "#f7f0df"),
      drawPottedPlant(160, 710, 1.6, "#d9825a"),
    ]),
    drawRoomLight(setting),
  ];
}

export function drawSinkCabinet(setting: Setting, decor: Decor): Svg {
  return [
    drawTiles(setting, 0, 0, 16, 10, decor.textile),
    drawWindow(setting, decor, [330, 40], 620, 250),
    drawCounter(decor, 370),
    drawRect(260, 404, 760, 420, createVerticalGradient("#2a1c20", darkenColor(decor.wood, 0.3))),
    drawRect(260, 800, 760, 26, shadePanel(decor.wood)),
    drawRect(560, 404, 230, 44, STEEL, 16),
    drawCable("M372 500V450q0-30 40-30H540", "#7fd0f0", 12),
    drawDuct("M680 450q0 24 40 24t70 30", "#aab1be", 22),
    ["#3f9fe0", "#3f9fe0", "#8d94a1"].map((color, index) =>
      moveSvg(420 + index * 228, 800, 0.78, drawJerrycan(color)),
    ),
    addDropShadow([
      drawTap(770, 370, 1.2),
      drawPottedPlant(1090, 370, 1.3, decor.textile),
      drawJars(90, 370, 3),
    ]),
    drawRoomLight(setting),
  ];
}
