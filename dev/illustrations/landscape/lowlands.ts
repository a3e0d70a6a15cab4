import { darkenColor, lightenColor } from "../core/color";
import { moveSvg } from "../core/effects";
import { IMAGE_WIDTH, type Scene, shadeLayer, shadeSubject, shadeTerrain } from "../core/lighting";
import { getCyclicItem, mapRange } from "../core/random";
import { blendDown, drawEllipse, drawRect, fillPath, strokePath, type Svg } from "../core/svg";
import { drawCastle, drawCliff, drawHouse, drawLighthouse, drawSailboat, drawVillage, drawWindmill } from "./landmarks";
import { drawSky } from "./sky";
import { type Contour, createContour, drawGround, drawHill, drawMountainRange, drawRock, drawWater, formatHill } from "./terrain";
import { drawCypress, drawFoliage, drawForeground, drawTree } from "./vegetation";

export function drawCoast(scene: Scene): Svg {
  const shore = [
    shadeLayer(scene, 0.6, drawCliff(scene, 200, 470, 330, 80, "#c9a88a", "#6f9a52")),
    shadeLayer(scene, 0.14, [drawLighthouse(scene, 290, 280), drawCliff(scene, -40, 476, 400, 196, "#d9b48c", "#6f9a52")]),
  ];
  return [
    drawSky(scene, 930, 470),
    drawWater(scene, 470, 930, shore),
    shadeLayer(scene, 0.12, [drawEllipse(1170, 540, 150, 6, "#fffaf0c0"), drawCliff(scene, 1170, 540, 36, 140, "#c9a07c", "#8a7a68"), drawRock(1075, 543, 0.7, "#b08f74")]),
    drawGround(scene, "#a8ac58", 630),
    drawForeground(scene, "#6a8a4a", "#f08ab0"),
  ];
}

export function drawBeach(scene: Scene): Svg {
  const surf = createContour(scene, 590, 10);
  return [
    drawSky(scene, 900, 450),
    drawWater(scene, 450, 900, fillPath("M0 450V380Q120 330 240 396Q340 390 480 450Z", shadeTerrain(scene, "#4f7a78", 0.6))),
    shadeSubject(scene, drawSailboat(1110, 490, 0.9)),
    fillPath(formatHill(surf), shadeTerrain(scene, "#ffffff", 0.1)),
    drawGround(scene, "#f6d9a0", 610),
    shadeLayer(scene, -0.08, [drawTree(scene, 215, 640, 340, "#4f8a4f", 0.36), drawTree(scene, 70, 690, 600, "#447f4a", 0.36)]),
    drawForeground(scene, "#c2a468"),
  ];
}

export function drawHarbour(scene: Scene): Svg {
  const walls = ["#f2b84f", "#ee8a6a", "#fbe8cc", "#e8a0a8", "#8fc4c8"];
  const shore = [
    drawMountainRange(scene, { baseY: 510, height: 300, distance: 0.66, snowRatio: 0 }),
    drawHill(scene, (x) => 290 + (x / 60) ** 2, "#4f8452", 0.3, 510),
    shadeLayer(scene, 0.1, [drawVillage(scene, 430, 480, walls), mapRange(4, (index) => drawHouse(scene, 20 + index * 68, 480, 0.9, getCyclicItem(walls, index))), drawRect(0, 494, 760, 16, "#a8958c"), [640, 668, 700].map((x) => drawCypress(x, 496, 90))]),
  ];
  return [drawSky(scene, 980, 490), drawWater(scene, 510, 980, shore), shadeSubject(scene, [drawSailboat(1120, 570, 1.3), drawSailboat(840, 540, 0.8)]), drawGround(scene, "#c9b490", 640), drawForeground(scene, "#7a8a58", "#f0709a")];
}

