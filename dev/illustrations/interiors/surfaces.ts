import { mapRange } from "../core/arrays";
import { appendAlpha, darkenColor, lightenColor, mixColors } from "../core/color";
import { addDropShadow, blurSvg, clipSvg, mirrorSvg } from "../core/effects";
import { IMAGE_HEIGHT, IMAGE_WIDTH, type Scene } from "../core/lighting";
import {
  createHorizontalGradient,
  createRadialGradient,
  createVerticalGradient,
  drawEllipse,
  drawRect,
  fillPath,
  formatRoundedRect,
  type Point,
  strokePath,
  type Svg,
} from "../core/svg";
import { drawView, type Setting } from "../landscape";
import { drawCable, shadePanel } from "../products/shapes";
import { TRIM } from "../vehicles/parts";

export interface Decor {
  wall: string;
  wood: string;
  cabinet: string;
  textile: string;
  accent: string;
}

export const DECORS = {
  sage: {
    wall: "#f1e6d2",
    wood: "#cf9a5f",
    cabinet: "#6f9a84",
    textile: "#d9734a",
    accent: "#eab94f",
  },
  navy: {
    wall: "#e2bd8a",
    wood: "#b97f4a",
    cabinet: "#2f4a72",
    textile: "#e8b040",
    accent: "#d8584a",
  },
  clay: {
    wall: "#f5e9dc",
    wood: "#dcb078",
    cabinet: "#c9694a",
    textile: "#2f8088",
    accent: "#f0b860",
  },
  cabin: {
    wall: "#b97c4c",
    wood: "#8f5a38",
    cabinet: "#2f5a4f",
    textile: "#b83f3f",
    accent: "#e8c88a",
  },
  plum: {
    wall: "#e9dcd8",
    wood: "#c08f62",
    cabinet: "#4a4560",
    textile: "#8a62cc",
    accent: "#f09a7a",
  },
} satisfies Record<string, Decor>;

/** Horizontal boards with grain across the whole image width. */
export function drawPlanks(
  { random }: Scene,
  color: string,
  topY = 0,
  height = IMAGE_HEIGHT,
  boardHeight = 60,
): Svg {
  return mapRange(Math.ceil(height / boardHeight), (index) => {
    const y = topY + index * boardHeight;
    const grain = mapRange(
      Math.round(boardHeight / 12),
      () =>
        `M${random(-200, 1100)} ${y + random(8, boardHeight - 8)}q120 ${random(-7, 7)} 240 0t${random(100, 260)} 0`,
    );
    return [
      drawRect(0, y, IMAGE_WIDTH, boardHeight, mixColors(color, "#b06a2c", random(0, 0.13))),
      strokePath(grain.join(""), "#5a301c16", 2),
      drawRect(0, y, IMAGE_WIDTH, 2.5, "#3a201c40"),
    ];
  });
}

export function drawTiles(
  { random }: Scene,
  x: number,
  y: number,
  columnCount: number,
  rowCount: number,
  color: string,
): Svg {
  const outline = formatRoundedRect(x, y, columnCount * 80, rowCount * 40, 4);
  const tiles = mapRange(rowCount, (row) =>
    mapRange(columnCount + 1, (column) =>
      drawRect(
        x + column * 80 - (row % 2) * 40 + 1.5,
        y + row * 40 + 1.5,
        77,
        37,
        lightenColor(color, random(0, 0.22)),
        4,
      ),
    ),
  );
  return clipSvg(outline, [fillPath(outline, lightenColor(color, 0.7)), tiles]);
}

/** A framed window onto the landscape. `overlay` is painted on the glass. */
export function drawWindow(
  setting: Setting,
  decor: Decor,
  [x, y]: Point,
  width: number,
  height: number,
  overlay: Svg = "",
): Svg {
  const outline = formatRoundedRect(x, y, width, height, 46);
  return [
    addDropShadow(drawRect(x - 24, y - 24, width + 48, height + 48, shadePanel(decor.wood), 66)),
    clipSvg(outline, [
      drawView(setting, x + width / 2, y + height * 0.56, Math.max(width, height * 1.9)),
      overlay,
    ]),
    strokePath(outline, TRIM, 12),
  ];
}

/** A pair of tied curtains, symmetric about the image centre. */
export function drawCurtains(x: number, y: number, height: number, color: string): Svg {
  const folds = createHorizontalGradient(
    ...mapRange(9, (index) => (index % 2 ? lightenColor(color, 0.12) : darkenColor(color, 0.16))),
  );
  return mirrorSvg(640, [
    strokePath(`M${x - 14} ${y}H640`, TRIM, 7),
    fillPath(
      `M${x} ${y - 8}h140q-6 ${height * 0.45}-86 ${height * 0.66}q26 ${height * 0.14} 28 ${height * 0.34}H${x}Z`,
      folds,
    ),
    drawRect(x - 3, y + height * 0.62, 64, 13, "#8f5a38", 6),
  ]);
}

/** A row of five framed cabinet doors across the image. */
export function drawCabinetRow(y: number, height: number, color: string, handleY: number): Svg {
  return [
    drawRect(0, y + height, IMAGE_WIDTH, 46, createVerticalGradient("#17132e58", "#17132e00")),
    drawRect(0, y, IMAGE_WIDTH, height, darkenColor(color, 0.5)),
    mapRange(5, (index) => [
      drawRect(index * 256 + 4, y + 4, 248, height - 8, shadePanel(color), 5),
      drawRect(
        index * 256 + 34,
        y + 44,
        188,
        height - 88,
        createVerticalGradient(darkenColor(color, 0.2), darkenColor(color, 0.08)),
        3,
      ),
      drawCable(`M${index * 256 + 96} ${handleY}h64`, "#e2b864", 9),
    ]),
  ];
}

export function drawCounter(decor: Decor, y: number): Svg {
  return [
    drawCabinetRow(y + 30, IMAGE_HEIGHT - y, decor.cabinet, y + 58),
    drawRect(0, y + 30, IMAGE_WIDTH, 26, createVerticalGradient("#17132e60", "#17132e00")),
    drawRect(
      0,
      y,
      IMAGE_WIDTH,
      34,
      createVerticalGradient(
        lightenColor(decor.wood, 0.35),
        decor.wood,
        darkenColor(decor.wood, 0.15),
      ),
    ),
  ];
}

/** Sunbeams by day or lamplight by night, and a vignette. Painted last. */
export function drawRoomLight({ lighting }: Scene): Svg {
  const beams = fillPath(
    "M900 0h260L620 960H160ZM1200 0h70L820 960H700Z",
    createVerticalGradient(
      appendAlpha(lighting.sun, 0),
      appendAlpha(lighting.sun, 0.15),
      appendAlpha(lighting.sun, 0.04),
    ),
  );
  const vignette = [0, 0, 0.02, 0.22, 0.6].map((opacity) =>
    appendAlpha("#3a1420", opacity * (lighting.isDark ? 1.55 : 0.8)),
  );
  return [
    lighting.isDark ? drawRect(0, 0, IMAGE_WIDTH, IMAGE_HEIGHT, "#e8701c1c") : blurSvg(10, beams),
    drawEllipse(640, 420, 980, 800, createRadialGradient(...vignette)),
  ];
}
