import { mapRange } from "../core/arrays";
import { addDropShadow, clipSvg, mirrorSvg, moveSvg, transformSvg } from "../core/effects";
import { IMAGE_HEIGHT, IMAGE_WIDTH } from "../core/lighting";
import {
  createVerticalGradient,
  drawCircle,
  drawGlow,
  drawRect,
  drawRing,
  fillPath,
  strokePath,
  type Svg,
} from "../core/svg";
import type { Setting } from "../landscape";
import { drawStringLights } from "../landscape/camp";
import { drawFanFace, drawWoodStove } from "../products/appliances";
import { drawLantern } from "../products/gear";
import { shadeCylinder, shadePanel, STEEL } from "../products/shapes";
import { drawKettle, drawMokaPot, drawMug } from "../products/tableware";
import {
  drawAirflow,
  drawBooks,
  drawCushion,
  drawLaptop,
  drawPottedPlant,
  drawShelf,
  drawSleepingDog,
  drawTrailingPlant,
  drawWallLamp,
} from "./props";
import {
  type Decor,
  drawCabinetRow,
  drawCounter,
  drawCurtains,
  drawPlanks,
  drawRoomLight,
  drawTiles,
  drawWindow,
} from "./surfaces";

/** Interiors seen square on to a side wall. */

export function drawBedNook(setting: Setting, decor: Decor): Svg {
  const blanket = "M520 590Q800 560 1290 590V830Q1100 860 900 832T500 836Q530 720 520 590Z";
  return [
    drawPlanks(setting, decor.wall),
    drawWindow(setting, decor, [330, 180], 620, 310),
    drawCurtains(270, 140, 410, decor.accent),
    drawShelf(1050, 330, 200, decor, drawBooks(1080, 330, decor)),
    drawWallLamp(140, 280),
    mirrorSvg(640, drawStringLights([0, 40], [640, 50], 56, 7)),
    drawCabinetRow(740, 230, decor.cabinet, 772),
    drawRect(-20, 596, 1320, 150, createVerticalGradient("#fffaf0", "#cfc4c0"), 40),
    drawCushion(150, 610, 1.2, -8, "#efe4d0"),
    drawCushion(300, 618, 1, 9, decor.cabinet),
    drawCushion(430, 622, 0.76, 14, decor.textile),
    addDropShadow(fillPath(blanket, shadePanel(decor.textile))),
    clipSvg(blanket, [
      mapRange(10, (index) => strokePath(`M${570 + index * 80} 560q22 140-8 300`, "#fffaf030", 18)),
      mapRange(3, (index) => strokePath(`M490 ${640 + index * 72}q400-20 800 6`, "#17132e24", 22)),
    ]),
    drawSleepingDog(790, 604, 1.1),
    drawRoomLight(setting),
  ];
}

export function drawDinette(setting: Setting, decor: Decor, use: "desk" | "dining"): Svg {
  const bench = [
    drawRect(-30, 390, 150, 380, shadeCylinder(decor.textile), 46),
    drawRect(0, 790, 390, 170, shadePanel(decor.cabinet)),
    drawRect(-30, 700, 440, 100, shadePanel(decor.textile), 36),
    drawCushion(190, 706, 1.05, -12, decor.accent),
  ];
  const tableItems =
    use === "desk"
      ? [moveSvg(620, 620, 1.25, drawLaptop(0, 0)), drawPottedPlant(400, 620, 0.8, "#f7f0df")]
      : [drawMokaPot(640, 620, 0.66, decor.cabinet), drawMug(460, 620, 0.62, "#f7f0df")];
  return [
    drawPlanks(setting, decor.wall),
    drawWindow(setting, decor, [270, 150], 740, 390),
    drawStringLights([0, 30], [1280, 30], 60, 15),
    drawTrailingPlant(setting, 1150, 220),
    drawWallLamp(130, 230),
    drawRect(0, 640, IMAGE_WIDTH, 320, createVerticalGradient("#17132e10", "#17132e90")),
    addDropShadow([
      mirrorSvg(640, bench),
      drawRect(618, 640, 44, 320, STEEL),
      tableItems,
      drawMug(860, 620, 0.62, decor.accent),
      drawRect(330, 620, 620, 32, shadePanel(decor.wood), 14),
    ]),
    drawRoomLight(setting),
  ];
}

