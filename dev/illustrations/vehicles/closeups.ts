import { mapRange } from "../core/arrays";
import { appendAlpha, darkenColor, lightenColor } from "../core/color";
import { addDropShadow, blurSvg, clipSvg, mirrorSvg, moveSvg, transformSvg } from "../core/effects";
import { IMAGE_HEIGHT, IMAGE_WIDTH } from "../core/lighting";
import {
  createVerticalGradient,
  drawCircle,
  drawGlow,
  drawRect,
  drawRing,
  fillPath,
  formatRoundedRect,
  type Point,
  strokePath,
  type Svg,
} from "../core/svg";
import { drawAirflow } from "../interiors/props";
import { drawRoomLight } from "../interiors/surfaces";
import { drawLandscape, drawView, type Setting } from "../landscape";
import { drawHob, drawRoofFan } from "../products/appliances";
import { drawPowerStation, drawTiltedSolarPanel } from "../products/electrical";
import { drawDoorLock } from "../products/hardware";
import {
  drawCable,
  drawCuboid,
  drawKnob,
  drawSlats,
  shadeCylinder,
  shadePanel,
  STEEL,
} from "../products/shapes";
import { drawKettle, drawMokaPot, drawMug } from "../products/tableware";
import { drawVehicle, type Vehicle } from "./index";
import { TRIM } from "./parts";

/** Exterior details. Each scene enlarges a vehicle until the relevant part fills the image. */

function drawEnlargedVehicle(
  setting: Setting,
  vehicle: Vehicle,
  [x, y]: Point,
  scale: number,
): Svg {
  return [drawLandscape(setting), moveSvg(x, y, scale, drawVehicle(setting, vehicle))];
}

export function drawRoofSolar(setting: Setting, vehicle: Vehicle): Svg {
  return [
    drawEnlargedVehicle(setting, vehicle, [880, 1370], 2.6),
    [410, 860].map((x) => moveSvg(x, 584, 0.92, drawTiltedSolarPanel(7, 4))),
  ];
}

export function drawPortableSolar(setting: Setting, vehicle: Vehicle): Svg {
  return [
    drawEnlargedVehicle(setting, vehicle, [860, 650], 0.9),
    drawGlow(480, 730, 420, "#17132e", 0.7, 36),
    strokePath("M700 700q70 60 150 10", TRIM, 5),
    [290, 450, 610].map((x) => moveSvg(x, 730, 0.78, drawTiltedSolarPanel(3, 5))),
    moveSvg(890, 750, 0.3, drawPowerStation()),
  ];
}

export function drawRoofVent(setting: Setting, vehicle: Vehicle): Svg {
  return [
    drawEnlargedVehicle(setting, vehicle, [930, 1590], 3.2),
    moveSvg(640, 626, 0.95, drawRoofFan()),
    mirrorSvg(640, drawAirflow(880, 400, -22, "#ffffff")),
  ];
}

export function drawSlideOutKitchen(setting: Setting, vehicle: Vehicle): Svg {
  return [
    drawLandscape(setting),
    strokePath("M330 620V790", "#aab1be", 10),
    drawRect(290, 550, 620, 100, shadePanel("#dcb078"), 6),
    [310, 500, 690].map((x) => [
      drawRect(x, 570, 174, 64, shadePanel(vehicle[2]), 5),
      drawRect(x + 60, 584, 54, 11, TRIM, 5),
    ]),
    moveSvg(480, 550, 0.62, drawHob("#2f6f6a")),
    drawKettle(404, 482, 0.62, "#d8484a"),
    drawMokaPot(556, 482, 0.46, "#c3cad6"),
    drawMug(720, 550, 0.52, "#f7f0df"),
    moveSvg(1440, 800, 2.15, drawVehicle(setting, vehicle)),
  ];
}

