import { applyOpacity, blurSvg, maskSvg, moveSvg } from "../core/effects";
import {
  createVerticalGradient,
  drawCircle,
  drawGlow,
  drawRect,
  fillPath,
  type Paint,
  strokePath,
  type Svg,
} from "../core/svg";

export const ICON_SIZE = 1024;

/** A camper whose raised roof is a mountain range. At `scale` 1 it is 700 pixels wide, centred in the icon. */
export function drawMark(paint: Paint, scale: number): Svg {
  const silhouette = [
    fillPath("M-286-72L-128-262Q-112-280-96-262L6-142L54-194Q68-208 82-194L196-72Z", "white"),
    strokePath("M-196-186l46 36l38-34l40 34l42-36", "black", 17),
    fillPath(
      "M-270-46H196Q240-46 262-10L326 90Q350 124 350 164V192Q350 228 314 228H-314Q-350 228-350 192V34Q-350-46-270-46Z",
      "white",
    ),
    [-286, -106].map((x) => drawRect(x, 2, 152, 90, "black", 24)),
    fillPath("M98 2H184Q204 2 215 20L250 74Q260 92 238 92H98Q74 92 74 68V26Q74 2 98 2Z", "black"),
    [-186, 186].map((x) => [
      drawCircle(x, 226, 88, "black"),
      drawCircle(x, 226, 66, "white"),
      drawCircle(x, 226, 25, "black"),
    ]),
  ];
  return moveSvg(
    ICON_SIZE / 2,
    ICON_SIZE / 2 - 14 * scale,
    scale,
    maskSvg(silhouette, drawRect(-360, -290, 720, 590, paint)),
  );
}

export function drawIcon(): Svg {
  return [
    drawRect(0, 0, ICON_SIZE, ICON_SIZE, createVerticalGradient("#3d2494", "#7443dc", "#b47cf7")),
    drawGlow(760, 300, 420, "#ffab9a", 0.4),
    drawCircle(738, 286, 58, createVerticalGradient("#ffe6b0", "#ffb98f")),
    applyOpacity(0.3, blurSvg(16, moveSvg(0, 18, 1, drawMark("#24125e", 1.04)))),
    drawMark(createVerticalGradient("#ffffff", "#f3eaff"), 1.04),
  ];
}
