import { darkenColor, mixColors } from "./core/color";
import { defocusSvg, mirrorSvg } from "./core/effects";
import {
  createHorizontalGradient,
  drawEllipse,
  drawGlow,
  drawRing,
  fillPath,
  strokePath,
  type Svg,
} from "./core/svg";
import { drawView, type Setting } from "./landscape";
import { shadeCylinder, shadePanel } from "./products/shapes";
import { TRIM } from "./vehicles/parts";

export const AVATAR_SIZE = 320;

/** Each style has a path behind the head and a path in front of it. */
const HAIR_STYLES = {
  long: [
    "M88 150C76 30 244 30 232 150Q236 220 254 270H66Q84 220 88 150Z",
    "M98 150C88 50 232 50 222 150Q196 124 180 92Q150 132 98 150Z",
  ],
  bob: [
    "M86 150C76 34 244 34 234 150Q246 216 208 220H112Q74 216 86 150Z",
    "M98 136C92 52 228 52 222 136Q160 112 98 136Z",
  ],
  bun: [
    "M128 54a32 30 0 1 1 64 0a32 30 0 1 1-64 0Z",
    "M98 156C76 40 244 40 222 156Q208 112 160 96Q112 112 98 156Z",
  ],
  short: [
    "",
    "M100 152C80 90 104 62 132 62Q190 34 216 76Q236 100 220 152L208 112Q160 122 118 104Z",
  ],
  curly: [
    "M92 180a30 30 0 0 1-14-52a32 32 0 0 1 22-52a36 36 0 0 1 60-26a36 36 0 0 1 60 26a32 32 0 0 1 22 52a30 30 0 0 1-14 52Z",
    "M98 136C90 50 230 50 222 136a22 22 0 0 1-28-24a24 24 0 0 1-36-4a24 24 0 0 1-34 6a22 22 0 0 1-26 22Z",
  ],
} satisfies Record<string, [string, string]>;

type Accessory = "beard" | "glasses" | "beanie";

export function drawAvatar(
  setting: Setting,
  style: keyof typeof HAIR_STYLES,
  [skin, hair, clothing]: [string, string, string],
  ...accessories: Accessory[]
): Svg {
  const [backHair, frontHair] = HAIR_STYLES[style];
  const skinShadow = mixColors(skin, "#8a3f34", 0.3);
  const drawIfWorn = (accessory: Accessory, content: Svg): Svg =>
    accessories.includes(accessory) ? content : "";
  return [
    defocusSvg(2, drawView(setting, 160, 200, 720)),
    fillPath(backHair, darkenColor(hair, 0.15)),
    fillPath("M40 320Q44 250 130 240H190Q276 250 280 320Z", shadePanel(clothing)),
    fillPath("M136 200h48v42q-24 30-48 0Z", skinShadow),
    strokePath("M130 242q30 38 60 0", darkenColor(clothing, 0.25), 9),
    mirrorSvg(160, drawEllipse(101, 158, 10, 14, skinShadow)),
    fillPath(
      "M102 140C102 56 218 56 218 140C218 250 102 250 102 140Z",
      createHorizontalGradient(mixColors(skin, skinShadow, 0.4), skin, skin),
    ),
    drawIfWorn(
      "beard",
      fillPath(
        "M102 156Q112 186 134 182Q160 170 186 182Q208 186 218 156C222 264 98 264 102 156Z",
        hair,
      ),
    ),
    fillPath(frontHair, shadePanel(hair)),
    mirrorSvg(160, [
      drawEllipse(137, 152, 4.5, 5.5, "#2a2030"),
      strokePath("M126 138q10-7 21-2", darkenColor(hair, 0.3), 3.5),
      drawGlow(124, 172, 20, "#e8605a", 0.4),
    ]),
    strokePath("M154 173q6 5 12 0", skinShadow, 3.5),
    fillPath("M142 188q18 5 36 0q-4 15-18 15t-18-15Z", "#fffaf0"),
    drawIfWorn(
      "glasses",
      mirrorSvg(160, [
        drawRing(135, 153, 18, TRIM, 3.5),
        strokePath("M153 151h7M117 150l-14-4", TRIM, 3.5),
      ]),
    ),
    drawIfWorn("beanie", [
      fillPath("M94 112C88 10 232 10 226 112Z", shadeCylinder(clothing)),
      fillPath("M90 100Q160 80 230 100v30Q160 110 90 130Z", darkenColor(clothing, 0.18)),
    ]),
  ];
}
