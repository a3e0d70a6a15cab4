import { mapRange } from "../core/arrays";
import { lightenColor } from "../core/color";
import { mirrorSvg, moveSvg } from "../core/effects";
import { IMAGE_WIDTH, type Scene, shadeLayer, shadeSubject, shadeTerrain } from "../core/lighting";
import { drawEllipse, fillPath, strokePath, type Svg } from "../core/svg";
import { type Contour, drawRock, formatHill } from "./terrain";

function drawGrassTuft(
  { random }: Scene,
  x: number,
  y: number,
  height: number,
  color: string,
): Svg {
  const blades = mapRange(9, (index) => {
    const [lean, length] = [(index - 4) * height * random(0.08, 0.16), height * random(0.55, 1)];
    return `M${x + index * 2} ${y}q${lean * 0.2} ${-length * 0.7} ${lean} ${-length}q${-lean * 0.7} ${length * 0.4} ${height / 16 - lean} ${length}Z`;
  });
  return fillPath(blades.join(""), color);
}

function drawLupin(x: number, y: number, height: number, color: string): Svg {
  const petals = mapRange(9, (index) =>
    mirrorSvg(
      0,
      drawEllipse(
        1 + index * 0.5,
        -100 + index * 5.5,
        2 + index * 0.35,
        2.6,
        lightenColor(color, 0.4 - index * 0.045),
      ),
    ),
  );
  return moveSvg(x, y, height / 100, [
    strokePath("M0 0V-96M0-18l-14-14M0-26l13-12", "#2c5a45", 2),
    petals,
  ]);
}

/** The dark bank of grass, rocks and optional flowers that frames the bottom edge. */
export function drawForeground(scene: Scene, color: string, flowerColor?: string): Svg {
  const { random } = scene;
  const contour: Contour = (x) => 905 - ((x - 640) / 640) ** 2 * 105;
  const getEdgeX = (index: number): number =>
    index % 2 ? random(0, 300) : random(980, IMAGE_WIDTH);
  const bankColor = shadeTerrain(scene, color, -0.72);
  return [
    mapRange(22, () =>
      drawGrassTuft(
        scene,
        random(0, IMAGE_WIDTH),
        random(735, 850),
        random(14, 30),
        shadeTerrain(scene, color, -0.4),
      ),
    ),
    shadeLayer(
      scene,
      -0.35,
      mapRange(4, (index) => drawRock(getEdgeX(index), 790 + index * 18, random(0.5, 1.2))),
    ),
    fillPath(formatHill(contour), bankColor),
    mapRange(34, (index) =>
      drawGrassTuft(
        scene,
        index * 39,
        contour(index * 39) + 14,
        random(35, 60) + Math.abs(index - 17) * 3,
        bankColor,
      ),
    ),
    flowerColor
      ? shadeSubject(
          scene,
          mapRange(16, getEdgeX).map((x) =>
            drawLupin(x, contour(x) + random(20, 70), random(90, 150), flowerColor),
          ),
        )
      : "",
  ];
}
