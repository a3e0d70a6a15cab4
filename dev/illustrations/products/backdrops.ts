import { mapRange } from "../core/arrays";
import { darkenColor } from "../core/color";
import { addDropShadow, blurSvg, defocusSvg, moveSvg } from "../core/effects";
import { IMAGE_WIDTH, type Scene, shadeSubject } from "../core/lighting";
import {
  createHorizontalGradient,
  createVerticalGradient,
  drawCircle,
  drawGlow,
  drawRect,
  drawRing,
  strokePath,
  type Svg,
} from "../core/svg";
import { drawPottedPlant } from "../interiors/props";
import { drawPlanks } from "../interiors/surfaces";
import { drawView, type Setting } from "../landscape";
import { shadeCylinder, STEEL } from "./shapes";

function drawStandingProduct(product: Svg): Svg {
  return [drawGlow(636, 690, 520, "#17132e", 0.85, 62), moveSvg(640, 700, 1.16, product)];
}

function drawTabletop(scene: Scene): Svg {
  return [
    drawPlanks(scene, "#cf9c66", 580, 380, 76),
    drawRect(
      0,
      580,
      IMAGE_WIDTH,
      380,
      createVerticalGradient("#fff0d030", "#17132e20", "#17132e90"),
    ),
    drawRect(0, 578, IMAGE_WIDTH, 4, "#fff0d090"),
  ];
}

/** A product on a workbench, in front of a pegboard in `wallColor`. */
export function drawOnWorkbench(scene: Scene, product: Svg, wallColor: string): Svg {
  const spanners = mapRange(4, (index) =>
    moveSvg(70 + index * 52, 170, 1 - index * 0.12, [
      strokePath("M0 20V210", "#d2d6de", 16),
      drawRing(0, 0, 17, "#d2d6de", 11),
      strokePath("M-15 246a21 21 0 1 1 30 0", "#d2d6de", 13),
    ]),
  );
  const screwdrivers = ["#e8584f", "#f2b84f", "#343946"].map((color, index) =>
    moveSvg(1080 + index * 56, 140, 1, [
      drawRect(-4, 80, 8, 130 - index * 22, STEEL),
      drawRect(-15, 0, 30, 92, shadeCylinder(color), 12),
    ]),
  );
  return [
    drawRect(
      0,
      0,
      IMAGE_WIDTH,
      580,
      createHorizontalGradient(
        darkenColor(wallColor, 0.3),
        wallColor,
        darkenColor(wallColor, 0.08),
      ),
    ),
    blurSvg(3, [
      mapRange(20, (column) =>
        mapRange(9, (row) => drawCircle(32 + column * 64, 30 + row * 64, 5, "#17132e38")),
      ),
      addDropShadow([spanners, screwdrivers]),
    ]),
    drawGlow(660, 380, 560, "#fff6dc", 0.6),
    drawTabletop(scene),
    blurSvg(2, drawPottedPlant(1170, 610, 1.2, "#f7f0df")),
    drawStandingProduct(product),
  ];
}

/** A product on a picnic table, with the landscape out of focus. */
export function drawOnTable(setting: Setting, product: Svg): Svg {
  return [
    defocusSvg(7, drawView(setting, 640, 390, 1400)),
    shadeSubject(setting, drawTabletop(setting)),
    drawStandingProduct(product),
  ];
}

export function drawOnGround(setting: Setting, product: Svg): Svg {
  return [defocusSvg(4, drawView(setting, 640, 330, 1500)), drawStandingProduct(product)];
}
