import { getCyclicItem, mapRange } from "../core/arrays";
import { darkenColor, lightenColor } from "../core/color";
import { clipSvg, moveSvg, transformSvg } from "../core/effects";
import { IMAGE_WIDTH, type Scene } from "../core/lighting";
import {
  createHorizontalGradient,
  createVerticalGradient,
  drawEllipse,
  drawPolygon,
  drawRect,
  fillPath,
  formatPath,
  type Point,
  strokePath,
  type Svg,
} from "../core/svg";
import { roughenEdge } from "./terrain";

function getWindowColor({ lighting }: Scene): string {
  return lighting.isDark ? "rgb(255,208,120)" : "#4a4458";
}

export function drawHouse(
  scene: Scene,
  x: number,
  y: number,
  scale: number,
  wall: string,
  roof = "#b9563f",
): Svg {
  return moveSvg(x, y, scale, [
    drawRect(-44, -40, 48, 60, darkenColor(wall, 0.24)),
    fillPath("M4 20V-40L22-60L40-40V20Z", wall),
    fillPath("M-49-38L-30-62H23L4-38Z", roof),
    strokePath("M22-61L43-38", darkenColor(roof, 0.2), 3),
    [-35, -17, 12, 26].map((windowX) =>
      [-31, -12].map((windowY) => drawRect(windowX, windowY, 6, 10, getWindowColor(scene))),
    ),
  ]);
}

function drawTower(scene: Scene, x: number, y: number, height: number, roof: string): Svg {
  return moveSvg(x, y, 1, [
    drawRect(-19, -height, 38, height, createHorizontalGradient("#a8958c", "#f3e2c4", "#f3e2c4")),
    fillPath(
      `M-25 ${-height}l25-66l25 66Z`,
      createHorizontalGradient(darkenColor(roof, 0.3), roof),
    ),
    [14, 48].map((offset) => drawRect(-2, offset - height, 9, 17, getWindowColor(scene), 4)),
  ]);
}

export function drawVillage(scene: Scene, x: number, y: number, walls: string[]): Svg {
  const { random } = scene;
  const rows = mapRange(4, (rowIndex) =>
    mapRange(rowIndex + 2, (index) =>
      drawHouse(
        scene,
        x + (index - (rowIndex + 1) / 2) * 70 + random(-10, 10),
        y - 108 + rowIndex * 36 + random(-8, 8),
        random(0.75, 0.95),
        getCyclicItem(walls, random(0, 20)),
      ),
    ),
  );
  return [drawTower(scene, x, y - 100, 130, "#b9563f"), rows];
}

export function drawCastle(scene: Scene, x: number, y: number): Svg {
  return moveSvg(x, y, 1, [
    drawTower(scene, 24, 0, 190, "#4f5f8c"),
    drawHouse(scene, -10, -40, 1.6, "#f3e2c4", "#4f5f8c"),
    drawRect(-110, -46, 220, 80, createVerticalGradient("#dcc8ac", "#a8958c")),
    mapRange(11, (index) => drawRect(-108 + index * 20, -55, 11, 10, "#dcc8ac")),
    fillPath("M-14 30V-10a14 14 0 0 1 28 0V30Z", "#4a4458"),
    drawTower(scene, -112, 34, 140, "#4f5f8c"),
    drawTower(scene, 112, 34, 124, "#4f5f8c"),
  ]);
}

export function drawLighthouse(scene: Scene, x: number, y: number): Svg {
  const outline = "M-22 10L-13-130H13L22 10Z";
  return moveSvg(x, y, 1, [
    scene.lighting.isDark
      ? [
          fillPath(
            "M0-143L640-220V-110Z",
            createHorizontalGradient("rgba(255,236,176,0.6)", "rgba(255,236,176,0)"),
          ),
        ]
      : "",
    drawHouse(scene, -52, -2, 0.7, "#fffaf0"),
    clipSvg(outline, [
      fillPath(outline, "#fffaf0"),
      [-104, -52].map((stripeY) => drawRect(-24, stripeY, 48, 26, "#d8484a")),
      drawRect(-24, -130, 20, 140, "#17132e38"),
    ]),
    drawRect(-10, -154, 20, 22, "rgb(255,232,160)"),
    fillPath("M-19-134h38v6h-38ZM-15-153L0-170L15-153Z", "#343946"),
  ]);
}