/** Rows of bushes that converge on the horizon, below a hill village. */
function drawFarmland(scene: Scene, cropColor: string): Svg {
  const { random } = scene;
  const villageX = getCyclicItem([330, 930], random(0, 2));
  const crops = mapRange(20, (depthIndex) => {
    const scale = 1.085 ** depthIndex;
    const paint = blendDown(lightenColor(cropColor, 0.25 - depthIndex * 0.012), darkenColor(cropColor, 0.2 + depthIndex * 0.012), darkenColor(cropColor, 0.7));
    return mapRange(21, (rowIndex) => drawEllipse(640 + ((rowIndex - 10) * 66 + random(-2, 2)) * scale, 660 + 64 * scale, random(23, 28) * scale, random(13, 17) * scale, paint));
  });
  return [
    drawSky(scene, IMAGE_WIDTH - villageX, 490),
    drawHill(scene, createContour(scene, 410, 30), "#5f7a9a", 0.7),
    shadeLayer(scene, 0.25, drawVillage(scene, villageX, 420, ["#f6dcae", "#eec394", "#fbe8cc"])),
    drawHill(scene, (x) => 520 - 108 * Math.exp(-(((x - villageX) / 420) ** 2)), "#7f9f52", 0.3),
    drawHill(scene, createContour(scene, 525, 24), "#dcb858", 0.16),
    drawHill(scene, createContour(scene, 578, 16), "#7f9f48", 0.08),
    drawGround(scene, "#cfae74"),
    shadeLayer(scene, 0, [[50, 125, 190, 1130, 1215].map((x) => drawCypress(x, 640, Math.abs(x - 640) * random(0.4, 0.52))), crops]),
  ];
}

export function drawLavenderField(scene: Scene): Svg {
  return drawFarmland(scene, "#9468e0");
}

export function drawVineyard(scene: Scene): Svg {
  return drawFarmland(scene, "#6f9f3f");
}

export function drawAutumnWoods(scene: Scene): Svg {
  const { random } = scene;
  const colors = ["#e08a32", "#c9542f", "#eab640", "#8f9a3f"];
  const castleX = random(480, 840);
  const hill: Contour = (x) => 540 - 210 * Math.exp(-(((x - castleX) / 380) ** 2));
  return [
    drawSky(scene, 1010, 490),
    drawHill(scene, createContour(scene, 400, 36), "#5f7a9a", 0.7),
    shadeLayer(scene, 0.26, drawCastle(scene, castleX, 326)),
    drawHill(scene, hill, "#7f8a48", 0.34),
    shadeLayer(scene, 0.34, mapRange(26, (index) => drawFoliage(scene, index * 50, hill(index * 50) + random(26, 80), 44, getCyclicItem(colors, index)))),
    shadeLayer(scene, 0.16, mapRange(13, (index) => drawFoliage(scene, index * 106, random(560, 600), 78, getCyclicItem(colors, index)))),
    drawGround(scene, "#bf9a4a"),
    shadeLayer(scene, -0.04, [drawTree(scene, 80, 680, 470, "#dc6f2c"), drawTree(scene, 1220, 670, 400, "#eaa836")]),
    drawForeground(scene, "#9a6a38"),
  ];
}

export function drawPolder(scene: Scene): Svg {
  const colors = ["#e8485a", "#ffc844", "#f08ab0", "#9468e0"];
  const tulips = mapRange(15, (depthIndex) => {
    const scale = 1.11 ** depthIndex;
    return mapRange(Math.ceil(100 / scale), (index) => {
      const [x, y] = [(index * 13 + scene.random(-4, 4)) * scale, 650 + (70 + scene.random(-4, 4)) * scale];
      const color = darkenColor(getCyclicItem(colors, 40 + (x - 640) / scale / 90), scene.random(0, 0.2));
      return moveSvg(x, y, scale, [strokePath("M0 0v14", "#2c5a45", 1), fillPath("M-4-8l2.5 3L0-9l1.5 4L4-8Q5 1 0 1T-4-8Z", color)]);
    });
  });
  const shore = [shadeLayer(scene, 0.55, [mapRange(22, (index) => drawFoliage(scene, index * 60, 520, 36, "#4f8452")), drawWindmill(760, 530, 0.7)]), shadeLayer(scene, 0.25, drawWindmill(1080, 530, 1.1)), shadeLayer(scene, 0.08, [drawWindmill(300, 530, 1.6), drawRect(0, 522, IMAGE_WIDTH, 10, "#6f9f48")])];
  return [drawSky(scene, 900), drawWater(scene, 532, 900, shore), drawGround(scene, "#7fae4f", 620), shadeLayer(scene, 0, tulips)];
}
