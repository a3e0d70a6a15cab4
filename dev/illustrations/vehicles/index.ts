import { appendAlpha, darkenColor } from "../core/color";
import { blurSvg, moveSvg } from "../core/effects";
import { LIGHTINGS, type Scene, shadeSubject } from "../core/lighting";
import { createVerticalGradient, drawEllipse, drawGlow, fillPath, type Svg } from "../core/svg";
import { drawCaravan, drawMotorhome } from "./coachbuilts";
import { ROOF_LOADS } from "./roofLoads";
import { drawOffroadRig, drawPanelVan, drawPopTop } from "./vans";

/** `scale` makes each type about 660 pixels long, which survives a portrait crop. */
const VEHICLE_TYPES = {
  panel: { draw: drawPanelVan, length: 600, scale: 1.08 },
  poptop: { draw: drawPopTop, length: 456, scale: 1.26 },
  offroad: { draw: drawOffroadRig, length: 564, scale: 1.06 },
  motorhome: { draw: drawMotorhome, length: 650, scale: 1.02 },
  caravan: { draw: drawCaravan, length: 500, scale: 1.2 },
};

export type Vehicle = [
  type: keyof typeof VEHICLE_TYPES,
  body: string,
  accent: string,
  roofLoad?: keyof typeof ROOF_LOADS,
];

/** Draws the vehicle and its shadow, centred on x = 0 with the ground at y = 0. */
export function drawVehicle(scene: Scene, [type, body, accent, roofLoad]: Vehicle): Svg {
  const { draw, length, scale } = VEHICLE_TYPES[type];
  const { shadow, isDark } = scene.lighting;
  return moveSvg((-length * scale) / 2, 0, scale, [
    fillPath(
      `M20-8H${length - 10}l-50 62H-90Z`,
      createVerticalGradient(appendAlpha(shadow, 0.55), appendAlpha(shadow, 0)),
    ),
    isDark ? drawGlow(length * 0.45, 34, 300, "#ffb066", 0.45, 46) : "",
    blurSvg(
      4,
      drawEllipse(length / 2, -3, length * 0.5, 11, appendAlpha(darkenColor(shadow, 0.6), 0.8)),
    ),
    shadeSubject(
      scene,
      draw({ body, accent, hasLightsOn: isDark || scene.lighting === LIGHTINGS.sunset }),
    ),
    roofLoad ? shadeSubject(scene, ROOF_LOADS[roofLoad](accent)) : "",
  ]);
}
