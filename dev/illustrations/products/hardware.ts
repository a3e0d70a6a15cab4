import { mapRange } from "../core/arrays";
import { darkenColor, lightenColor } from "../core/color";
import { mirrorSvg, moveSvg, transformSvg } from "../core/effects";
import {
  createVerticalGradient,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawRect,
  drawRing,
  fillPath,
  strokePath,
  type Svg,
} from "../core/svg";
import { CHROME, drawWheel, TRIM } from "../vehicles/parts";
import {
  drawCuboid,
  drawKnob,
  drawScrews,
  drawSlats,
  LED_GREEN,
  shadeCylinder,
  shadePanel,
  STEEL,
} from "./shapes";

export function drawWheelSet(): Svg {
  const stack = mapRange(3, (index) =>
    moveSvg(-20, -118 - index * 112, 1, [
      drawRect(0, 0, 330, 110, shadeCylinder("#30333e"), 30),
      mapRange(10, (treadIndex) =>
        strokePath(`M${26 + treadIndex * 30} 8l10 28l-12 20l12 20l-10 26`, "#0e0f16", 6),
      ),
    ]),
  );
  return [stack, moveSvg(0, -6, 1, drawWheel(-120, 186, "offroad"))];
}

export function drawHingedWindow(): Svg {
  return [
    drawRect(-270, -370, 560, 364, "#14161d", 56),
    drawRect(-286, -364, 560, 364, shadePanel("#3d414e"), 56),
    drawRect(-250, -328, 488, 292, createVerticalGradient("#8fd0ee", "#e6f6f4"), 34),
    drawRect(-250, -328, 488, 110, "#f3e8cf", 20),
    drawSlats(-246, -312, 480, 6, "#17132e20"),
    drawRect(-250, -226, 488, 14, STEEL, 4),
    fillPath("M40-328h90L-30-36h-90ZM156-328h24L20-36H-4Z", "#ffffff48"),
    [-150, 80].map((x) => drawRect(x, -56, 60, 18, TRIM, 8)),
  ];
}

export function drawSwivelSeat(color: string): Svg {
  return [
    drawCuboid(-150, -30, 270, 30, 40, TRIM),
    drawEllipse(0, -48, 120, 20, STEEL),
    strokePath("M-24-400v-30M24-400v-30", CHROME, 7),
    drawRect(-62, -490, 124, 72, shadeCylinder(color), 30),
    drawRect(-128, -408, 256, 290, shadeCylinder(color), 62),
    drawRect(-70, -384, 140, 240, shadePanel(lightenColor(color, 0.4)), 28),
    mapRange(5, (index) => strokePath(`M-66 ${-344 + index * 38}H66`, "#17132e30", 3)),
    mirrorSvg(0, drawRect(-182, -262, 54, 76, shadePanel(darkenColor(color, 0.2)), 24)),
    drawRect(-156, -160, 312, 104, shadePanel(color), 44),
    fillPath("M-70-160H70l20 50v50H-90v-50Z", shadePanel(lightenColor(color, 0.4))),
  ];
}

export function drawSafe(): Svg {
  return [
    drawCuboid(-250, -320, 430, 320, 90, "#4a5468"),
    drawRect(-222, -292, 374, 264, "#14161d", 14),
    drawRect(-217, -287, 364, 254, shadePanel("#5a667e"), 12),
    [-250, -110].map((y) => drawRect(-230, y, 20, 50, STEEL, 6)),
    mapRange(3, (index) =>
      transformSvg(`translate(-100 -160) rotate(${index * 120 + 20})`, [
        drawRect(-7, -74, 14, 74, STEEL),
        drawCircle(0, -74, 14, STEEL),
      ]),
    ),
    drawKnob(-100, -160, 34),
    drawRect(10, -256, 112, 190, TRIM, 10),
    drawRect(22, -244, 88, 28, LED_GREEN, 4),
    mapRange(12, (index) =>
      drawRect(23 + (index % 3) * 31, -202 + Math.floor(index / 3) * 32, 24, 24, "#c3cad6", 5),
    ),
  ];
}

/** A hasp lock that bridges two doors, centred on the origin. */
export function drawDoorLock(): Svg {
  return [
    drawRect(-230, -112, 460, 224, shadePanel(TRIM), 112),
    drawRect(
      -214,
      -98,
      428,
      196,
      createVerticalGradient("#ffffff", "#b9c0cc", "#767d8c", "#c3cad6"),
      98,
    ),
    drawRect(-64, -98, 7, 196, TRIM),
    drawScrews(-160, -40, 56, 80),
    drawCircle(90, 0, 62, createVerticalGradient("#596070", "#f4f6f9")),
    drawCircle(90, 0, 46, shadeCylinder("#dcae58")),
    drawRect(82, -26, 16, 60, TRIM, 5),
    drawRect(54, 16, 72, 84, shadePanel(TRIM), 24),
    drawRing(90, 116, 36, CHROME, 6),
    transformSvg("rotate(-14 90 146)", [
      drawRect(60, 142, 60, 116, shadePanel("#f0803c"), 24),
      drawCircle(90, 162, 7, TRIM),
    ]),
  ];
}

/** A gas or smoke detector, centred on the origin. */
export function drawDetector(ledColor: string): Svg {
  return [
    drawCircle(0, 0, 130, shadePanel("#f1f2f5")),
    mapRange(24, (index) =>
      transformSvg(`rotate(${index * 15})`, drawRect(-4, -112, 8, 26, "#767d8c", 4)),
    ),
    drawCircle(0, 0, 70, createVerticalGradient("#d2d6de", "#ffffff")),
    drawGlow(0, 0, 100, ledColor, 0.6),
    drawRing(0, 0, 34, ledColor, 8),
  ];
}