export function drawWindmill(x: number, y: number, scale: number): Svg {
  const sail = [
    drawRect(2, -122, 24, 96, "#fff3dc"),
    strokePath("M0 0V-124M14-122v96M2-98h24M2-74h24M2-50h24", "#5a4038", 2.5),
  ];
  return moveSvg(x, y, scale, [
    fillPath("M-46 0L-22-140H22L46 0Z", createHorizontalGradient("#4a3a44", "#9a6a50")),
    fillPath("M-27-138q27-56 54 0ZM-9 0v-26h18V0ZM-58-46H58v5H-58Z", "#343040"),
    mapRange(4, (index) => transformSvg(`translate(4 -144) rotate(${index * 90 + x})`, sail)),
  ]);
}

export function drawViaduct(y: number): Svg {
  const spans = mapRange(10, (index) => [
    fillPath(`M${index * 132 - 12} ${y}h133v260h-16v-176a50 54 0 0 0-100 0v176h-17Z`, "#7d6a70"),
    fillPath(
      `M${index * 132 - 22} ${y}h143v30h-10v230h-14v-176a52 54 0 0 0-104 0v176h-15Z`,
      createVerticalGradient("#ecd3ae", "#b89c88"),
    ),
  ]);
  const carriages = mapRange(5, (index) => [
    drawRect(380 + index * 104, y - 33, 100, 29, "#d8363f", 6),
    strokePath(`M${388 + index * 104} ${y - 22}h86`, "#fff0c8", 9, "12 6"),
  ]);
  return [spans, carriages, drawRect(0, y - 4, IMAGE_WIDTH, 8, "#8f7a74")];
}

/** A flat-topped rock with strata; its top spans `width` pixels from x. */
export function drawCliff(
  { random }: Scene,
  x: number,
  baseY: number,
  width: number,
  height: number,
  color: string,
  topColor: string,
): Svg {
  const topY = baseY - height;
  const createSide = (edgeX: number, direction: number): Point[] => {
    const foot: Point = [edgeX + direction * height * 0.12, topY + height * 0.55];
    return [
      ...roughenEdge(random, [edgeX, topY], foot, 0.14, 3),
      ...roughenEdge(random, foot, [edgeX + direction * height * 0.6, baseY], 0.08, 3),
    ];
  };
  const outline = `${formatPath([...createSide(x, -1).reverse(), ...createSide(x + width, 1)])}Z`;
  const clefts = mapRange(Math.ceil(width / 46), (index) => {
    const start: Point = [x + index * 46 + random(8, 34), topY];
    const endX = start[0] + (start[0] - x - width / 2) * 0.5;
    return drawPolygon(
      [
        ...roughenEdge(random, start, [endX, baseY], 0.08, 3),
        [endX - random(24, 60), baseY],
        [start[0] - 16, topY + height * 0.4],
      ],
      "#2a1f5038",
    );
  });
  return clipSvg(outline, [
    fillPath(
      outline,
      createHorizontalGradient(darkenColor(color, 0.3), color, lightenColor(color, 0.15)),
    ),
    mapRange(6, (index) =>
      drawRect(
        x - height,
        topY + (height * (index + 1)) / 7,
        width + height * 2,
        random(2, 11),
        "#fffaf020",
      ),
    ),
    clefts,
    drawPolygon(
      [
        [x - 20, topY],
        ...roughenEdge(random, [x - 20, topY + 22], [x + width + 20, topY + 12], 0.04),
        [x + width + 20, topY],
      ],
      topColor,
    ),
  ]);
}

export function drawSailboat(x: number, y: number, scale: number): Svg {
  return moveSvg(x, y, scale, [
    fillPath("M0-10V-86Q30-50 34-10Z", "#fffaf0"),
    fillPath("M-4-10V-74L-32-10Z", "#f0a080"),
    fillPath("M-36-6H40L28 5H-26Z", "#343946"),
    drawEllipse(0, 9, 44, 2, "#fffaf060"),
  ]);
}
