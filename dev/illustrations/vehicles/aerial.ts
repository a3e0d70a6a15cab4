import { getCyclicItem, mapRange } from "../core/arrays";
import { darkenColor, lightenColor } from "../core/color";
import { addDropShadow, moveSvg, transformSvg } from "../core/effects";
import { IMAGE_HEIGHT, IMAGE_WIDTH, type Scene } from "../core/lighting";
import {
  createRadialGradient,
  createVerticalGradient,
  drawRect,
  fillPath,
  formatPath,
  type Point,
  strokePath,
  type Svg,
} from "../core/svg";
import { createContour, formatHill } from "../landscape/terrain";
import { drawFoliage } from "../landscape/vegetation";
import { drawFanFace } from "../products/appliances";
import { drawSolarCells } from "../products/electrical";
import { drawSeams, TRIM } from "./parts";

function drawVanFromAbove(color: string, roofEquipment: Svg): Svg {
  return [
    [-196, 166].map((y) => drawRect(268, y, 22, 30, TRIM, 8)),
    fillPath(
      "M-400-166H350Q450-160 456-60V60Q450 160 350 166H-400Q-424 166-424 140V-140Q-424-166-400-166Z",
      createVerticalGradient(
        darkenColor(color, 0.15),
        lightenColor(color, 0.25),
        color,
        color,
        darkenColor(color, 0.35),
      ),
    ),
    fillPath(
      "M250-132L330-150Q384 0 330 150L250 132Q274 0 250-132Z",
      createVerticalGradient("#7fb0cc", "#2f4a66", "#1c2a40"),
    ),
    mapRange(7, (index) => strokePath(`M-400 ${index * 38 - 114}H220`, "#17132e18", 6)),
    drawSeams("M366-110L440-80M366 110L440 80"),
    strokePath(
      `M-404-142H214M-404 142H214${[-390, -190, 10, 200].map((x) => `M${x}-142V142`).join("")}`,
      TRIM,
      9,
    ),
    roofEquipment,
  ];
}

export function drawBeachFromAbove(scene: Scene, color: string): Svg {
  const waterline = createContour(scene, 170, 30);
  const roofEquipment = [
    [-396, -204].map((x) => moveSvg(x, -134, 0.705, drawSolarCells(4, 6))),
    moveSvg(104, 0, 0.3, drawFanFace("#f1f2f5", TRIM)),
  ];
  return [
    drawRect(0, 0, IMAGE_WIDTH, 240, createVerticalGradient("#137f9f", "#3fc4c4", "#bfeedc")),
    [50, 104].map((offset) =>
      strokePath(
        formatPath(
          mapRange(81, (index): Point => [
            index * 16,
            waterline(index * 16 + offset) - offset + scene.random(-3, 3),
          ]),
        ),
        "#ffffff70",
        5,
      ),
    ),
    fillPath(
      formatHill((x) => waterline(x) - scene.random(14, 26)),
      "#ffffff",
    ),
    fillPath(
      formatHill(waterline),
      createVerticalGradient("#d9b884", "#f6dca8", "#f0d098", "#d9ac72"),
    ),
    [400, 640].map((y) =>
      strokePath(`M-20 ${y + 190}Q140 ${y + 30} 380 ${y - 10}`, "#a8804f50", 30, "7 7"),
    ),
    addDropShadow([
      transformSvg("translate(650 470) rotate(-10)", drawVanFromAbove(color, roofEquipment)),
      drawFoliage(scene, 1200, 860, 210, "#4f8a4f", 1),
      drawFoliage(scene, 930, 980, 130, "#6f9f4f", 1),
    ]),
  ];
}

export function drawClearingFromAbove(scene: Scene, color: string): Svg {
  const crowns = mapRange(13, (index) =>
    drawFoliage(
      scene,
      640 + Math.cos(index / 2.07) * 720,
      460 + Math.sin(index / 2.07) * 520,
      scene.random(150, 210),
      getCyclicItem(["#e08a32", "#3f7a4f", "#c9542f", "#eab640"], index),
      1,
    ),
  );
  const roofEquipment = [
    moveSvg(-200, -116, 0.89, drawSolarCells(7, 4)),
    moveSvg(-300, 0, 0.3, drawFanFace("#343946", TRIM)),
  ];
  return [
    drawRect(0, 0, IMAGE_WIDTH, IMAGE_HEIGHT, createRadialGradient("#9ab058", "#4f7a48")),
    strokePath("M-40 250Q600 400 1320 640", "#cfb488", 400),
    addDropShadow([
      transformSvg(
        "translate(640 430) rotate(15) scale(0.95)",
        drawVanFromAbove(color, roofEquipment),
      ),
      crowns,
    ]),
  ];
}
