import { darkenColor } from "../core/color";
import { moveSvg } from "../core/effects";
import {
  createVerticalGradient,
  drawCircle,
  drawRect,
  fillPath,
  strokePath,
  type Svg,
} from "../core/svg";
import { drawCampfire } from "../landscape/camp";
import { TRIM } from "../vehicles/parts";
import { shadeCylinder, STEEL } from "./shapes";

function drawSteam(x: number, y: number): Svg {
  return [-12, 14].map((offset) =>
    fillPath(
      `M${x + offset} ${y}c-34-44 26-64-2-124c44 60-12 80 2 124Z`,
      createVerticalGradient("#ffffff20", "#ffffffb0"),
    ),
  );
}

export function drawMug(x: number, y: number, scale: number, color: string): Svg {
  return moveSvg(x, y, scale, [
    drawSteam(0, -112),
    strokePath("M46-80c52-6 52 58 0 54", darkenColor(color, 0.15), 12),
    drawRect(-52, -100, 104, 100, shadeCylinder(color), 16),
    drawRect(-55, -104, 110, 10, TRIM, 5),
  ]);
}

export function drawMokaPot(x: number, y: number, scale: number, color: string): Svg {
  return moveSvg(x, y, scale, [
    drawSteam(-86, -236),
    strokePath("M66-216h40q18 2 16 24l-8 58", TRIM, 18),
    fillPath("M-74 0L-52-104H52L74 0Z", STEEL),
    fillPath("M-52-120L-68-196L-94-228H72L52-120ZM-72-230L0-262L72-230Z", shadeCylinder(color)),
    fillPath("M-28 0L-19-112L-28-228H28L19-112L28 0Z", "#ffffff30"),
    drawRect(-55, -124, 110, 22, STEEL, 3),
    drawRect(-11, -286, 22, 28, TRIM, 7),
    drawCircle(34, -70, 8, "#dcae58"),
  ]);
}

export function drawKettle(x: number, y: number, scale: number, color: string): Svg {
  return moveSvg(x, y, scale, [
    drawSteam(-142, -150),
    strokePath("M-62-124C-76-250 76-250 62-124", TRIM, 11),
    fillPath("M-84-40L-148-134l18-10L-66-96Z", darkenColor(color, 0.15)),
    fillPath("M-92 0Q-108 0-106-22C-100-180 100-180 106-22Q108 0 92 0Z", shadeCylinder(color)),
    drawRect(-44, -142, 88, 11, STEEL, 5),
    drawCircle(0, -152, 13, TRIM),
  ]);
}

export function drawDutchOven(): Svg {
  return [
    strokePath("M-230 0L14-490M230 0L-14-490", "#343946", 12),
    strokePath("M0-460V-360", "#aab1be", 7, "12 4"),
    drawCampfire(0, -8, 1.9),
    strokePath("M-112-250C-100-400 100-400 112-250", "#8d94a1", 6),
    fillPath(
      "M-118-256H118L106-170q-6 34-44 34H-62q-38 0-44-34ZM-120-266Q0-320 120-266Z",
      shadeCylinder("#3d414e"),
    ),
    drawRect(-128, -270, 256, 15, shadeCylinder("#596070"), 7),
    strokePath("M-22-292q22-30 44 0", TRIM, 8),
  ];
}

export function drawCoffeeSet(): Svg {
  return [
    drawMokaPot(0, 0, 1.5, "#d8484a"),
    drawMug(-230, 6, 1.15, "#f7f0df"),
    drawMug(210, 10, 1.15, "#2f9aa0"),
  ];
}