export function drawStoveCorner(setting: Setting, decor: Decor): Svg {
  const logs = [3, 2, 1].map((count, row) =>
    mapRange(count, (index) =>
      moveSvg(90 + row * 30 + index * 60, 672 - row * 51, 1, [
        drawCircle(0, 0, 30, "#5a3828"),
        drawCircle(0, 0, 25, "#e2b47a"),
        [8, 17].map((radius) => drawRing(0, 0, radius, "#b9854f", 2)),
      ]),
    ),
  );
  return [
    drawPlanks(setting, decor.wall),
    drawTiles(setting, 280, -20, 6, 18, decor.cabinet),
    drawWindow(setting, decor, [830, 160], 390, 300),
    drawShelf(40, 300, 200, decor, drawBooks(70, 300, decor)),
    drawCounter(decor, 700),
    addDropShadow([logs, drawRect(790, 650, 470, 52, shadePanel(decor.textile), 26)]),
    moveSvg(530, 700, 1.2, drawWoodStove(300)),
    drawKettle(654, 302, 0.52, "#d9825a"),
    drawSleepingDog(1010, 656, 1.1),
    drawRoomLight(setting),
  ];
}

export function drawWetWindow(setting: Setting, decor: Decor): Svg {
  const { random } = setting;
  const droplet = [
    fillPath("M0-15C12 0 12 12 0 12S-12 0 0-15Z", createVerticalGradient("#17132e60", "#ffffffc0")),
    drawCircle(-2, -1, 2.2, "#ffffff"),
  ];
  const condensation = [
    drawRect(220, 130, 840, 480, createVerticalGradient("#e6f0f430", "#e6f0f4b0")),
    mapRange(12, () =>
      strokePath(`M${random(260, 1020)} ${random(200, 400)}q8 60 0 110t2 130`, "#3f5f7028", 7),
    ),
    mapRange(110, () => moveSvg(random(230, 1050), random(140, 600), random(0.35, 1.15), droplet)),
  ];
  return [
    drawPlanks(setting, decor.wall),
    drawWindow(setting, decor, [220, 130], 840, 480, condensation),
    drawCurtains(130, 80, 590, decor.textile),
    drawCounter(decor, 700),
    addDropShadow([
      drawMug(520, 700, 1.2, decor.accent),
      drawPottedPlant(800, 700, 1.3, "#f7f0df"),
    ]),
    drawRoomLight(setting),
  ];
}

export function drawWindowCover(setting: Setting, decor: Decor): Svg {
  const cover = "M220 130H860L600 610H220Z";
  const quilting = mapRange(18, (index) =>
    strokePath(`M${index * 80 - 300} 130l480 480m0-480l-480 480`, "#17132e40", 3),
  );
  const overlay = [
    fillPath(cover, shadeCylinder(decor.textile)),
    clipSvg(cover, quilting),
    addDropShadow(fillPath("M860 130L600 610Q600 440 520 330Q720 280 860 130Z", STEEL)),
  ];
  return [
    drawPlanks(setting, decor.wall),
    drawWindow(setting, decor, [220, 130], 840, 480, overlay),
    drawCounter(decor, 700),
    moveSvg(1040, 700, 0.6, drawLantern(decor.cabinet)),
    addDropShadow(drawBooks(150, 700, decor)),
    drawRoomLight(setting),
  ];
}

export function drawCeilingFan(setting: Setting, decor: Decor, frameColor: string): Svg {
  const downlights = [270, 1010].map((x) =>
    [250, 610].map((y) => [
      drawGlow(x, y, 220, "#ffe0a0", 0.8),
      drawCircle(x, y, 42, STEEL),
      drawCircle(x, y, 32, "#fffbe6"),
    ]),
  );
  const ceiling = [
    drawPlanks(setting, decor.wall, 0, IMAGE_HEIGHT, 80),
    downlights,
    mirrorSvg(640, drawAirflow(870, 430, 0, "#ffffff")),
    addDropShadow(
      moveSvg(
        640,
        430,
        0.92,
        drawFanFace(frameColor, createVerticalGradient(...setting.lighting.sky)),
      ),
    ),
  ];
  return [
    transformSvg(
      `translate(640 480) rotate(${setting.random(-14, 14)}) scale(1.3) translate(-640 -480)`,
      ceiling,
    ),
    drawRoomLight(setting),
  ];
}
