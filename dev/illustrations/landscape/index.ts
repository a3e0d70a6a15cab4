import { mirrorSvg, moveSvg, transformSvg } from "../core/effects";
import { IMAGE_WIDTH, type Scene, shadeSubject } from "../core/lighting";
import type { Svg } from "../core/svg";
import { drawVehicle, type Vehicle } from "../vehicles";
import { drawCampChair, drawCampfire } from "./camp";
import { drawBeach, drawCoast, drawHarbour } from "./coasts";
import {
  drawBadlands,
  drawFjord,
  drawForest,
  drawLake,
  drawMountainPass,
  drawSnowfield,
  drawViaductValley,
} from "./highlands";
import { drawAutumnWoods, drawLavenderField, drawPolder, drawVineyard } from "./lowlands";

const LANDSCAPES = {
  autumn: drawAutumnWoods,
  badlands: drawBadlands,
  beach: drawBeach,
  coast: drawCoast,
  fjord: drawFjord,
  forest: drawForest,
  harbour: drawHarbour,
  lake: drawLake,
  lavender: drawLavenderField,
  pass: drawMountainPass,
  polder: drawPolder,
  snow: drawSnowfield,
  viaduct: drawViaductValley,
  vineyard: drawVineyard,
};

export type LandscapeName = keyof typeof LANDSCAPES;

/** A scene with the landscape that is behind its subject or outside its windows. */
export interface Setting extends Scene {
  landscape: LandscapeName;
}

export function drawLandscape(setting: Setting): Svg {
  return LANDSCAPES[setting.landscape](setting);
}

/** The landscape scaled to `width` pixels, with its horizon near (x, y). */
export function drawView(setting: Setting, x: number, y: number, width: number): Svg {
  const scale = width / IMAGE_WIDTH;
  return moveSvg(x - width / 2, y - 390 * scale, scale, drawLandscape(setting));
}

/** Enlarges `content` about the top centre and mirrors half of all images, so that equal landscapes differ. */
function frameScene({ random }: Scene, zoom: number, content: Svg): Svg {
  const direction = random(0, 1) < 0.5 ? -1 : 1;
  return transformSvg(
    `translate(640 0) scale(${zoom * direction} ${zoom}) translate(-640 0)`,
    content,
  );
}

export function drawVehiclePortrait(setting: Setting, vehicle: Vehicle): Svg {
  return frameScene(setting, 1.02, [
    drawLandscape(setting),
    moveSvg(640, 672, 1, drawVehicle(setting, vehicle)),
  ]);
}

/** A landscape in which the vehicle is a small part of the view. */
export function drawCampsite(setting: Setting, vehicle: Vehicle): Svg {
  const x = setting.random(500, 640);
  return frameScene(setting, 1.12, [
    drawLandscape(setting),
    moveSvg(x, 660, 0.38, drawVehicle(setting, vehicle)),
    shadeSubject(setting, mirrorSvg(x + 230, drawCampChair(x + 180, 672, 0.46, vehicle[2]))),
    setting.lighting.isDark ? drawCampfire(x + 230, 676, 0.45) : "",
  ]);
}
