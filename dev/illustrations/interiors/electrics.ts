import { getCyclicItem, mapRange } from "../core/arrays";
import { addDropShadow, mirrorSvg, moveSvg } from "../core/effects";
import { createVerticalGradient, drawCircle, drawRect, type Svg } from "../core/svg";
import type { Setting } from "../landscape";
import {
  drawBattery,
  drawChargeController,
  drawFuseBox,
  drawInverter,
} from "../products/electrical";
import {
  drawCable,
  drawChargeDisplay,
  drawKnob,
  drawScrews,
  shadePanel,
  STEEL,
} from "../products/shapes";
import { drawMug } from "../products/tableware";
import { TRIM } from "../vehicles/parts";
import { drawEquipmentBay, SIGNAL_BLUE, SIGNAL_RED } from "./installations";
import { drawPottedPlant } from "./props";
import { type Decor, drawCounter, drawPlanks, drawRoomLight, drawWindow } from "./surfaces";

function drawIsolator(x: number, y: number): Svg {
  return [
    drawRect(x - 48, y - 48, 96, 96, shadePanel(TRIM), 16),
    drawCircle(x, y, 36, shadePanel(SIGNAL_RED)),
    drawRect(x - 8, y - 38, 16, 76, "#f47a6a", 7),
  ];
}

export function drawElectricalBoard(setting: Setting, decor: Decor): Svg {
  const cables = [
    [
      "M250 340V420q0 24 24 24H330q22 0 22 24V520",
      "M352 500V470q0-26 26-26H640V320",
      "M640 444H1000q30 0 30-30V350",
      "M716 444V520",
    ].map((path) => drawCable(path, SIGNAL_RED)),
    [
      "M310 340V380q0 24 24 24H544q24 0 24 24V520",
      "M720 320V380q0 24 24 24H908q24 0 24 24V520",
      "M240 50V150M280 50V150",
    ].map((path) => drawCable(path, TRIM)),
    mapRange(6, (index) =>
      drawCable(
        `M1090 ${172 + index * 30}H1290`,
        getCyclicItem([SIGNAL_RED, "#f2b84f", SIGNAL_BLUE], index),
        6,
      ),
    ),
  ];
  return drawEquipmentBay(setting, decor, "#e2bd8a", cables, [
    moveSvg(290, 350, 0.6, drawChargeController("#2f7fd0")),
    moveSvg(680, 340, 0.68, drawInverter("#2f7fd0")),
    moveSvg(1030, 360, 0.62, drawFuseBox()),
    [458, 822].map((x) => moveSvg(x, 720, 0.62, drawBattery("#2f7fd0"))),
    drawIsolator(640, 440),
  ]);
}

export function drawBatteryBay(setting: Setting, decor: Decor): Svg {
  const cables = [
    drawCable("M372 370V250q0-40 40-40H900", SIGNAL_RED, 20),
    drawCable("M740 370V330q0-30 30-30h60q30 0 30 30V440q0 40 40 40h70q40 0 40-40V380", TRIM, 20),
    drawCable("M1070 380V720", SIGNAL_RED, 20),
  ];
  return drawEquipmentBay(setting, decor, "#7f98a8", cables, [
    moveSvg(550, 720, 1.05, drawBattery("#f0803c")),
    moveSvg(1020, 390, 0.68, drawChargeController("#2f9a84")),
    drawIsolator(600, 210),
  ]);
}

export function drawFusePanel(setting: Setting, decor: Decor): Svg {
  const colors = [SIGNAL_RED, "#f2b84f", SIGNAL_BLUE, "#4fbf7a", "#f7f0df", "#a370f7"];
  const wires = colors.map((color, index) =>
    drawCable(`M520 ${222 + index * 65}H${170 + index * 50}q-36 0-36 36V730`, color, 12),
  );
  return drawEquipmentBay(
    setting,
    decor,
    "#4a5a70",
    [
      mirrorSvg(640, wires),
      drawCable("M640 50V160", TRIM, 26),
      drawCable("M640 620V730", SIGNAL_RED, 26),
    ],
    [moveSvg(640, 636, 1.35, drawFuseBox()), mirrorSvg(640, drawRect(112, 630, 296, 22, STEEL, 6))],
  );
}

export function drawSwitchPanel(setting: Setting, decor: Decor): Svg {
  const switches = mapRange(6, (index) => [
    drawRect(
      306 + index * 80,
      440,
      60,
      104,
      createVerticalGradient("#596070", "#14161d", "#3d414e"),
      10,
    ),
    drawRect(324 + index * 80, 456, 24, 8, index % 3 === 2 ? "#767d8c" : "rgb(120,210,255)", 4),
  ]);
  return [
    drawPlanks(setting, decor.wall),
    drawWindow(setting, decor, [930, 190], 460, 370),
    drawCounter(decor, 720),
    addDropShadow([
      drawRect(230, 170, 610, 440, shadePanel(decor.wood), 34),
      drawRect(256, 196, 558, 388, shadePanel(TRIM), 18),
      drawPottedPlant(120, 720, 1.4, decor.textile),
      drawMug(990, 720, 0.9, decor.accent),
    ]),
    drawScrews(278, 218, 514, 344),
    drawChargeDisplay(460, 320, 1.8),
    drawKnob(700, 320, 56),
    switches,
    drawRoomLight(setting),
  ];
}
