import { mapRange } from "../core/arrays";
import { appendAlpha, lightenColor, mixColors } from "../core/color";
import { applyOpacity, blurSvg, moveSvg } from "../core/effects";
import { IMAGE_WIDTH, LIGHTINGS, type Scene } from "../core/lighting";
import {
  createVerticalGradient,
  drawCircle,
  drawEllipse,
  drawGlow,
  drawRect,
  fillPath,
  type Svg,
} from "../core/svg";

function drawCloud({ lighting, random }: Scene, x: number, y: number, width: number): Svg {
  const puffs = mapRange(9, (index) => {
    const radius =
      width * (0.035 + Math.sin(((index + 0.5) / 9) * Math.PI) ** 2 * random(0.06, 0.16));
    return `M${x + (index / 8 - 0.5) * width * 0.8 - radius * 1.3} ${y}a${radius * 1.3} ${radius * 1.15} 0 0 1 ${radius * 2.6} 0Z`;
  });
  const underside = mixColors(lighting.sun, lighting.haze, 0.55);
  return applyOpacity(lighting.isDark ? 0.16 : 0.78, [
    fillPath(puffs.join(""), createVerticalGradient(lighting.sun, underside)),
    drawEllipse(x, y, width * 0.66, 4, underside),
    drawEllipse(x + width * 0.3, y + 17, width * 0.36, 3, underside),
  ]);
}

function drawStars({ random }: Scene, horizonY: number): Svg {
  return mapRange(170, () => {
    const y = random(0, horizonY * 0.75);
    return drawCircle(
      random(0, IMAGE_WIDTH),
      y,
      random(0.8, 1.5) ** 2,
      appendAlpha("#ffffff", random(0.4, 1) * (1 - y / (horizonY * 0.8))),
    );
  });
}

function drawAurora({ random }: Scene): Svg {
  const paint = createVerticalGradient("#a370f700", "#7a8cf030", "#4df0b070", "#a8ffd0c0");
  const curtains = mapRange(2, (curtainIndex) => {
    const phase = random(0, 6);
    return mapRange(108, (index) => {
      const height = random(130, 220);
      const bottomY = 190 + curtainIndex * 110 + Math.sin(index / 15 + phase) * 75;
      return drawRect(index * 12, bottomY - height, 12, height, paint);
    });
  });
  return applyOpacity(0.8, blurSvg(6, curtains));
}

function drawBirds({ lighting, random }: Scene, x: number, y: number): Svg {
  const bird = fillPath(
    "M-14-3Q-6-9 0 0Q7-10 15-6Q7-5 0 4Q-6-4-14-3Z",
    appendAlpha(lighting.shadow, 0.65),
  );
  return mapRange(5, () =>
    moveSvg(x + random(-100, 100), y + random(-40, 40), random(0.5, 1.1), bird),
  );
}

function drawMoon(x: number, y: number): Svg {
  return [
    drawGlow(x, y, 190, "#e6dcff", 0.35),
    fillPath(`M${x} ${y - 38}a38 38 0 1 0 34 54a36 36 0 0 1-34-54Z`, "#fff6e4"),
  ];
}

export function drawSky(scene: Scene, sunX: number, horizonY = 540): Svg {
  const { lighting, random } = scene;
  const sunY = horizonY - (lighting.sunAltitude * horizonY) / 540;
  const sunRadius = 125 - lighting.sunAltitude / 5;
  const backdrop = [
    drawRect(0, 0, IMAGE_WIDTH, horizonY * 2, lighting.haze),
    drawRect(0, 0, IMAGE_WIDTH, horizonY + 2, createVerticalGradient(...lighting.sky)),
  ];
  if (lighting === LIGHTINGS.aurora)
    return [backdrop, drawStars(scene, horizonY), drawAurora(scene)];

  const clouds = mapRange(3, (index) =>
    drawCloud(
      scene,
      170 + index * 470 + random(-110, 110),
      horizonY * random(0.26, 0.58),
      random(190, 360),
    ),
  );
  if (lighting.isDark) return [backdrop, drawStars(scene, horizonY), drawMoon(sunX, sunY), clouds];
  return [
    backdrop,
    drawGlow(sunX, sunY, 560, lighting.sun, 0.65),
    [2.1, 1.5].map((ratio) =>
      drawCircle(sunX, sunY, sunRadius * ratio, appendAlpha(lighting.sun, 0.13)),
    ),
    drawCircle(sunX, sunY, sunRadius, lightenColor(lighting.sun, 0.4)),
    clouds,
    drawBirds(scene, IMAGE_WIDTH - sunX, 150),
  ];
}
