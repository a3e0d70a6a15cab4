import { getCyclicItem, mapRange } from "../core/arrays";
import { darkenColor, lightenColor } from "../core/color";
import { moveSvg } from "../core/effects";
import { IMAGE_WIDTH, type Scene, shadeLayer } from "../core/lighting";
import {
  createVerticalGradient,
  drawEllipse,
  drawRect,
  fillPath,
  strokePath,
  type Svg,
} from "../core/svg";
import { drawForeground } from "./foreground";
import { drawCastle, drawVillage, drawWindmill } from "./landmarks";
import { drawSky } from "./sky";
import { type Contour, createContour, drawGround, drawHill, drawWater } from "./terrain";
import { drawCypress, drawFoliage, drawTree } from "./vegetation";

/** Rows of bushes that converge on the horizon, below a hill village. */
function drawFarmland(scene: Scene, cropColor: string): Svg {
  const { random } = scene;
  const villageX = getCyclicItem([330, 930], random(0, 2));
  const crops = mapRange(20, (depthIndex) => {
    const scale = 1.085 ** depthIndex;
    const paint = createVerticalGradient(
      lightenColor(cropColor, 0.25 - depthIndex * 0.012),
      darkenColor(cropColor, 0.2 + depthIndex * 0.012),
      darkenColor(cropColor, 0.7),
    );
    return mapRange(21, (rowIndex) =>
      drawEllipse(
        640 + ((rowIndex - 10) * 66 + random(-2, 2)) * scale,
        660 + 64 * scale,
        random(23, 28) * scale,
        random(13, 17) * scale,
        paint,
      ),
    );
  });
  return [
    drawSky(scene, IMAGE_WIDTH - villageX, 490),
    drawHill(scene, createContour(scene, 410, 30), "#5f7a9a", 0.7),
    shadeLayer(scene, 0.25, drawVillage(scene, villageX, 420, ["#f6dcae", "#eec394", "#fbe8cc"])),
    drawHill(scene, (x) => 520 - 108 * Math.exp(-(((x - villageX) / 420) ** 2)), "#7f9f52", 0.3),
    drawHill(scene, createContour(scene, 525, 24), "#dcb858", 0.16),
    drawHill(scene, createContour(scene, 578, 16), "#7f9f48", 0.08),
    drawGround(scene, "#cfae74"),
    shadeLayer(scene, 0, [
      [50, 125, 190, 1130, 1215].map((x) =>
        drawCypress(x, 640, Math.abs(x - 640) * random(0.4, 0.52)),
      ),
      crops,
    ]),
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
    shadeLayer(
      scene,
      0.34,
      mapRange(26, (index) =>
        drawFoliage(
          scene,
          index * 50,
          hill(index * 50) + random(26, 80),
          44,
          getCyclicItem(colors, index),
        ),
      ),
    ),
    shadeLayer(
      scene,
      0.16,
      mapRange(13, (index) =>
        drawFoliage(scene, index * 106, random(560, 600), 78, getCyclicItem(colors, index)),
      ),
    ),
    drawGround(scene, "#bf9a4a"),
    shadeLayer(scene, -0.04, [
      drawTree(scene, 80, 680, 470, "#dc6f2c"),
      drawTree(scene, 1220, 670, 400, "#eaa836"),
    ]),
    drawForeground(scene, "#9a6a38"),
  ];
}

export function drawPolder(scene: Scene): Svg {
  const colors = ["#e8485a", "#ffc844", "#f08ab0", "#9468e0"];
  const tulips = mapRange(15, (depthIndex) => {
    const scale = 1.11 ** depthIndex;
    return mapRange(Math.ceil(100 / scale), (index) => {
      const [x, y] = [
        (index * 13 + scene.random(-4, 4)) * scale,
        650 + (70 + scene.random(-4, 4)) * scale,
      ];
      const color = darkenColor(
        getCyclicItem(colors, 40 + (x - 640) / scale / 90),
        scene.random(0, 0.2),
      );
      return moveSvg(x, y, scale, [
        strokePath("M0 0v14", "#2c5a45", 1),
        fillPath("M-4-8l2.5 3L0-9l1.5 4L4-8Q5 1 0 1T-4-8Z", color),
      ]);
    });
  });
  const shore = [
    shadeLayer(scene, 0.55, [
      mapRange(22, (index) => drawFoliage(scene, index * 60, 520, 36, "#4f8452")),
      drawWindmill(760, 530, 0.7),
    ]),
    shadeLayer(scene, 0.25, drawWindmill(1080, 530, 1.1)),
    shadeLayer(scene, 0.08, [
      drawWindmill(300, 530, 1.6),
      drawRect(0, 522, IMAGE_WIDTH, 10, "#6f9f48"),
    ]),
  ];
  return [
    drawSky(scene, 900),
    drawWater(scene, 532, 900, shore),
    drawGround(scene, "#7fae4f", 620),
    shadeLayer(scene, 0, tulips),
  ];
}
