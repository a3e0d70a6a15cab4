import { mapRange } from "../core/arrays";
import { darkenColor, lightenColor } from "../core/color";
import { clipSvg, mirrorSvg, transformSvg } from "../core/effects";
import {
  createHorizontalGradient,
  createVerticalGradient,
  drawCircle,
  drawGlow,
  drawRect,
  drawRing,
  fillPath,
  formatRoundedRect,
  type Paint,
  strokePath,
  type Svg,
} from "../core/svg";
import { drawCampfire } from "../landscape/camp";
import { CHROME, TRIM } from "../vehicles/parts";
import {
  drawCuboid,
  drawDuct,
  drawKnob,
  drawSlats,
  LED_GREEN,
  shadeCylinder,
  shadePanel,
  STEEL,
} from "./shapes";

export function drawDieselHeater(color: string): Svg {
  return [
    drawDuct("M30-90V-60q0 34 40 34H250", "#c3cad6", 34),
    drawDuct("M-50-90V-60q0 34-40 34H-230", "#343946", 34),
    drawRect(-130, -100, 240, 22, STEEL, 4),
    drawRect(-300, -256, 600, 116, createVerticalGradient("#596070", TRIM, "#14161d"), 16),
    drawRect(-256, -304, 512, 212, createVerticalGradient("#596070", TRIM, "#14161d"), 76),
    drawRect(
      -176,
      -310,
      352,
      216,
      createVerticalGradient(lightenColor(color, 0.35), color, color, darkenColor(color, 0.45)),
      24,
    ),
    drawSlats(-140, -232, 150, 5),
    drawRect(50, -240, 90, 82, "#fffaf0", 10),
    fillPath("M95-228c26 24 26 56 0 58c-24-2-24-24-10-38q2 10 7 10q5-14 3-30Z", "#f0803c"),
    strokePath("M-150-288H150", "#ffffff60", 6),
  ];
}

export function drawWoodStove(flueHeight: number): Svg {
  const glass = formatRoundedRect(-104, -268, 208, 168, 26);
  return [
    drawRect(-38, -320 - flueHeight, 76, flueHeight, shadeCylinder("#3d414e")),
    drawRect(-45, -356, 90, 30, shadeCylinder("#343946"), 4),
    mirrorSvg(0, fillPath("M-130-56h44L-122 0h-18Z", TRIM)),
    drawRect(-146, -320, 292, 272, shadeCylinder("#343946"), 18),
    drawRect(-162, -332, 324, 22, shadePanel("#4a505e"), 8),
    clipSvg(glass, [
      fillPath(glass, createVerticalGradient("#3a1620", "#c8482a")),
      [-52, 54].map((x) => drawCampfire(x, -96, 1.1)),
      drawCampfire(0, -98, 1.7),
    ]),
    strokePath(glass, "#14161d", 10),
    strokePath("M126-220v70M-40-72h80", "#dcae58", 10),
    drawGlow(0, -170, 330, "#ff9a4d", 0.32),
  ];
}

/** The fan seen along its axis, centred on the origin. */
export function drawFanFace(frameColor: string, opening: Paint): Svg {
  return [
    drawRect(-220, -220, 440, 440, shadePanel(frameColor), 44),
    drawCircle(
      0,
      0,
      188,
      createVerticalGradient(darkenColor(frameColor, 0.35), lightenColor(frameColor, 0.3)),
    ),
    drawCircle(0, 0, 172, opening),
    mapRange(10, (index) =>
      transformSvg(
        `rotate(${index * 36})`,
        fillPath(
          "M-8-36Q-46-100-24-162Q8-168 38-158Q8-104 14-36Z",
          createHorizontalGradient("#262a35e0", "#6a7488d0"),
        ),
      ),
    ),
    [80, 126].map((radius) => drawRing(0, 0, radius, "#ffffff38", 2)),
    drawCircle(0, 0, 46, shadePanel(frameColor)),
    drawKnob(-172, 172, 24),
    mapRange(3, (index) =>
      drawCircle(140 + index * 22, 190 - index * 22, 8, index ? "#8d94a1" : LED_GREEN),
    ),
  ];
}

export function drawRoofFan(): Svg {
  return [
    fillPath(
      "M-196-226L-250-400q-4-30 30-34H220q34 4 30 34L196-226Z",
      createVerticalGradient("#4a5468", "#1c2030"),
    ),
    fillPath("M-176-240L-220-396H220L176-240Z", createVerticalGradient("#7f9ab8a0", "#2f3a5060")),
    fillPath("M40-396h70L10-240h-56Z", "#ffffff20"),
    drawRect(-242, -80, 484, 80, shadePanel("#b9c0cc"), 26),
    transformSvg("translate(0 -140) scale(1.1 0.48)", drawFanFace("#f1f2f5", "#14161d")),
    mirrorSvg(0, strokePath("M-208-130L-176-270L-222-384", CHROME, 8)),
  ];
}

export function drawFridge(color: string): Svg {
  return [
    drawCuboid(-200, -420, 320, 420, 100, "#4a505e"),
    drawRect(-204, -372, 322, 326, shadeCylinder(color), 14),
    drawRect(-176, -340, 16, 150, STEEL, 8),
    drawSlats(-176, -34, 270, 2, "#0e0f16"),
    drawKnob(80, -396, 15),
    mapRange(4, (index) => drawCircle(-168 + index * 22, -396, 5, "rgb(120,210,255)")),
    mapRange(6, (index) =>
      transformSvg(
        `translate(-24 -214) rotate(${index * 60})`,
        strokePath("M0 0V-54M-13-46L0-32L13-46", "#fffaf0", 6),
      ),
    ),
  ];
}

export function drawHob(color: string): Svg {
  const flames = mapRange(7, (index) =>
    fillPath(
      `M${-166 + index * 13} -88q${index - 6}-12 ${index}-20q6 10 ${9 - index} 20Z`,
      "rgb(96,176,255)",
    ),
  );
  return [
    mirrorSvg(0, [
      drawRect(-220, -12, 36, 12, TRIM, 3),
      drawRect(-170, -90, 96, 14, TRIM, 4),
      flames,
      strokePath("M-204-78v-30h40M-40-78v-30h-40", TRIM, 7),
    ]),
    drawRect(-250, -76, 500, 66, shadePanel(color), 12),
    drawRect(-254, -80, 508, 12, STEEL, 6),
    [-122, 122].map((x) => drawKnob(x, -39, 20)),
  ];
}
