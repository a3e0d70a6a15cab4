import { mapRange } from "../core/arrays";
import { darkenColor, mixColors } from "../core/color";
import { moveSvg } from "../core/effects";
import { IMAGE_WIDTH, type Scene, shadeTerrain } from "../core/lighting";
import {
  createVerticalGradient,
  drawEllipse,
  drawRect,
  fillPath,
  formatPath,
  type Point,
  type Svg,
} from "../core/svg";
import { type Contour, formatHill } from "./terrain";

export function drawPine(
  { random }: Scene,
  x: number,
  y: number,
  height: number,
  highlight = "#3d7d5c",
): Svg {
  const tiers = mapRange(9, (index) => {
    const bottomY = -10 - index * 9.4;
    const halfWidth = (22 - index * 2.2) * random(0.88, 1.12);
    const hem = mapRange(
      6,
      (toothIndex) =>
        `L${halfWidth * (1 - (toothIndex + 1) / 3.5)} ${bottomY + (toothIndex % 2 ? random(1, 3) : random(-2.5, -0.5))}`,
    );
    const rightSlope = `M0 ${bottomY - 19}Q${halfWidth * 0.3} ${bottomY - 7} ${halfWidth} ${bottomY}`;
    return [
      fillPath(
        `${rightSlope}${hem.join("")}L${-halfWidth} ${bottomY}Q${-halfWidth * 0.3} ${bottomY - 7} 0 ${bottomY - 19}Z`,
        "#1c4a45",
      ),
      fillPath(
        `${rightSlope}L${halfWidth * 0.55} ${bottomY - 2.4}l-1 1.6L${halfWidth * 0.08} ${bottomY - 4}Z`,
        highlight,
      ),
    ];
  });
  return moveSvg(x, y, height / 104, [drawRect(-1.6, -14, 3.2, 15, "#3a2c2c"), tiers]);
}

/** A hill covered in conifers, as one silhouette. */
export function drawForestRidge(
  scene: Scene,
  contour: Contour,
  treeHeight: number,
  distance: number,
  bottomY = 680,
): Svg {
  const { random } = scene;
  const spacing = treeHeight * 0.27;
  const trees = mapRange(Math.ceil(IMAGE_WIDTH / spacing) + 1, (index) => {
    const x = index * spacing + random(-4, 4);
    const unit = (treeHeight * random(0.55, 1.15)) / 10;
    const side: Point[] = [
      [2.6, -1],
      [1.2, 2.6],
      [1.9, 2.4],
      [0.7, 5.3],
      [1.3, 5.1],
      [0.3, 7.7],
      [0.7, 7.5],
      [0, 10],
    ];
    const outline = [...side.map(([dx, dy]): Point => [-dx, dy]), ...[...side].reverse()];
    return `${formatPath(outline.map(([dx, dy]) => [x + dx * unit, Math.min(bottomY, contour(x) + 3 - dy * unit)]))}Z`;
  });
  const paint = createVerticalGradient(
    shadeTerrain(scene, "#1f5350", distance),
    shadeTerrain(scene, "#1f5350", Math.min(1, distance + 0.22)),
  );
  return fillPath(formatHill(contour, bottomY) + trees.join(""), paint);
}

export function drawCypress(x: number, y: number, height: number): Svg {
  return moveSvg(x, y, height / 100, [
    fillPath("M0-100C9-76 15-26 4 0H-4C-15-26-9-76 0-100Z", "#21493c"),
    fillPath("M0-100C9-76 15-26 4 0C5-30 3-70 0-100Z", "#447447"),
  ]);
}

/** A broadleaf crown centred on (x, y). `flatness` below 1 gives the crown of a stone pine. */
export function drawFoliage(
  { random }: Scene,
  x: number,
  y: number,
  radius: number,
  color: string,
  flatness = 0.8,
): Svg {
  return [
    darkenColor(color, 0.38),
    darkenColor(color, 0.16),
    color,
    mixColors(color, "#ffe98a", 0.3),
  ].map((tone, layerIndex) =>
    mapRange(150 - layerIndex * 34, () => {
      const [angle, offset] = [
        random(0, 7),
        Math.sqrt(random(0, 1)) * radius * (0.98 - layerIndex * 0.14),
      ];
      const size = radius * random(0.08, 0.19) * (1 - layerIndex * 0.17);
      const shift = layerIndex * radius * 0.1;
      return drawEllipse(
        x + Math.cos(angle) * offset + shift,
        y + (Math.sin(angle) * offset - shift) * flatness,
        size,
        size * Math.sqrt(flatness),
        tone,
      );
    }),
  );
}

export function drawTree(
  scene: Scene,
  x: number,
  y: number,
  height: number,
  color: string,
  flatness = 0.85,
): Svg {
  return moveSvg(x, y, height / 100, [
    drawEllipse(-8, 0, 28, 2.5, "#17132e30"),
    fillPath("M-3 0Q0-24-2-42L-17-68h3L0-48L3-72h2L3-46L18-68h2L3-38Q2-18 4 0Z", "#4a342f"),
    drawEllipse(0, -72, 30, 28 * flatness, darkenColor(color, 0.38)),
    drawFoliage(scene, 0, -72, 38, color, flatness),
  ]);
}
