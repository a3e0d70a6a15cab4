import { mapRange } from "../core/arrays";
import { addDropShadow, clipSvg, moveSvg } from "../core/effects";
import { IMAGE_HEIGHT, IMAGE_WIDTH } from "../core/lighting";
import {
  createHorizontalGradient,
  createRadialGradient,
  drawCircle,
  drawGlow,
  drawRect,
  fillPath,
  strokePath,
  type Svg,
} from "../core/svg";
import type { Setting } from "../landscape";
import { drawStringLights } from "../landscape/camp";
import { drawDieselHeater } from "../products/appliances";
import { drawJerrycan } from "../products/gear";
import { drawDetector, drawSafe } from "../products/hardware";
import {
  drawCable,
  drawDuct,
  drawKnob,
  drawScrews,
  drawSlats,
  shadeCylinder,
  shadePanel,
} from "../products/shapes";
import { drawWaterFilters, drawWaterPump, drawWaterTank } from "../products/water";
import { TRIM } from "../vehicles/parts";
import { drawAirflow, drawBooks, drawPottedPlant, drawTrailingPlant } from "./props";
import { type Decor, drawCounter, drawPlanks, drawRoomLight, drawWindow } from "./surfaces";

export const SIGNAL_RED = "#d8403f";
export const SIGNAL_BLUE = "#3f9fe0";

/** Equipment on a plywood board above a shelf at y = 720. `connections` run behind it. */
export function drawEquipmentBay(
  setting: Setting,
  decor: Decor,
  boardColor: string,
  connections: Svg,
  equipment: Svg,
): Svg {
  return [
    drawPlanks(setting, boardColor, 0, 720, 240),
    drawGlow(640, 40, 760, "#fff0c8", 0.6, 380),
    drawRect(0, 0, IMAGE_WIDTH, 44, shadePanel(decor.wood)),
    drawRect(120, 44, 1040, 8, "#fffbe6", 4),
    connections,
    drawCounter(decor, 720),
    addDropShadow(equipment),
    drawRoomLight(setting),
  ];
}

export function drawHeaterBay(setting: Setting, decor: Decor): Svg {
  const ducts = [
    drawDuct("M-20 300H110q70 0 70 70v60q0 72 70 72H300", "#343946", 104),
    drawDuct("M860 502h40q80 0 80-80V330", "#b9c0cc", 104),
    drawCable("M560 400V230", TRIM, 8),
  ];
  const outlet = [
    drawCircle(980, 290, 92, shadePanel(TRIM)),
    drawCircle(980, 290, 70, createRadialGradient("#ffc46b", "#d8582f")),
    drawSlats(920, 250, 120, 6, TRIM),
  ];
  return [
    drawEquipmentBay(setting, decor, decor.wall, ducts, [
      moveSvg(560, 720, 1.1, drawDieselHeater(decor.accent)),
      outlet,
      drawRect(470, 140, 180, 150, shadePanel(TRIM), 26),
      strokePath("M522 254a54 54 0 1 1 88-20", "#ffa23f", 8),
      drawKnob(560, 216, 38),
    ]),
    drawGlow(1000, 280, 260, "#ff9a4d", 0.5),
    drawAirflow(1040, 250, -24, "#ff9a4d"),
  ];
}

export function drawWaterSystem(setting: Setting, decor: Decor): Svg {
  const pipes = [
    drawCable("M700 644H860", SIGNAL_BLUE, 20),
    drawCable("M946 560V470q0-30-30-30H800q-30 0-30-30V200q0-26 30-26H1290", SIGNAL_BLUE, 20),
    drawDuct("M440 370V240q0-60-60-60H-20", "#e6eef0", 44),
  ];
  return drawEquipmentBay(setting, decor, "#d9ac72", pipes, [
    moveSvg(430, 720, 1.05, drawWaterTank()),
    moveSvg(1020, 720, 0.6, drawWaterPump()),
    moveSvg(1010, 400, 0.6, drawWaterFilters()),
  ]);
}

export function drawFilterBay(setting: Setting, decor: Decor): Svg {
  const pipes = drawCable("M170 730V300q0-50 50-50H1060q50 0 50-50V50", SIGNAL_BLUE, 26);
  return drawEquipmentBay(setting, decor, "#8fc0b8", pipes, [
    moveSvg(640, 650, 1.15, drawWaterFilters()),
    drawRect(146, 440, 48, 90, shadeCylinder("#dcae58"), 8),
    drawRect(160, 472, 110, 22, SIGNAL_RED, 11),
    moveSvg(1110, 720, 0.66, drawJerrycan("#f1f2f5")),
  ]);
}

export function drawSafeBay(setting: Setting, decor: Decor): Svg {
  return drawEquipmentBay(setting, decor, decor.wall, "", [
    moveSvg(630, 720, 1.3, drawSafe()),
    moveSvg(50, 720, 1.7, drawBooks(0, 0, decor)),
    drawPottedPlant(1130, 720, 1.6, decor.textile),
  ]);
}

export function drawDetectorWall(setting: Setting, decor: Decor): Svg {
  return [
    drawPlanks(setting, decor.cabinet),
    drawWindow(setting, decor, [-80, 200], 400, 340),
    drawStringLights([0, 50], [1280, 30], 70, 13),
    drawCounter(decor, 720),
    addDropShadow([
      moveSvg(570, 350, 1.25, drawDetector("#4fdf8a")),
      moveSvg(880, 510, 0.95, drawDetector("#ff7a5a")),
    ]),
    drawTrailingPlant(setting, 1140, 280),
    drawRoomLight(setting),
  ];
}

/** A wall in section: insulation between battens, then foil, then cladding. */
export function drawWallLayers(setting: Setting, decor: Decor): Svg {
  const { random } = setting;
  const fibres = mapRange(
    420,
    () =>
      `M${random(0, 760)} ${random(0, 960)}q${random(-18, 18)} -16 ${random(10, 26)} ${random(-8, 8)}`,
  );
  const foil = "M560 0H1280V960H380Z";
  return [
    drawRect(0, 0, IMAGE_WIDTH, IMAGE_HEIGHT, "#e8cf98"),
    strokePath(fibres.join(""), "#a8844f58", 3),
    addDropShadow([
      drawRect(0, 620, 700, 46, shadePanel(decor.wood)),
      [50, 290].map((x) => [
        drawRect(x, 0, 52, 960, shadeCylinder(decor.wood)),
        drawScrews(x + 26, 200, 0, 442),
      ]),
    ]),
    addDropShadow(
      fillPath(
        foil,
        createHorizontalGradient("#aab1be", "#f4f6f9", "#aab1be", "#dfe3ea", "#8d94a1"),
      ),
    ),
    clipSvg(
      foil,
      mapRange(24, (index) => strokePath(`M300 ${index * 40}H1280`, "#ffffff58", 14, "14 10")),
    ),
    addDropShadow(
      clipSvg(`M1280 0H960${"v120h-50".repeat(8)}H1280Z`, drawPlanks(setting, decor.wall)),
    ),
    drawWindow(setting, decor, [420, 230], 520, 290),
    drawRoomLight(setting),
  ];
}
