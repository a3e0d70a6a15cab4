import { appendAlpha } from "../core/color";
import { moveSvg } from "../core/effects";
import { IMAGE_WIDTH, LIGHTINGS, type Scene, shadeLayer, shadeSubject } from "../core/lighting";
import { createRandom } from "../core/random";
import { createVerticalGradient, drawGlow, drawRect, type Point, type Svg } from "../core/svg";
import { drawCampChair, drawCampfire, drawStringLights } from "../landscape/camp";
import { drawMountainRange } from "../landscape/mountains";
import { drawSky } from "../landscape/sky";
import { createContour, drawGround, drawWater } from "../landscape/terrain";
import { drawForestRidge, drawPine } from "../landscape/vegetation";
import { drawVehicle } from "../vehicles";

export const WELCOME_WIDTH = 1170;
export const WELCOME_HEIGHT = 2000;

/** The dark theme's background, so that the image has no visible lower edge. */
const BACKGROUND = "#14181f";

export function drawWelcome(): Svg {
  const scene: Scene = { lighting: LIGHTINGS.dusk, random: createRandom("welcome") };
  const shore = [
    drawMountainRange(scene, { baseY: 830, height: 440, distance: 0.4, snowRatio: 0.36 }),
    drawForestRidge(scene, createContour(scene, 812, 12), 36, 0.3, 830),
  ];
  const pines: Point[] = [
    [150, 400],
    [1150, 440],
    [40, 590],
    [1260, 620],
  ];
  return moveSvg(0, 0, WELCOME_WIDTH / IMAGE_WIDTH, [
    drawSky(scene, 930, 760),
    drawGlow(980, 700, 520, "#ffc29a", 0.7, 240),
    drawWater(scene, 830, 1010, shore),
    drawGround(scene, "#6a62a8", 985, 1500),
    shadeLayer(
      scene,
      -0.3,
      pines.map(([x, height]) => drawPine(scene, x, 1040, height)),
    ),
    drawRect(
      0,
      1080,
      IMAGE_WIDTH,
      340,
      createVerticalGradient(appendAlpha(BACKGROUND, 0), appendAlpha(BACKGROUND, 0.75), BACKGROUND),
    ),
    drawRect(0, 1418, IMAGE_WIDTH, 800, BACKGROUND),
    drawStringLights([790, 676], [1140, 730], 56, 8),
    moveSvg(630, 1070, 1.04, drawVehicle(scene, ["poptop", "#a370f7", "#f0b060"])),
    shadeSubject(scene, drawCampChair(500, 1160, 1.15, "#f08a5d")),
    drawCampfire(650, 1160, 0.95),
  ]);
}