export function drawOutdoorShower(setting: Setting, vehicle: Vehicle): Svg {
  return [
    drawEnlargedVehicle(setting, vehicle, [1440, 790], 2.1),
    drawGlow(560, 780, 260, "#6fcbee", 0.8, 40),
    mapRange(7, (index) => drawCuboid(400 + index * 42, 776, 32, 12, 40, "#c79a66")),
    fillPath("M516 270h88L700 760H420Z", createVerticalGradient("#ffffff80", "#bfe9fb20")),
    mapRange(9, (index) =>
      strokePath(
        `M${520 + index * 10} 272L${424 + index * 34} 756`,
        "#ffffffd0",
        3.5,
        `${26 + ((index * 7) % 20)} 18`,
      ),
    ),
    drawCable("M776 620q-40 0-40-50V230q0-50-50-50H610q-50 0-50 56", "#343946", 14),
    fillPath("M502 272a58 44 0 0 1 116 0Z", STEEL),
    addDropShadow([
      drawRect(850, 392, 100, 220, shadeCylinder(vehicle[2]), 8),
      drawSlats(850, 556, 100, 3, "#fffaf0"),
    ]),
  ];
}

export function drawWinterCamp(setting: Setting, vehicle: Vehicle): Svg {
  const smoke = mapRange(9, (index) =>
    drawCircle(
      500 - index ** 1.7 * 7,
      250 - index * 24,
      12 + index * 6,
      appendAlpha("#ffffff", 0.55 - index * 0.055),
    ),
  );
  return [
    drawLandscape(setting),
    blurSvg(5, smoke),
    drawRect(490, 276, 20, 100, STEEL),
    drawRect(480, 266, 40, 14, TRIM, 5),
    moveSvg(660, 720, 1.25, drawVehicle(setting, vehicle)),
  ];
}

export function drawLockedDoors(setting: Setting, color: string): Svg {
  const glass = formatRoundedRect(90, -60, 470, 290, 44);
  return [
    drawRect(
      0,
      0,
      IMAGE_WIDTH,
      IMAGE_HEIGHT,
      createVerticalGradient(lightenColor(color, 0.3), color, darkenColor(color, 0.5)),
    ),
    clipSvg(glass + formatRoundedRect(720, -60, 470, 290, 44), [
      drawView(setting, 640, 130, 1200),
      drawRect(0, 0, IMAGE_WIDTH, 240, "#1c2a4050"),
    ]),
    drawRect(
      0,
      280,
      IMAGE_WIDTH,
      50,
      createVerticalGradient("#ffffff00", "#ffffff58", "#17132e38", "#17132e00"),
    ),
    mirrorSvg(640, [
      strokePath(glass, TRIM, 16),
      drawCable(formatRoundedRect(90, 620, 440, 260, 30), color, 8),
    ]),
    drawRect(633, 0, 14, IMAGE_HEIGHT, "#14161d"),
    addDropShadow(moveSvg(700, 440, 1.05, drawDoorLock())),
    drawRoomLight(setting),
  ];
}

export function drawSteeringLock(setting: Setting): Svg {
  return [
    drawView(setting, 640, 250, 1300),
    mirrorSvg(640, fillPath("M0 0H640V26H190Q130 26 116 90L40 460H0Z", TRIM)),
    fillPath(
      "M0 440Q640 370 1280 440V960H0Z",
      createVerticalGradient("#596070", "#262a35", "#14161d"),
    ),
    mirrorSvg(640, [
      drawRect(110, 510, 190, 100, "#14161d", 20),
      drawSlats(126, 526, 158, 5, "#596070"),
    ]),
    drawRect(450, 350, 380, 170, "#14161d", 80),
    [560, 720].map((x) => [
      drawRing(x, 436, 52, "#78d2ff", 4),
      strokePath(`M${x} 436l-30 24`, "#ff7a5a", 5),
    ]),
    addDropShadow([
      strokePath("M420 530H860M640 540V750", "#3d414e", 62),
      drawRing(640, 520, 232, "#1b1d25", 50),
      drawRing(640, 516, 238, "#767d8c", 6),
      drawRect(544, 460, 192, 160, shadePanel("#4a505e"), 60),
    ]),
    addDropShadow(
      transformSvg("rotate(-24 640 500)", [
        drawRect(370, 486, 400, 28, createVerticalGradient("#ffffff", "#767d8c"), 10),
        drawRect(620, 474, 470, 52, shadePanel("#ffc82f"), 22),
        [408, 872].map((x) => strokePath(`M${x - 40} 496v-44q40-34 80 0`, "#ffc82f", 22)),
        drawRect(980, 468, 130, 64, shadePanel(TRIM), 22),
        drawRect(590, 456, 110, 88, shadePanel("#ffc82f"), 20),
        drawKnob(645, 500, 26),
      ]),
    ),
  ];
}
