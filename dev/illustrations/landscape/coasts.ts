import { getCyclicItem, mapRange } from "../core/arrays";
import { type Scene, shadeLayer, shadeSubject, shadeTerrain } from "../core/lighting";
import { drawEllipse, drawRect, fillPath, type Svg } from "../core/svg";
import { drawForeground } from "./foreground";
import { drawCliff, drawHouse, drawLighthouse, drawSailboat, drawVillage } from "./landmarks";
import { drawMountainRange } from "./mountains";
import { drawSky } from "./sky";
import { createContour, drawGround, drawHill, drawRock, drawWater, formatHill } from "./terrain";
import { drawCypress, drawTree } from "./vegetation";

export function drawCoast(scene: Scene): Svg {
  const shore = [
    shadeLayer(scene, 0.6, drawCliff(scene, 200, 470, 330, 80, "#c9a88a", "#6f9a52")),
    shadeLayer(scene, 0.14, [
      drawLighthouse(scene, 290, 280),
      drawCliff(scene, -40, 476, 400, 196, "#d9b48c", "#6f9a52"),
    ]),
  ];
  return [
    drawSky(scene, 930, 470),
    drawWater(scene, 470, 930, shore),
    shadeLayer(scene, 0.12, [
      drawEllipse(1170, 540, 150, 6, "#fffaf0c0"),
      drawCliff(scene, 1170, 540, 36, 140, "#c9a07c", "#8a7a68"),
      drawRock(1075, 543, 0.7, "#b08f74"),
    ]),
    drawGround(scene, "#a8ac58", 630),
    drawForeground(scene, "#6a8a4a", "#f08ab0"),
  ];
}

export function drawBeach(scene: Scene): Svg {
  const surf = createContour(scene, 590, 10);
  return [
    drawSky(scene, 900, 450),
    drawWater(
      scene,
      450,
      900,
      fillPath("M0 450V380Q120 330 240 396Q340 390 480 450Z", shadeTerrain(scene, "#4f7a78", 0.6)),
    ),
    shadeSubject(scene, drawSailboat(1110, 490, 0.9)),
    fillPath(formatHill(surf), shadeTerrain(scene, "#ffffff", 0.1)),
    drawGround(scene, "#f6d9a0", 610),
    shadeLayer(scene, -0.08, [
      drawTree(scene, 215, 640, 340, "#4f8a4f", 0.36),
      drawTree(scene, 70, 690, 600, "#447f4a", 0.36),
    ]),
    drawForeground(scene, "#c2a468"),
  ];
}

export function drawHarbour(scene: Scene): Svg {
  const walls = ["#f2b84f", "#ee8a6a", "#fbe8cc", "#e8a0a8", "#8fc4c8"];
  const shore = [
    drawMountainRange(scene, { baseY: 510, height: 300, distance: 0.66, snowRatio: 0 }),
    drawHill(scene, (x) => 290 + (x / 60) ** 2, "#4f8452", 0.3, 510),
    shadeLayer(scene, 0.1, [
      drawVillage(scene, 430, 480, walls),
      mapRange(4, (index) =>
        drawHouse(scene, 20 + index * 68, 480, 0.9, getCyclicItem(walls, index)),
      ),
      drawRect(0, 494, 760, 16, "#a8958c"),
      [640, 668, 700].map((x) => drawCypress(x, 496, 90)),
    ]),
  ];
  return [
    drawSky(scene, 980, 490),
    drawWater(scene, 510, 980, shore),
    shadeSubject(scene, [drawSailboat(1120, 570, 1.3), drawSailboat(840, 540, 0.8)]),
    drawGround(scene, "#c9b490", 640),
    drawForeground(scene, "#7a8a58", "#f0709a"),
  ];
}
