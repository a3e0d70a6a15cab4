import { mapRange } from "../core/arrays";
import { type Scene, shadeLayer, shadeSubject, shadeTerrain } from "../core/lighting";
import { createVerticalGradient, fillPath, type Point, type Svg } from "../core/svg";
import { drawForeground } from "./foreground";
import { drawCliff, drawHouse, drawViaduct } from "./landmarks";
import { drawMountainRange, drawPeak } from "./mountains";
import { drawSky } from "./sky";
import { createContour, drawGround, drawHill, drawWater, formatHill } from "./terrain";
import { drawForestRidge, drawPine } from "./vegetation";

function drawFramingPines(scene: Scene, highlight?: string): Svg {
  const { random } = scene;
  const pines: Point[] = [
    [215, 230],
    [1090, 210],
    [130, 350],
    [1175, 320],
    [25, 500],
    [1270, 450],
  ];
  return pines.map(([x, height], index) =>
    shadeLayer(
      scene,
      0.16 - index * 0.07,
      drawPine(scene, x + random(-25, 25), 630 + index * 14, height * random(0.8, 1.1), highlight),
    ),
  );
}

export function drawLake(scene: Scene): Svg {
  const shore = [
    drawMountainRange(scene, { baseY: 500, height: 370, distance: 0.36, snowRatio: 0.34 }),
    drawForestRidge(scene, createContour(scene, 484, 12), 30, 0.4, 500),
  ];
  return [
    drawSky(scene, 960, 480),
    drawWater(scene, 500, 960, shore),
    drawGround(scene, "#7fa851", 636),
    drawFramingPines(scene),
    drawForeground(scene, "#4f8a51", "#a370f7"),
  ];
}

export function drawMountainPass(scene: Scene): Svg {
  const meadow = createContour(scene, 560, 30);
  return [
    drawSky(scene, 1000),
    drawMountainRange(scene, { baseY: 560, height: 330, distance: 0.7, snowRatio: 0.3 }),
    [
      [820, 400],
      [250, 380],
      [560, 500],
    ].map(([x = 0, height = 0]) =>
      drawPeak(
        scene,
        x + scene.random(-70, 70),
        { baseY: 600, height, distance: 0.2, snowRatio: 0.3 },
        0.8,
      ),
    ),
    drawForestRidge(scene, createContour(scene, 530, 30), 34, 0.36),
    drawHill(scene, meadow, "#6fa552", 0.14),
    shadeLayer(scene, 0.1, [
      drawHouse(scene, 1090, meadow(1090) + 8, 0.9, "#b9814f", "#5a4a52"),
      [90, 150, 1190].map((x) => drawPine(scene, x, meadow(x) + 30, scene.random(110, 170))),
    ]),
    drawGround(scene, "#94b354"),
    drawForeground(scene, "#5a9048", "#ffd056"),
  ];
}

export function drawForest(scene: Scene): Svg {
  return [
    drawSky(scene, 880, 470),
    drawHill(scene, createContour(scene, 300, 40), "#3f6a70", 0.78),
    mapRange(4, (index) =>
      drawForestRidge(
        scene,
        createContour(scene, 365 + index * 75, 34 - index * 5),
        28 + index * 26,
        0.68 - index * 0.19,
      ),
    ),
    drawGround(scene, "#8f9650"),
    drawFramingPines(scene),
    drawForeground(scene, "#4f7a48"),
  ];
}

export function drawSnowfield(scene: Scene): Svg {
  return [
    drawSky(scene, 980),
    drawMountainRange(scene, { baseY: 590, height: 380, distance: 0.35, snowRatio: 0.6 }),
    drawForestRidge(scene, createContour(scene, 585, 14), 60, 0.36),
    drawGround(scene, "#f4f8ff"),
    drawFramingPines(scene, "#f4f8ff"),
    [790, 870].map((y) =>
      fillPath(
        formatHill(createContour(scene, y, 26)),
        createVerticalGradient(
          shadeTerrain(scene, "#dfe9ff", -0.12),
          shadeTerrain(scene, "#a9bdf0", -0.5),
        ),
      ),
    ),
  ];
}

export function drawFjord(scene: Scene): Svg {
  const peaks: Point[] = [
    [560, 190],
    [800, 230],
    [340, 320],
    [1030, 340],
    [90, 450],
    [1260, 440],
  ];
  const shore = [
    peaks.map(([x, height], index) =>
      drawPeak(
        scene,
        x,
        { baseY: 510, height, distance: 0.66 - index * 0.11, snowRatio: 0.25 },
        0.78,
      ),
    ),
    shadeLayer(
      scene,
      0.1,
      fillPath("M0 510V486Q200 480 400 510ZM1280 510V490Q1100 486 940 510Z", "#3f6450"),
    ),
    shadeSubject(
      scene,
      [90, 175, 255, 1090, 1180].map((x, index) =>
        drawHouse(scene, x, 492, 0.72, index === 2 ? "#e8b040" : "#c23f3a", "#3a3f50"),
      ),
    ),
  ];
  return [
    drawSky(scene, 680, 510),
    drawWater(scene, 510, 680, shore),
    drawGround(scene, "#8a9468", 640),
    drawForeground(scene, "#5f7a5a", "#e87ab0"),
  ];
}

export function drawBadlands(scene: Scene): Svg {
  const drawButte = (x: number, width: number, height: number, distance: number): Svg =>
    shadeLayer(
      scene,
      distance,
      drawCliff(
        scene,
        x + scene.random(-50, 50),
        615,
        width,
        height * scene.random(0.9, 1.1),
        "#cf6f45",
        "#9a4a38",
      ),
    );
  return [
    drawSky(scene, 760),
    drawButte(430, 260, 170, 0.72),
    drawButte(860, 330, 200, 0.62),
    drawButte(400, 36, 330, 0.36),
    drawButte(30, 220, 390, 0.16),
    drawButte(1080, 110, 340, 0.22),
    drawGround(scene, "#e2a262", 600),
    drawForeground(scene, "#a8683f"),
  ];
}

export function drawViaductValley(scene: Scene): Svg {
  return [
    drawSky(scene, 980, 460),
    drawMountainRange(scene, { baseY: 500, height: 390, distance: 0.58, snowRatio: 0.26 }),
    drawForestRidge(scene, createContour(scene, 470, 20), 34, 0.55),
    shadeLayer(scene, 0.18, drawViaduct(330)),
    drawForestRidge(scene, (x) => 600 - ((x - 640) / 640) ** 2 * 210, 70, 0.12),
    drawGround(scene, "#86a850"),
    drawForeground(scene, "#4f8a51", "#fff0d8"),
  ];
}
