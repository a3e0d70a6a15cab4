import { darkenColor, lightenColor } from "../core/color";
import { moveSvg } from "../core/effects";
import { createVerticalGradient, drawRect, fillPath, strokePath, type Svg } from "../core/svg";
import { TRIM } from "./parts";

/** Loads for the panel van's roof rack, whose top is at y = -280. */
export const ROOF_LOADS = {
  surfboard: (color: string): Svg =>
    moveSvg(70, -280, 1, [
      fillPath("M22-10q-4-18-16-24q24 2 36 24Z", TRIM),
      fillPath(
        "M0-8Q130-24 270-16Q230 2 120 0Q40 0 0-8Z",
        createVerticalGradient("#fff6e4", color, color),
      ),
    ]),
  canoe: (color: string): Svg => [
    fillPath(
      "M0-276C4-318 60-320 210-320S416-318 420-276Q210-290 0-276Z",
      createVerticalGradient(lightenColor(color, 0.25), darkenColor(color, 0.2)),
    ),
    strokePath("M120-319v38M300-319v38", TRIM, 4),
  ],
  box: (color: string): Svg => [
    fillPath(
      "M130-280q-14-38 20-40H270q80 6 96 32q0 8-12 8Z",
      createVerticalGradient("#596070", TRIM),
    ),
    strokePath("M130-295H356", color, 3),
    drawRect(46, -308, 62, 28, color, 4),
  ],
};
